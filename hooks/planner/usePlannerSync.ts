import { useEffect } from 'react';
import { i18n } from '@/i18n';
import type { PlannerState } from '@/services/planner/sync-engine';
import { syncPlanner, usePlannerStore } from '@/stores/planner';
import { showSnackbar } from '@/stores/snackbar';
import { useOnReconnect } from '../useOnReconnect';
import { useRetailers } from './useRetailers';

const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The banner that lists rejections is out of sight on other screens, and in a scrolled list. */
function announceNewRejections({ rejections }: PlannerState, previousState: PlannerState): void {
  if (rejections.length > previousState.rejections.length)
    showSnackbar(i18n.t('planner.sync.rejectedNotice', { count: rejections.length }));
}

/** Syncs on sign-in, on reconnection and in the foreground, and retries a failure with exponential backoff. */
export function usePlannerSync(): void {
  const failureCount = usePlannerStore((state) => state.consecutiveFailureCount);
  // Caches the retailers before the connection is lost.
  useRetailers();
  useOnReconnect(syncPlanner);

  useEffect(() => {
    void syncPlanner();
    return usePlannerStore.subscribe(announceNewRejections);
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
