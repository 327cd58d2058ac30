import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { cropImage, ensureDecodable } from '@/services/photo-editing';
import { getPendingLibraryImage, pickLibraryImage } from '@/services/photo-library';
import { editDraft, useDraftStore } from '@/stores/makeover-draft';
import { showSnackbar } from '@/stores/snackbar';
import { calculateCropRectangle, hasPhotoAspectRatio, type ZoomTransform } from '@/utils/crop';
import { getErrorMessage } from '@/utils/errors';
import { assertUploadable, type LocalImage } from '@/utils/local-image';

export type PhotoOutcome = 'ready' | 'needs_crop' | 'cancelled' | 'denied';

async function saveCroppedPhoto(original: LocalImage, transform?: ZoomTransform): Promise<void> {
  const uri = await cropImage(original.uri, calculateCropRectangle(original, transform));
  editDraft({ photo: { uri, uploadedUrl: null, original } });
}

async function acceptImage(selectedImage: LocalImage): Promise<PhotoOutcome> {
  assertUploadable(selectedImage);
  const { uri, width, height } = await ensureDecodable(selectedImage);
  const image = { uri, width, height };
  if (!hasPhotoAspectRatio(image)) {
    useDraftStore.setState({ imageToCrop: image });
    return 'needs_crop';
  }
  await saveCroppedPhoto(image);
  return 'ready';
}

async function pickDraftPhoto(): Promise<PhotoOutcome> {
  useDraftStore.setState({ isPickerOpen: true });
  const selection = await pickLibraryImage().finally(() => useDraftStore.setState({ isPickerOpen: false }));
  return typeof selection === 'string' ? selection : acceptImage(selection);
}

export function usePickDraftPhoto(): UseMutationResult<PhotoOutcome, Error, void> {
  return useMutation({ mutationFn: pickDraftPhoto });
}

export function useCaptureDraftPhoto(
  takePicture: () => Promise<LocalImage | undefined>,
): UseMutationResult<PhotoOutcome, Error, void> {
  return useMutation({
    async mutationFn() {
      const image = await takePicture();
      return image ? acceptImage(image) : 'cancelled';
    },
  });
}

export function useCropDraftPhoto(image: LocalImage): UseMutationResult<void, Error, ZoomTransform> {
  return useMutation({ mutationFn: (transform) => saveCroppedPhoto(image, transform) });
}

async function resumeInterruptedPick(): Promise<void> {
  const { isPickerOpen, projectId } = useDraftStore.getState();
  if (Platform.OS !== 'android' || !isPickerOpen) return;
  useDraftStore.setState({ isPickerOpen: false });
  const image = await getPendingLibraryImage();
  router.push({ pathname: '/makeover/new', params: projectId ? { project: projectId } : {} });
  if (image && (await acceptImage(image)) === 'needs_crop') router.push('/makeover/crop');
}

/** Reopens the form with the picked photo after Android killed the app behind the system picker. */
export function useInterruptedPickRecovery(): void {
  useEffect(() => {
    resumeInterruptedPick().catch((error) => showSnackbar(getErrorMessage(error)));
  }, []);
}
