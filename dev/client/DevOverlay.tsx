import type { ReactElement } from 'react';
import { useSessionStore } from '@/stores/session';
import { ManageSheet } from './ManageSheet';
import { TestLoginPanel } from './TestLoginPanel';

export function DevOverlay(): ReactElement {
  const isSignedOut = useSessionStore((state) => state.isRestored && !state.session);
  return isSignedOut ? <TestLoginPanel /> : <ManageSheet />;
}
