import type { Makeover } from '@renolark/contract';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { editDraft, useDraftStore, type DraftFields } from '@/stores/makeover-draft';
import { useMakeover } from './useMakeover';

function convertToDraft({
  id,
  sourceImageUrl,
  roomType,
  wishText,
  roomSize,
  isRoomSizeTypical,
  projectId,
}: Makeover): DraftFields {
  return {
    originId: id,
    photo: { uri: sourceImageUrl, uploadedUrl: sourceImageUrl, original: null },
    roomType,
    wishText,
    roomSize: isRoomSizeTypical ? null : roomSize,
    projectId,
  };
}

export function openDraftFrom(makeover: Makeover, overrides: Partial<DraftFields> = {}): void {
  editDraft({ ...convertToDraft(makeover), ...overrides });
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
