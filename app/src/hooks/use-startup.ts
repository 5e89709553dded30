import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { watchConnectivity } from '../services/device/connectivity';
import { useOnline } from '../services/online';
import { queryCache } from '../services/query-cache';
import { refreshMember, refreshShop } from '../services/session';
import { restoreSession } from '../services/session-state';
import { startStoredCache } from '../services/stored-cache';

interface Startup {
  /** Whether what the device remembers has been read. */
  restored: boolean;
  error: unknown;
  retry: () => void;
}

/** Opens on what the device remembers, and catches up with the server whenever it can. */
export function useStartup(): Startup {
  const [restored, setRestored] = useState(false);
  const [error, setError] = useState<unknown>();
  const online = useOnline();
  const catchUp = useCallback(
    () => void Promise.all([refreshShop(), refreshMember()]).catch(setError),
    [],
  );

  useEffect(watchConnectivity, []);
  useEffect(() => {
    void restoreSession().then(() => setRestored(true));
    return () => queryCache.clear();
  }, []);
  useEffect(() => (restored ? startStoredCache() : undefined), [restored]);
  useEffect(() => {
    if (!restored || !online) return;
    catchUp();
    return focusManager.subscribe(focused => focused && catchUp());
  }, [restored, online, catchUp]);

  const retry = (): void => {
    setError(undefined);
    catchUp();
  };
  return { restored, error, retry };
}
