import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Checkbox } from './Checkbox';
import { Text } from './Text';

interface CheckboxFieldProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A checkbox with a visible label, which toggles it too. */
export function CheckboxField({ description, ...checkboxProps }: CheckboxFieldProps): ReactElement {
  const { label, isChecked, onChange } = checkboxProps;
  return (
    <View className="-ml-2.5 flex-row items-start gap-0.5">
      <Checkbox {...checkboxProps} />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isChecked)}
        className="flex-1 pt-2.5"
      >
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="detail" tone="ink-faint">
            {description}
          </Text>
        )}
      </Pressable>
    </View>
  );
}
