import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { gutter, space } from '../../theme';
import { OfflineBanner, QueryView, SkeletonRows, Stack } from '../design-system';
import { PageEnd, readOn } from './PageEnd';

interface PagedListProps<T> {
  query: UseInfiniteQueryResult<T[]>;
  empty: ReactNode;
  children: (item: T) => ReactElement;
}

/** A column of cards that reads on as it is scrolled, for a screen that does not scroll itself. */
export function PagedList<T extends { id: string }>({
  query,
  empty,
  children,
}: PagedListProps<T>): ReactElement {
  const pull = usePullToRefresh(query.refetch);
  const skeleton = (
    <Stack style={styles.list}>
      <SkeletonRows count={3} height={128} />
    </Stack>
  );
  return (
    <QueryView
      query={query}
      skeleton={skeleton}
      isEmpty={({ length }) => length === 0}
      empty={empty}
    >
      {items => (
        <>
          <OfflineBanner updatedAt={query.dataUpdatedAt} style={styles.banner} />
          <FlatList
            {...pull}
            data={items}
            keyExtractor={item => item.id}
            renderItem={({ item }) => children(item)}
            onEndReached={() => readOn(query)}
            ListFooterComponent={<PageEnd query={query} />}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { gap: space[12], paddingHorizontal: gutter.sheet, paddingVertical: space[8] },
  banner: { marginHorizontal: gutter.sheet },
});
