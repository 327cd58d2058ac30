import { PHOTO_ASPECT_RATIO } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoPrompt } from '@/components/photo/PhotoPrompt';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { usePickDraftPhoto, type PhotoOutcome } from '@/hooks/makeover/useDraftPhoto';
import { useElementSize } from '@/hooks/useElementSize';
import { editDraft, useDraftStore, type DraftPhoto } from '@/stores/makeover-draft';
import { showSnackbar } from '@/stores/snackbar';
import { getErrorMessage } from '@/utils/errors';

function openCropIfNeeded(outcome: PhotoOutcome): void {
  if (outcome === 'needs_crop') router.push('/makeover/crop');
}

function PhotoPreview({ photo }: { photo: DraftPhoto }): ReactElement {
  const { t } = useTranslation();
  function cropAgain(): void {
    useDraftStore.setState({ imageToCrop: photo.original });
    router.push('/makeover/crop');
  }
  function removePhoto(): void {
    editDraft({ photo: null });
    showSnackbar(t('photo.removed'), { label: t('photo.undo'), onPress: () => editDraft({ photo }) });
  }
  // The system can purge a stored draft's local file; the uploaded copy, if any, then replaces it.
  function handleMissingFile(): void {
    const { uploadedUrl } = photo;
    useDraftStore.setState({ photo: uploadedUrl ? { uri: uploadedUrl, uploadedUrl, original: null } : null });
  }
  return (
    <Photo
      url={photo.uri}
      alt={t('photo.alt')}
      onError={handleMissingFile}
      className="aspect-[4/3] w-full rounded-photo"
    >
      <View className="absolute bottom-3 right-3 flex-row gap-2">
        {photo.original && (
          <IconButton surface="veil" icon="crop-outline" label={t('photo.recrop')} onPress={cropAgain} />
        )}
        <IconButton
          surface="veil"
          icon="camera-reverse-outline"
          label={t('photo.replace')}
          onPress={removePhoto}
        />
      </View>
    </Photo>
  );
}

export function PhotoField({
  photo,
  error,
}: {
  photo: DraftPhoto | null;
  error: string | false;
}): ReactElement {
  const { t } = useTranslation();
  const [{ width }, handleLayout] = useElementSize();
  const pick = usePickDraftPhoto();
  const errorMessage = pick.error && !photo ? getErrorMessage(pick.error) : error;
  return (
    <View onLayout={handleLayout} className="gap-2">
      {photo ? (
        <PhotoPreview photo={photo} />
      ) : (
        <PhotoPrompt
          icon="scan-outline"
          tip={t('photo.tip')}
          style={{ minHeight: width / PHOTO_ASPECT_RATIO }}
          isLibraryDenied={pick.data === 'denied'}
          hasError={Boolean(errorMessage)}
        >
          <Button
            variant="outlined"
            icon="camera-outline"
            label={t('photo.useCamera')}
            onPress={() => router.push('/makeover/camera')}
          />
          <Button
            variant="outlined"
            icon="images-outline"
            label={t('photo.pickFromLibrary')}
            busyLabel={pick.isPending && t('photo.preparing')}
            onPress={() => pick.mutate(undefined, { onSuccess: openCropIfNeeded })}
          />
        </PhotoPrompt>
      )}
      <FieldError message={errorMessage} />
      <Text variant="fine" tone="ink-faint" className="text-center">
        {t('makeover.form.privacy')}
      </Text>
    </View>
  );
}
