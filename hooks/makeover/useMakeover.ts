import type { Makeover } from '@renolark/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { prefetchImage } from '@/services/image-files';
import { fetchMakeover, pollMakeover } from '@/services/makeovers';
import { useJob } from '../jobs/useJob';
import { getMakeoverKey, refreshMakeoverLists } from './makeover-cache';

/** The result downloads while its screen renders, and is cached even when only a card was watching. */
async function pollAndPrefetchResult(cached: Makeover, signal: AbortSignal): Promise<Makeover> {
  const makeover = await pollMakeover(cached, signal);
  if (makeover.resultImageUrl) prefetchImage(makeover.resultImageUrl);
  return makeover;
}

export function useMakeover(id: string, isEnabled = true): UseQueryResult<Makeover> {
  return useJob(
    {
      queryKey: getMakeoverKey(id),
      fetchJob: () => fetchMakeover(id),
      pollJob: pollAndPrefetchResult,
      refreshLists: refreshMakeoverLists,
    },
    isEnabled,
  );
}
