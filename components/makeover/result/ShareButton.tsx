import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useShareImage } from '@/hooks/makeover/useMakeoverActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showSnackbar } from '@/stores/snackbar';
import { getErrorMessage } from '@/utils/errors';

export function ShareButton({ imageUrl }: { imageUrl: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const share = useShareImage();
  return (
    <IconButton
      icon="share-outline"
      label={t('makeover.result.share')}
      isDisabled={!isOnline || share.isPending}
      onPress={() => share.mutate(imageUrl, { onError: (error) => showSnackbar(getErrorMessage(error)) })}
    />
  );
}
