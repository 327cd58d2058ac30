import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { showSnackbar } from '@/stores/snackbar';
import { ErrorBanner } from './Banner';
import { ConfirmDialog } from './ConfirmDialog';

export interface DeleteDialogProps {
  texts: Record<'title' | 'message' | 'confirm' | 'deleting' | 'done', string>;
  deletion: UseMutationResult<void, Error, void>;
  onDeleted?(): void;
  onClose(): void;
}

/** Confirms and runs `deletion`. It stays open with the error when the deletion fails. */
export function DeleteDialog({ texts, deletion, onDeleted, onClose }: DeleteDialogProps): ReactElement {
  function handleSuccess(): void {
    onClose();
    onDeleted?.();
    showSnackbar(texts.done);
  }
  return (
    <ConfirmDialog
      title={texts.title}
      message={texts.message}
      confirm={{
        label: texts.confirm,
        busyLabel: deletion.isPending && texts.deleting,
        onPress: () => deletion.mutate(undefined, { onSuccess: handleSuccess }),
      }}
      onCancel={onClose}
    >
      <ErrorBanner error={deletion.error} />
    </ConfirmDialog>
  );
}
