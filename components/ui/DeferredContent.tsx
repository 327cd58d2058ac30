import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { useHasElapsed } from '@/hooks/useHasElapsed';

const RENDER_DELAY_MS = 100;

/** Renders long content a few frames late and at low priority, so that what is above it appears first. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(useHasElapsed(RENDER_DELAY_MS)) ? children : null;
}
