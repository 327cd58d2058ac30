import type { Makeover } from '@renolark/contract';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { queryClient } from '@/services/query-client';
import { editDraft, useDraftStore, type DraftFields } from '@/stores/makeover-draft';
import { getMakeoverKey } from './makeover-cache';
import { useMakeover } from './useMakeover';

function convertToDraft({
  id,
  sourceImageUrl,
  roomType,
  wishText,
  roomSize,
  isRoomSizeTypical,
  projectId,
  errorCode,
}: Makeover): DraftFields {
  return {
    originId: id,
    photo:
      errorCode === 'no_room' ? null : { uri: sourceImageUrl, uploadedUrl: sourceImageUrl, original: null },
    roomType,
    wishText,
    roomSize: isRoomSizeTypical ? null : roomSize,
    projectId,
  };
}

/** True when the draft holds a wish that is neither for `makeover` nor an unedited copy of another's. */
export function hasOtherTypedWish(makeover: Makeover): boolean {
  const { wishText, originId } = useDraftStore.getState();
  const origin = originId ? queryClient.getQueryData<Makeover>(getMakeoverKey(originId)) : undefined;
  return wishText.trim() !== '' && originId !== makeover.id && wishText !== origin?.wishText;
}

/** Keeps the wish of a draft that was already started from `makeover`. */
export function openDraftFrom(makeover: Makeover): void {
  const { wishText, originId } = useDraftStore.getState();
  editDraft(convertToDraft(originId === makeover.id ? { ...makeover, wishText } : makeover));
  router.push({ pathname: '/makeover/new', params: { from: makeover.id } });
}

/** Applies the form's `from` and `project` route parameters, keeping edits that were made since. */
export function useDraftPrefill(originId: string | undefined, projectId: string | null): void {
  const { data: origin } = useMakeover(originId ?? '', originId !== undefined);
  const isOriginLoaded = origin !== undefined;

  const applyParameters = useEffectEvent(() => {
    const draft = useDraftStore.getState();
    if (origin && draft.originId !== origin.id) editDraft(convertToDraft(origin));
    if (!originId && draft.projectId !== projectId) editDraft({ projectId });
  });
  useEffect(() => applyParameters(), [originId, projectId, isOriginLoaded]);
}
