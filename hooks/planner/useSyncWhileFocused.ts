import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { syncPlanner } from '@/stores/planner';

const SYNC_INTERVAL_MS = 15_000;

/** Follows other devices' edits while the screen is visible. Returns whether the first attempt has ended. */
export function useSyncWhileFocused(): boolean {
  const [hasAttemptedSync, setHasAttemptedSync] = useState(false);
  useFocusEffect(
    useCallback(() => {
      void syncPlanner().then(() => setHasAttemptedSync(true));
      const timer = setInterval(() => {
        if (focusManager.isFocused()) void syncPlanner();
      }, SYNC_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return hasAttemptedSync;
}
