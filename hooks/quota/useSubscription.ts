import type { Subscription } from '@renolark/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/services/query-client';
import { fetchSubscription } from '@/services/subscription';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

export function useSubscription(): UseQueryResult<Subscription> {
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: fetchSubscription,
    refetchOnWindowFocus: 'always',
  });
}

export function refreshSubscription(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
}
