import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { durationsMs } from '@/config/tokens';

/** Focuses a sheet's field once the sheet has appeared. `autoFocus` runs too early, while it is not yet visible. */
export function useInitialFocus(isEnabled: boolean): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const focusInput = useEffectEvent(() => {
    if (isEnabled) inputRef.current?.focus();
  });
  useEffect(() => {
    const timer = setTimeout(() => focusInput(), durationsMs.shift);
    return () => clearTimeout(timer);
  }, []);
  return inputRef;
}
