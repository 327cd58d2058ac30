import { PHOTO_ASPECT_RATIO } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LibraryDeniedNotice } from '@/components/photo/LibraryDeniedNotice';
import { Button } from '@/components/ui/Button';
import { DashedFrame } from '@/components/ui/DashedFrame';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { usePickDraftPhoto, type PhotoOutcome } from '@/hooks/makeover/useDraftPhoto';
import { useElementSize } from '@/hooks/useElementSize';
import { editDraft, useDraftStore, type DraftPhoto } from '@/stores/makeover-draft';
import { getErrorMessage } from '@/utils/errors';

const removePhoto = (): void => editDraft({ photo: null });

function openCropIfNeeded(outcome: PhotoOutcome): void {
  if (outcome === 'needs_crop') router.push('/makeover/crop');
}

function PhotoPreview({ photo }: { photo: DraftPhoto }): ReactElement {
  const { t } = useTranslation();
  function cropAgain(): void {
    useDraftStore.setState({ imageToCrop: photo.original });
    router.push('/makeover/crop');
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
        <DashedFrame
          tone={errorMessage ? 'fault' : 'brass'}
          className="gap-3 bg-panel px-8 py-5"
          style={{ minHeight: width / PHOTO_ASPECT_RATIO }}
        >
          {pick.data === 'denied' ? (
            <LibraryDeniedNotice />
          ) : (
            <View className="mb-2 items-center gap-2">
              <Icon name="scan-outline" size={36} tone="brass" />
              <Text variant="detail" tone="ink-soft" className="text-center">
                {t('photo.tip')}
              </Text>
            </View>
          )}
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
        </DashedFrame>
      )}
      <FieldError message={errorMessage} />
      <Text variant="fine" tone="ink-faint" className="text-center">
        {t('makeover.form.privacy')}
      </Text>
    </View>
  );
}
