import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
  isDisabled?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function Row({
  icon,
  title,
  subtitle,
  onPress,
  isDisabled,
  trailing = <Icon name="chevron-forward" tone="ink-faint" />,
}: RowProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-card px-4 py-3"
    >
      <IconTile icon={icon} tone={isDisabled ? 'ink-faint' : 'brass'} />
      <View className="flex-1">
        <Text variant="item">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" tone="ink-soft">
            {subtitle}
          </Text>
        )}
      </View>
      {!isDisabled && trailing}
    </Touchable>
  );
}
