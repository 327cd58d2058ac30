import type { Makeover } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiButton } from '@/components/quota/AiButton';
import type { ButtonProps } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { hasOtherTypedWish, openDraftFrom } from '@/hooks/makeover/useDraftPrefill';

interface EditAgainButtonProps extends Omit<ButtonProps, 'onPress'> {
  makeover: Makeover;
}

/** Opens the form prefilled from `makeover`, after asking if that would replace a wish that the user typed. */
export function EditAgainButton({ makeover, ...buttonProps }: EditAgainButtonProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'makeover.replaceDraft' });
  const [isConfirming, setIsConfirming] = useState(false);

  function openForm(): void {
    setIsConfirming(false);
    openDraftFrom(makeover);
  }

  return (
    <>
      <AiButton
        feature="makeover"
        onPress={() => (hasOtherTypedWish(makeover) ? setIsConfirming(true) : openForm())}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('title')}
          message={t('message')}
          confirm={{ variant: 'main', label: t('action'), onPress: openForm }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
