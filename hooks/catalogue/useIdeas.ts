import type { Idea, IdeaSummary } from '@renolark/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchIdea, fetchIdeas, fetchTrendingIdeas } from '@/services/catalogue';
import { queryClient } from '@/services/query-client';

const LIST_KEY_PREFIX = ['ideas'];
const DETAIL_KEY_PREFIX = ['idea'];

export function useIdeas(): UseQueryResult<IdeaSummary[]> {
  return useQuery({ queryKey: [...LIST_KEY_PREFIX, 'all'], queryFn: fetchIdeas });
}

export function useTrendingIdeas(): UseQueryResult<IdeaSummary[]> {
  return useQuery({ queryKey: [...LIST_KEY_PREFIX, 'trending'], queryFn: fetchTrendingIdeas });
}

export function useIdea(id: string): UseQueryResult<Idea> {
  return useQuery({ queryKey: [...DETAIL_KEY_PREFIX, id], queryFn: () => fetchIdea(id) });
}

/** Returns the idea's entry in an already loaded list, for display until `useIdea` has data. */
export function findCachedIdeaSummary(id: string): IdeaSummary | undefined {
  return queryClient
    .getQueriesData<IdeaSummary[]>({ queryKey: LIST_KEY_PREFIX })
    .flatMap(([, ideas]) => ideas ?? [])
    .find((idea) => idea.id === id);
}

/** Returns true when `wishText` is the unedited wish of an idea in the query cache. */
export function isIdeaWish(wishText: string): boolean {
  return queryClient
    .getQueriesData<Idea>({ queryKey: DETAIL_KEY_PREFIX })
    .some(([, idea]) => idea?.wishText === wishText);
}
