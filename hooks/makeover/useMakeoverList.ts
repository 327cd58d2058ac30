import type { MakeoverSummary, RoomType } from '@renolark/contract';
import { fetchMakeovers } from '@/services/makeovers';
import { usePagedList, type PagedList } from '../usePagedList';
import { getMakeoverListKey } from './makeover-cache';

export function useMakeoverList(roomType?: RoomType): PagedList<MakeoverSummary> {
  return usePagedList(getMakeoverListKey(roomType), (cursor) => fetchMakeovers({ roomType, cursor }));
}
