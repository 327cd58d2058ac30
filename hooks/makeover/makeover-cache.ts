import type { MakeoverSummary, Page, RoomType } from '@renolark/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { deleteStoredQuery, queryClient, saveQueryData } from '@/services/query-client';

const LIST_KEY_PREFIX = ['makeovers'];

export const getMakeoverKey = (id: string): QueryKey => ['makeover', id];
export const getMakeoverListKey = (roomType?: RoomType): QueryKey => [...LIST_KEY_PREFIX, roomType ?? 'all'];

export function refreshMakeoverLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: LIST_KEY_PREFIX });
}

export function removeCachedMakeover(id: string): void {
  const lists = queryClient.getQueriesData<InfiniteData<Page<MakeoverSummary>>>({
    queryKey: LIST_KEY_PREFIX,
  });
  for (const [queryKey, list] of lists) {
    if (!list) continue;
    const pages = list.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) }));
    saveQueryData(queryKey, { ...list, pages });
  }
  void queryClient.invalidateQueries({ queryKey: getMakeoverKey(id), refetchType: 'none' });
  void deleteStoredQuery(getMakeoverKey(id));
  void refreshMakeoverLists();
}
