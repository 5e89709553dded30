import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeProblem } from '../../i18n/describe-problem';
import { useCommonText } from '../../translations/common';
import { Banner, Skeleton } from '../design-system';

type PagedQuery = UseInfiniteQueryResult<unknown>;

/** For a list's `onEndReached`. After a failure it waits for `PageEnd`'s button. */
export function readOn(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
    void query.fetchNextPage();
}

/** The foot of a paged list: the next page on its way, or why it did not come. */
export function PageEnd({ query }: { query: PagedQuery }): ReactElement | null {
  const t = useCommonText();
  if (query.isFetchingNextPage) return <Skeleton height={64} />;
  if (!query.isFetchNextPageError) return null;
  const action = { label: t('retry'), onPress: () => void query.fetchNextPage() };
  return <Banner tone="error" message={describeProblem(query.error)} action={action} />;
}
