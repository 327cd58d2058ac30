import { isJobOpen, type JobStatus } from '@renolark/contract';
import {
  useQuery,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getErrorCode } from '@/utils/errors';
import { refreshSubscription } from '../quota/useSubscription';
import { useOnReconnect } from '../useOnReconnect';

interface JobSource<Job> {
  queryKey: QueryKey;
  fetchJob(): Promise<Job>;
  pollJob(cached: Job, signal: AbortSignal): Promise<Job>;
  refreshLists(): Promise<void>;
}

async function loadJob<Job extends { status: JobStatus }>(
  { fetchJob, pollJob, refreshLists }: JobSource<Job>,
  { client, queryKey, signal }: QueryFunctionContext,
): Promise<Job> {
  const cached = client.getQueryData<Job>(queryKey);
  if (cached && !isJobOpen(cached.status)) return fetchJob();
  const job = await (cached ? pollJob(cached, signal) : fetchJob());
  if (!isJobOpen(job.status)) {
    void refreshSubscription();
    void refreshLists();
  }
  return job;
}

/** Loads a makeover or an analysis, and polls it until it is done or failed. */
export function useJob<Job extends { status: JobStatus }>(
  source: JobSource<Job>,
  isEnabled: boolean,
): UseQueryResult<Job> {
  const query = useQuery({
    queryKey: source.queryKey,
    queryFn: (context) => loadJob(source, context),
    enabled: isEnabled,
    // pollJob paces itself, so the next poll starts as soon as the previous one settles.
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
