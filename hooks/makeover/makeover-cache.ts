import type { RoomType } from '@renolark/contract';
import type { QueryKey } from '@tanstack/react-query';
import { deleteStoredQuery, queryClient } from '@/services/query-client';
import { syncPlanner } from '@/stores/planner';
import { removeFromPagedLists } from '../paged-list-cache';

const LIST_KEY_PREFIX = ['makeovers'];

export const getMakeoverKey = (id: string): QueryKey => ['makeover', id];
export const getMakeoverListKey = (roomType?: RoomType): QueryKey => [...LIST_KEY_PREFIX, roomType ?? 'all'];

export function refreshMakeoverLists(): Promise<void> {
  // Each cached project lists its makeovers too.
  void syncPlanner();
  return queryClient.invalidateQueries({ queryKey: LIST_KEY_PREFIX });
}

export function removeCachedMakeover(id: string): void {
  removeFromPagedLists(LIST_KEY_PREFIX, id);
  void queryClient.invalidateQueries({ queryKey: getMakeoverKey(id), refetchType: 'none' });
  void deleteStoredQuery(getMakeoverKey(id));
  void refreshMakeoverLists();
}
