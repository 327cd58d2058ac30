import { usePlannerStore } from '@/stores/planner';
import { useIsOnline } from '../useIsOnline';

/**
 * Whether the record `id`, or anything in the project `id`, has an edit that cannot be sent at present.
 * An edit in flight does not count, so that the mark does not flash on every tap.
 */
export function useIsWaitingToSync(id: string): boolean {
  const isOnline = useIsOnline();
  return usePlannerStore(
    ({ queue, syncError }) =>
      (!isOnline || syncError !== null) && queue.some(({ edit }) => edit.id === id || edit.projectId === id),
  );
}
