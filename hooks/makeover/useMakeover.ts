import type { Makeover } from '@renolark/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchMakeover, pollMakeover } from '@/services/makeovers';
import { useJob } from '../jobs/useJob';
import { getMakeoverKey, refreshMakeoverLists } from './makeover-cache';

export function useMakeover(id: string, isEnabled = true): UseQueryResult<Makeover> {
  return useJob(
    {
      queryKey: getMakeoverKey(id),
      fetchJob: () => fetchMakeover(id),
      pollJob: pollMakeover,
      refreshLists: refreshMakeoverLists,
    },
    isEnabled,
  );
}
