import type { AiFeature } from '@renolark/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAiAccess } from './useAiAccess';
import { useSubscription } from './useSubscription';

/** Shows Plans or the upgrade sheet once, for a form that was opened by a link while locked. */
export function useLockOnEntry(feature: AiFeature): void {
  const { lock, requestAccess } = useAiAccess(feature);
  const { isSuccess, isFetching } = useSubscription();
  const hasChecked = useRef(false);
  const checkLock = useEffectEvent(() => {
    if (!hasChecked.current && lock !== 'offline') requestAccess();
    hasChecked.current = true;
  });
  useEffect(() => {
    if (isSuccess && !isFetching) checkLock();
  }, [isSuccess, isFetching]);
}
