import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WASH_CLASSES, type StatusTone } from './tones';

interface TagProps {
  label: string;
  icon?: IconName;
  /** Without a tone, the tag is drawn on `veil` for use over a photo. */
  tone?: StatusTone;
  className?: string;
}

export function Tag({ label, icon, tone, className = '' }: TagProps): ReactElement {
  return (
    <View
      className={`min-h-6 max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 ${tone ? WASH_CLASSES[tone] : 'bg-veil'} ${className}`}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="fine" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
