import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateInput } from './DateInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface DateFieldProps {
  label: string;
  placeholder: string;
  clearLabel: string;
  /** A calendar date (yyyy-MM-dd), or '' for none. */
  value: string;
  onChange(value: string): void;
  error?: string;
}

export function DateField({ clearLabel, error, ...inputProps }: DateFieldProps): ReactElement {
  const { label, value, onChange } = inputProps;
  return (
    <View className="gap-2">
      <Text variant="label" tone="ink-soft">
        {label}
      </Text>
      <DateInput
        {...inputProps}
        trailing={value !== '' && <IconButton icon="close" label={clearLabel} onPress={() => onChange('')} />}
      />
      <FieldError message={error} />
    </View>
  );
}
