import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDeleteMakeover } from '@/hooks/makeover/useMakeoverActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showSnackbar } from '@/stores/snackbar';

export function DeleteMakeoverButton({ makeoverId }: { makeoverId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteMakeover(makeoverId);

  function handleDeleted(): void {
    setIsDialogOpen(false);
    router.dismissTo('/');
    showSnackbar(t('makeover.delete.done'));
  }

  return (
    <>
      <Button
        variant="deleting"
        icon="trash-outline"
        label={t('common.delete')}
        isDisabled={!isOnline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('makeover.delete.title')}
          message={t('makeover.delete.message')}
          confirm={{
            label: t('makeover.delete.confirm'),
            busyLabel: deletion.isPending && t('makeover.delete.deleting'),
            onPress: () => deletion.mutate(undefined, { onSuccess: handleDeleted }),
          }}
          onCancel={() => setIsDialogOpen(false)}
        >
          <ErrorBanner error={deletion.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
