import {
  calculateQuantity,
  type CreatedMakeover,
  type Makeover,
  type ReportReason,
  type RoomSize,
} from '@renolark/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { shareImage } from '@/services/image-files';
import { createMakeover, deleteMakeover, reportMakeover, updateMakeover } from '@/services/makeovers';
import { queryClient, saveQueryData } from '@/services/query-client';
import { ignoreNotFound } from '@/utils/errors';
import { updateShoppingQuantities } from '../planner/shopping-quantities';
import { getMakeoverKey, refreshMakeoverLists, removeCachedMakeover } from './makeover-cache';

async function deleteAndUncache(id: string): Promise<void> {
  await deleteMakeover(id).catch(ignoreNotFound);
  removeCachedMakeover(id);
}

export function useDeleteMakeover(id: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteAndUncache(id) });
}

/** Starts a new makeover from a failed one's photo and wish, which then replaces it. */
export function useRetryMakeover(failed: Makeover): UseMutationResult<CreatedMakeover, Error, void> {
  const { id, roomType, wishText, sourceImageUrl, projectId } = failed;
  const roomSize = failed.isRoomSizeTypical ? null : failed.roomSize;
  return useMutation({
    mutationFn: () =>
      createMakeover({ roomType, wishText, sourceImageUrl, projectId, roomSize }, `retry-${id}`),
    onSuccess() {
      deleteAndUncache(id).catch(refreshMakeoverLists);
    },
  });
}

/** Recalculates the quantities locally at once, and reverts them if the server does not save the size. */
export function useUpdateRoomSize(
  makeover: Makeover,
): UseMutationResult<Makeover, Error, RoomSize, Makeover> {
  const queryKey = getMakeoverKey(makeover.id);
  return useMutation({
    scope: { id: makeover.id },
    mutationFn: (roomSize) => updateMakeover(makeover.id, { roomSize }),
    async onMutate(roomSize) {
      await queryClient.cancelQueries({ queryKey });
      const resized = { ...makeover, roomSize, isRoomSizeTypical: false };
      const materials = makeover.materials.map((item) => ({
        ...item,
        quantity: calculateQuantity(item, resized),
      }));
      queryClient.setQueryData(queryKey, { ...resized, materials });
      return makeover;
    },
    onSuccess(saved, _roomSize, previous) {
      saveQueryData(queryKey, saved);
      updateShoppingQuantities(previous.materials, saved.materials);
    },
    onError: (_error, _roomSize, previous) => queryClient.setQueryData(queryKey, previous),
  });
}

export function useReportMakeover(id: string): UseMutationResult<void, Error, ReportReason> {
  return useMutation({ mutationFn: (reason) => reportMakeover(id, reason) });
}

export function useShareImage(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: shareImage });
}
