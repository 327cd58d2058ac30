import type { Page } from '@renolark/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient, saveQueryData } from '@/services/query-client';

/** Removes an item from every cached `usePagedList` whose key starts with `keyPrefix`. */
export function removeFromPagedLists(keyPrefix: QueryKey, id: string): void {
  const lists = queryClient.getQueriesData<InfiniteData<Page<{ id: string }>>>({ queryKey: keyPrefix });
  for (const [queryKey, list] of lists) {
    if (!list) continue;
    const pages = list.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) }));
    saveQueryData(queryKey, { ...list, pages });
  }
}
