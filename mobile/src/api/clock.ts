import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from './device';

/** Smaller differences are only the network's delay. */
const TOLERANCE_MS = 1500;

export function syncClock(serverNow: string): void {
  const clockOffset = Date.parse(serverNow) - Date.now();
  if (Math.abs(clockOffset - useDevice.getState().clockOffset) > TOLERANCE_MS) {
    useDevice.setState({ clockOffset });
  }
}

/** Milliseconds on the server's clock, which decides every deadline whatever the phone's says. */
export function now(): number {
  return Date.now() + useDevice.getState().clockOffset;
}

export function useNow(everyMs = 30_000): number {
  const offset = useDevice(({ clockOffset }) => clockOffset);
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setTime(Date.now());
    const timer = setInterval(tick, everyMs);
    const foreground = AppState.addEventListener('change', tick);
    const unsubscribe = useDevice.subscribe(tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
      unsubscribe();
    };
  }, [everyMs]);
  return time + offset;
}
