import { usePlannerStore } from '@/stores/planner';

export function useUnsyncedEditCount(): number {
  return usePlannerStore((state) => state.queue.length);
}
