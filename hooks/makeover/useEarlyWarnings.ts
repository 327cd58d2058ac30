import { WISH_MAX_LENGTH, type SafetyWarning } from '@renolark/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { checkSafety } from '@/services/safety';

const DEBOUNCE_MS = 400;

/** Checks the wish against the safety rules once typing pauses. A failed check is repeated on admission. */
export function useEarlyWarnings(wishText: string): SafetyWarning[] {
  const text = wishText.trim().slice(0, WISH_MAX_LENGTH);
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { data: warnings = [] } = useQuery({
    queryKey: ['safety-check', debouncedText],
    queryFn: () => (debouncedText ? checkSafety(debouncedText) : []),
    placeholderData: keepPreviousData,
    persister: undefined,
  });
  return warnings;
}
