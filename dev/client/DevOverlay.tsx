import type { ReactElement } from 'react';
import { useSessionStore } from '@/stores/session';
import { TestLoginPanel } from './TestLoginPanel';

export function DevOverlay(): ReactElement | null {
  const isSignedOut = useSessionStore((state) => state.isRestored && !state.session);
  return isSignedOut ? <TestLoginPanel /> : null;
}
