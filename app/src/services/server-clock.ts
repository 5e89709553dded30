import { useEffect, useState } from 'react';
import { createStore, useStore } from './store';

const offset = createStore(0);

export function syncServerClock(serverTime: string, askedAt: number): void {
  offset.set(Date.parse(serverTime) - (askedAt + Date.now()) / 2);
}

/** The server's time in milliseconds, whatever the device's clock says. */
export function serverNow(): number {
  return Math.round(Date.now() + offset.get());
}

/** `serverNow()`, drawn again at each interval. */
export function useServerNow(intervalMs = 1000): number {
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Math.round(deviceNow + useStore(offset));
}
