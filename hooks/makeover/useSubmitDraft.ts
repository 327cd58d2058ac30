import type { CreatedMakeover, CreateMakeoverRequest } from '@renolark/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { cacheUploadedImage } from '@/services/image-files';
import { createMakeover } from '@/services/makeovers';
import { uploadImage } from '@/services/media';
import {
  clearSubmittedDraft,
  getDraftIdempotencyKey,
  useDraftStore,
  type DraftPhoto,
} from '@/stores/makeover-draft';
import { resolveSyncedProjectId } from '@/stores/planner';
import { getErrorCode } from '@/utils/errors';
import { refreshMakeoverLists } from './makeover-cache';

type CompleteDraft = Omit<CreateMakeoverRequest, 'sourceImageUrl'> & { photo: DraftPhoto };

interface DraftSubmission {
  submission: UseMutationResult<CreatedMakeover, Error, CompleteDraft>;
  /** From 0 to 1 while the photo uploads. */
  uploadProgress: number | undefined;
}

export function useSubmitDraft(): DraftSubmission {
  const [uploadedFraction, setUploadedFraction] = useState(1);

  async function uploadPhoto(photo: DraftPhoto): Promise<string> {
    setUploadedFraction(0);
    const { url } = await uploadImage(photo.uri, setUploadedFraction);
    await cacheUploadedImage(url, photo.uri);
    useDraftStore.setState((draft) =>
      draft.photo?.uri === photo.uri ? { photo: { ...photo, uploadedUrl: url } } : {},
    );
    return url;
  }

  async function submitDraft({ photo, ...fields }: CompleteDraft): Promise<CreatedMakeover> {
    const idempotencyKey = getDraftIdempotencyKey();
    const projectId = await resolveSyncedProjectId(fields.projectId);
    const submitWith = (sourceImageUrl: string): Promise<CreatedMakeover> =>
      createMakeover({ ...fields, projectId, sourceImageUrl }, idempotencyKey);
    try {
      return await submitWith(photo.uploadedUrl ?? (await uploadPhoto(photo)));
    } catch (error) {
      // The server deletes an unused upload after a day, which a stored draft can outlive.
      const hasLocalFile = photo.uri !== photo.uploadedUrl;
      if (getErrorCode(error) === 'invalid_image_url' && hasLocalFile)
        return submitWith(await uploadPhoto(photo));
      throw error;
    }
  }

  const submission = useMutation({
    mutationFn: submitDraft,
    onSuccess: clearSubmittedDraft,
    onSettled: () => void refreshMakeoverLists(),
  });
  return {
    submission,
    uploadProgress: submission.isPending && uploadedFraction < 1 ? uploadedFraction : undefined,
  };
}
