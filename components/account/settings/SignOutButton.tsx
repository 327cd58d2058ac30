import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useUnsyncedEditCount } from '@/hooks/planner/useUnsyncedEditCount';
import { signOut } from '@/stores/session';

function SignOutDialog({ onCancel }: { onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const unsyncedEditCount = useUnsyncedEditCount();
  const hasUnsyncedEdits = unsyncedEditCount > 0;
  return (
    <ConfirmDialog
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirm={{
        label: t(hasUnsyncedEdits ? 'settings.signOut.anyway' : 'settings.signOut.action'),
        variant: hasUnsyncedEdits ? 'deleting' : 'outlined',
        onPress: signOut,
      }}
      onCancel={onCancel}
    >
      {hasUnsyncedEdits && (
        <Banner
          tone="caution"
          icon="cloud-offline-outline"
          title={t('settings.signOut.unsynced', { count: unsyncedEditCount })}
          message={t('settings.signOut.unsyncedAdvice', { count: unsyncedEditCount })}
        />
      )}
    </ConfirmDialog>
  );
}

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
