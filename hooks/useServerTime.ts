import { useEffect, useState } from 'react';
import { getServerTimeMs } from '@/services/server-clock';

/** Returns the server's time in milliseconds, and re-renders every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const [timeMs, setTimeMs] = useState(getServerTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(getServerTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return timeMs;
}
