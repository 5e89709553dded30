import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, OfflineBanner, QueryView } from '../../../components/design-system';
import { gutter, sizes, space } from '../../../theme';
import { useCommonText } from '../../../translations/common';
import { useShopText } from '../../../translations/shop';
import type { Browsing } from '../hooks/use-browsing';
import { GridSkeleton } from './GridSkeleton';
import { NoResults } from './NoResults';

function NextPage({ browsing: { query } }: { browsing: Browsing }): ReactElement | null {
  const t = useShopText();
  const common = useCommonText();
  if (!query.hasNextPage) return null;
  if (query.isPaused) return <OfflineBanner />;
  if (!query.isFetchNextPageError || query.isFetching) return <GridSkeleton rows={1} />;
  // Starting over also mends a cursor that the server no longer takes.
  const retry = { label: common('retry'), onPress: () => void query.refetch() };
  return <Banner tone="error" message={t('list.moreFailed')} action={retry} />;
}

/** Beneath the cards: the next page on its way, or why there are no cards. */
export function ListEnd({ browsing }: { browsing: Browsing }): ReactElement {
  const { query, summary } = browsing;
  return (
    <View style={[styles.end, !summary && styles.unloaded]}>
      <QueryView
        query={{ ...query, data: summary }}
        skeleton={<GridSkeleton />}
        isEmpty={({ total }) => total === 0}
        empty={<NoResults browsing={browsing} />}
      >
        {() => <NextPage browsing={browsing} />}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  end: { paddingHorizontal: gutter.grid, paddingBottom: space[16] },
  unloaded: { paddingTop: sizes.touch },
});
