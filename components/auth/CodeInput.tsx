import { OTP_CODE_LENGTH } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** Six cells under one nearly transparent field, which receives typing, paste and autofill. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, OTP_CODE_LENGTH - 1) : -1;
  const idleBorder = hasError ? 'border border-fault' : 'border border-edge';
  return (
    <View>
      <View aria-hidden className="flex-row gap-2.5">
        {Array.from({ length: OTP_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-14 flex-1 items-center justify-center rounded-field bg-panel ${index === activeIndex ? 'border-2 border-brass' : idleBorder}`}
          >
            <Text variant="section">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, OTP_CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        // iOS sends no touches to a view with an opacity of 0.01 or less.
        className="absolute inset-0 text-prose text-transparent opacity-[0.02]"
      />
    </View>
  );
}
