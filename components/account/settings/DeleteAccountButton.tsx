import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="deleting"
        icon="trash-outline"
        label={t('settings.deletion.action')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {!isOnline && (
        <Text variant="fine" tone="ink-faint" className="text-center">
          {t('settings.deletion.offline')}
        </Text>
      )}
      {isConfirming && <DeleteAccountDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
