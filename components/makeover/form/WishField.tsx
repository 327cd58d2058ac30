import { WISH_MAX_LENGTH, WISH_MIN_LENGTH, wishTextSchema, type RoomType } from '@renolark/contract';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { editDraft } from '@/stores/makeover-draft';
import { appendPhrase } from '@/utils/wish';

interface WishFieldProps {
  wishText: string;
  roomType: RoomType | null;
  showsError: boolean;
  isReadOnly: boolean;
  inputRef: Ref<TextInput>;
}

export function WishField({
  wishText,
  roomType,
  showsError,
  isReadOnly,
  inputRef,
}: WishFieldProps): ReactElement {
  const { t } = useTranslation();
  const issueCode = wishTextSchema.safeParse(wishText).error?.issues[0]?.code;
  const error =
    issueCode === 'too_big'
      ? t('makeover.form.wishTooLong', { max: WISH_MAX_LENGTH })
      : showsError && issueCode && t('makeover.form.wishTooShort', { min: WISH_MIN_LENGTH });
  const suggestions = t(`makeover.suggestions.${roomType ?? 'other'}`, { returnObjects: true }).filter(
    (phrase) => !wishText.toLowerCase().includes(phrase.toLowerCase()),
  );
  return (
    <View className="gap-2">
      <Field
        ref={inputRef}
        multiline
        readOnly={isReadOnly}
        label={t('makeover.form.wishLabel')}
        placeholder={t('makeover.form.wishPlaceholder')}
        hint={t('makeover.form.wishCount', { length: wishText.trim().length, max: WISH_MAX_LENGTH })}
        value={wishText}
        onChangeText={(text) => editDraft({ wishText: text })}
        error={error}
      />
      <ChipRow label={t('makeover.form.suggestions')}>
        {suggestions.map((phrase) => (
          <Chip
            key={phrase}
            icon="add"
            label={phrase}
            onPress={() => editDraft({ wishText: appendPhrase(wishText, phrase) })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
