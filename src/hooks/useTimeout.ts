import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` after `delayMs`. A new `resetKey` restarts the timer. */
export function useTimeout(callback: () => void, delayMs: number, resetKey: unknown): void {
  const handleTimeout = useEffectEvent(callback);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, resetKey]);
}
