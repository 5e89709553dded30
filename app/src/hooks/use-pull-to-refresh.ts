import { useState } from 'react';
import { isOnline } from '../services/online';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Spins for a pull alone, and not for a refetch in the background. */
export function usePullToRefresh(reload: () => Promise<unknown>): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    if (!isOnline()) return;
    setRefreshing(true);
    void reload().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
