import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playHaptic } from '@/utils/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Omitted for a chip that performs an action instead of holding a selection. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
  const leadingIcon = isSelected ? 'checkmark' : icon;
  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      className="rounded-full py-0.5"
    >
      <View
        className={`min-h-10 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-4 ${isSelected ? 'border-brass bg-brass-wash' : 'border-groove bg-panel'}`}
      >
        {leadingIcon && <Icon name={leadingIcon} size={16} tone="brass" />}
        <Text variant="label" tone={isSelected ? 'brass' : 'ink-soft'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
