import { useQuery } from '@tanstack/react-query';
import { queryCache } from '../../../services/query-cache';
import { accountStorage } from '../../../services/storage';

const KEY = 'recent-searches';
const MOST = 8;

interface RecentSearches {
  searches: string[];
  add: (search: string) => void;
  clear: () => void;
}

function keep(searches: string[]): void {
  queryCache.setQueryData([KEY], searches);
  void accountStorage.write(KEY, searches);
}

/** Kept on the device until sign-out. */
export function useRecentSearches(): RecentSearches {
  const { data: searches = [] } = useQuery({
    queryKey: [KEY],
    queryFn: async () => (await accountStorage.read<string[]>(KEY)) ?? [],
    networkMode: 'always',
    staleTime: 0,
  });
  const add = (search: string): void => {
    const others = searches.filter(other => other.toLowerCase() !== search.toLowerCase());
    keep([search, ...others].slice(0, MOST));
  };
  return { searches, add, clear: () => keep([]) };
}
