import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playHaptic } from '@/utils/haptics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

// Paper's Checkbox has a 36 px target and loads a second, 1.3 MB icon font.
export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onChange(!isChecked);
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      className="h-11 w-11 items-center justify-center rounded-field"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-thumbnail border-2 ${isChecked ? 'border-brass bg-brass' : 'border-edge bg-transparent'}`}
      >
        {isChecked && <Icon name="checkmark" size={18} tone="brass-ink" />}
      </View>
    </Touchable>
  );
}
