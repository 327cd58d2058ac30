import type { Analysis } from '@renolark/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { startAnalysis } from '@/services/analyses';
import { cacheUploadedImage } from '@/services/image-files';
import { uploadImage } from '@/services/media';
import { cropImage, ensureDecodable } from '@/services/photo-editing';
import { pickLibraryImage } from '@/services/photo-library';
import {
  replaceSubmittedScreenshot,
  setDraftScreenshot,
  type DraftScreenshot,
} from '@/stores/inspiration-draft';
import { getErrorCode } from '@/utils/errors';
import { assertUploadable } from '@/utils/local-image';
import { cacheStartedAnalysis, refreshAnalysisList } from './analysis-cache';

type PickOutcome = 'ready' | 'cancelled' | 'denied';

interface ScreenshotSubmission {
  submission: UseMutationResult<Analysis, Error, DraftScreenshot>;
  /** From 0 to 1 while the screenshot uploads. */
  uploadProgress: number | undefined;
}

async function pickScreenshot(): Promise<PickOutcome> {
  const selection = await pickLibraryImage();
  if (typeof selection === 'string') return selection;
  assertUploadable(selection);
  const { uri, width, height } = await ensureDecodable(selection);
  // The rectangle is the whole image. If encoding fails, the server judges the original.
  const jpegUri = cropImage(uri, { originX: 0, originY: 0, width, height }).catch(() => uri);
  setDraftScreenshot({ uri, jpegUri, idempotencyKey: randomUUID(), uploadedUrl: null });
  return 'ready';
}

export function usePickScreenshot(): UseMutationResult<PickOutcome, Error, void> {
  return useMutation({ mutationFn: pickScreenshot });
}

export function useSubmitScreenshot(): ScreenshotSubmission {
  const [uploadProgress, setUploadProgress] = useState<number>();

  async function uploadScreenshot(screenshot: DraftScreenshot): Promise<string> {
    setUploadProgress(0);
    const jpegUri = await screenshot.jpegUri;
    const { url } = await uploadImage(jpegUri, setUploadProgress).finally(() => setUploadProgress(undefined));
    await cacheUploadedImage(url, jpegUri);
    replaceSubmittedScreenshot(screenshot, { ...screenshot, uploadedUrl: url });
    return url;
  }

  const submission = useMutation({
    mutationFn: async (screenshot: DraftScreenshot) =>
      startAnalysis(
        screenshot.uploadedUrl ?? (await uploadScreenshot(screenshot)),
        screenshot.idempotencyKey,
      ),
    onSuccess(analysis, screenshot) {
      cacheStartedAnalysis(analysis);
      replaceSubmittedScreenshot(screenshot, null);
    },
    onError(error, screenshot) {
      // The server deletes an unused upload after a day, so the next attempt uploads it again.
      if (getErrorCode(error) === 'invalid_image_url')
        replaceSubmittedScreenshot(screenshot, { ...screenshot, uploadedUrl: null });
    },
    onSettled: () => void refreshAnalysisList(),
  });
  return { submission, uploadProgress: submission.isPending ? uploadProgress : undefined };
}
