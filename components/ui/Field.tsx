import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, radii, typeScale } from '@/config/tokens';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  error?: string | false;
  ref?: Ref<NativeTextInput>;
}

export function Field({ label, hint, error, className = '', ...inputProps }: FieldProps): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      <View className="flex-row items-end justify-between gap-2">
        <Text variant="label" tone="ink-soft" className="shrink">
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="fine" tone="ink-faint" isTabular>
            {hint}
          </Text>
        )}
      </View>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={Boolean(error)}
        keyboardAppearance="dark"
        style={styles.input}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline ? styles.multilineContent : undefined}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.panel, fontSize: typeScale.prose.fontSize, minHeight: 52 },
  outline: { borderRadius: radii.field },
  multilineContent: {
    minHeight: 96,
    paddingTop: 12,
    paddingBottom: 12,
    lineHeight: typeScale.prose.lineHeight,
  },
});
