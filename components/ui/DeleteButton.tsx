import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Button } from './Button';
import { DeleteDialog, type DeleteDialogProps } from './DeleteDialog';

export function DeleteButton(dialogProps: Omit<DeleteDialogProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="deleting"
        icon="trash-outline"
        label={t('common.delete')}
        isDisabled={!isOnline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeleteDialog {...dialogProps} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
