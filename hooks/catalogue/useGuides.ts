import type { Guide } from '@renolark/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchGuide, fetchGuides } from '@/services/catalogue';

/** The list holds complete guides, so one load makes all of them readable offline. */
export function useGuides(): UseQueryResult<Guide[]> {
  return useQuery({ queryKey: ['guides'], queryFn: fetchGuides });
}

export function useGuide(id: string): UseQueryResult<Guide> {
  return useQuery({ queryKey: ['guide', id], queryFn: () => fetchGuide(id) });
}
