import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import { getErrorCode } from '@/utils/errors';

const STORAGE_PREFIX = 'renolark.query';
const MAX_STORED_AGE_MS = 180 * 24 * 3600 * 1000;

// One storage value per query, because Android cannot read a value over 2 MB.
const persister = experimental_createQueryPersister({
  storage: AsyncStorage,
  prefix: STORAGE_PREFIX,
  maxAge: MAX_STORED_AGE_MS,
  refetchOnRestore: 'always',
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      staleTime: 30_000,
      retry: (failureCount, error) =>
        failureCount < 1 && ['network', 'internal_error'].includes(getErrorCode(error)),
    },
    // A mutation fails at once when offline, instead of running unexpectedly on reconnection.
    mutations: { networkMode: 'always' },
  },
});

/** Like `setQueryData`, but also updates the stored copy. */
export function saveQueryData<Data>(queryKey: QueryKey, data: Data): void {
  queryClient.setQueryData(queryKey, data);
  void persister.persistQueryByKey(queryKey, queryClient);
}

export function deleteStoredQuery(queryKey: QueryKey): Promise<void> {
  return AsyncStorage.removeItem(`${STORAGE_PREFIX}-${hashKey(queryKey)}`);
}
