import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useAccount, useDeleteAccount } from '@/hooks/account/useAccount';
import { SubscriptionDeletionNotice } from './SubscriptionDeletionNotice';

export function DeleteAccountDialog({ onCancel }: { onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const deletion = useDeleteAccount();
  const needsManualRevocation = useAccount().data?.identities.some(
    ({ provider, isRevocable }) => provider === 'apple' && !isRevocable,
  );
  const confirmationWord = t('settings.deletion.word');
  return (
    <ConfirmDialog
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      confirm={{
        label: t('settings.deletion.confirm'),
        isDisabled: typedText.trim().toUpperCase() !== confirmationWord,
        busyLabel: deletion.isPending && t('settings.deletion.deleting'),
        onPress: () => deletion.mutate(),
      }}
      cancelLabel={t('settings.deletion.keep')}
      onCancel={() => !deletion.isPending && onCancel()}
    >
      <SubscriptionDeletionNotice />
      {needsManualRevocation && (
        <Text variant="detail" tone="ink-soft">
          {t('settings.deletion.revokeApple')}
        </Text>
      )}
      <Field
        label={t('settings.deletion.prompt', { word: confirmationWord })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ErrorBanner error={deletion.error} />
    </ConfirmDialog>
  );
}
