import { isJobOpen, type Makeover } from '@renolark/contract';
import { useQuery, type QueryFunctionContext, type UseQueryResult } from '@tanstack/react-query';
import { fetchMakeover, pollMakeover } from '@/services/makeovers';
import { getErrorCode } from '@/utils/errors';
import { refreshSubscription } from '../quota/useSubscription';
import { useOnReconnect } from '../useOnReconnect';
import { getMakeoverKey, refreshMakeoverLists } from './makeover-cache';

async function loadMakeover(
  id: string,
  { client, queryKey, signal }: QueryFunctionContext,
): Promise<Makeover> {
  const cached = client.getQueryData<Makeover>(queryKey);
  if (cached && !isJobOpen(cached.status)) return fetchMakeover(id);
  const makeover = await (cached ? pollMakeover(cached, signal) : fetchMakeover(id));
  if (!isJobOpen(makeover.status)) {
    void refreshSubscription();
    void refreshMakeoverLists();
  }
  return makeover;
}

/** Loads a makeover and polls it until it is done or failed. */
export function useMakeover(id: string, isEnabled = true): UseQueryResult<Makeover> {
  const query = useQuery({
    queryKey: getMakeoverKey(id),
    queryFn: (context) => loadMakeover(id, context),
    enabled: isEnabled,
    // pollMakeover paces itself, so the next poll starts as soon as the previous one settles.
    refetchInterval: ({ state: { data, error, fetchStatus } }) =>
      data && isJobOpen(data.status) && fetchStatus === 'idle' && getErrorCode(error) !== 'not_found'
        ? 1
        : false,
  });
  // Replaces a poll that may be waiting on a connection that died in the background.
  useOnReconnect(() => {
    if (isEnabled && query.data && isJobOpen(query.data.status)) void query.refetch();
  });
  return query;
}
