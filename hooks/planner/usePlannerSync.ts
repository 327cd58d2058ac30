import { useEffect } from 'react';
import { syncPlanner, usePlannerStore } from '@/stores/planner';
import { useOnReconnect } from '../useOnReconnect';
import { useRetailers } from './useRetailers';

const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Syncs on sign-in, on reconnection and in the foreground, and retries a failure with exponential backoff. */
export function usePlannerSync(): void {
  const failureCount = usePlannerStore((state) => state.consecutiveFailureCount);
  // Caches the retailers before the connection is lost.
  useRetailers();
  useOnReconnect(syncPlanner);

  useEffect(() => {
    void syncPlanner();
  }, []);

  useEffect(() => {
    if (failureCount === 0) return;
    const timer = setTimeout(
      syncPlanner,
      Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [failureCount]);
}
