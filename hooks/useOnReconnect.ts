import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` when the connection comes back or the app returns to the foreground. */
export function useOnReconnect(callback: () => void): void {
  const handleChange = useEffectEvent((isActive: boolean) => {
    if (isActive) callback();
  });
  useEffect(() => {
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => handleChange(isActive)),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, []);
}
