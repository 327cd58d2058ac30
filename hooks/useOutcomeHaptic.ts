import { isJobOpen, type JobStatus } from '@renolark/contract';
import { useEffect, useRef } from 'react';
import { playHaptic } from '@/utils/haptics';

/** Plays one haptic when a job that was seen running ends. */
export function useOutcomeHaptic(status: JobStatus | undefined): void {
  const wasOpen = useRef(false);
  useEffect(() => {
    if (!status) return;
    if (wasOpen.current && !isJobOpen(status)) playHaptic(status === 'done' ? 'success' : 'error');
    wasOpen.current = isJobOpen(status);
  }, [status]);
}
