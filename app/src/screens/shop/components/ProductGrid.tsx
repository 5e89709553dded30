import type { ProductCard as Card } from '@shop/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readOn } from '../../../components/features/PageEnd';
import { ProductCard } from '../../../components/features/ProductCard';
import { useLayout } from '../../../hooks/use-layout';
import { usePullToRefresh } from '../../../hooks/use-pull-to-refresh';
import { gutter, space } from '../../../theme';
import type { Browsing } from '../hooks/use-browsing';
import { FilterBar } from './FilterBar';
import { FilterSheet, type SheetTopic } from './FilterSheet';
import { ListEnd } from './ListEnd';
import { ListSummary } from './ListSummary';

const GAP = space[4];
const KEEP_NO_POSITION = { disabled: true };
const rowKey = (_: Card[], index: number): string => String(index);

interface ProductGridProps {
  browsing: Browsing;
  /** Scrolls away above the filter bar, which then stays at the top. */
  lead?: ReactNode;
}

/** The one list behind a category, a search and a collection. */
export function ProductGrid({ browsing, lead }: ProductGridProps): ReactElement {
  const { cards, summary, query, filters, scope, change, wearers } = browsing;
  const { contentWidth, columns } = useLayout();
  const list = useRef<FlashListRef<Card[]>>(null);
  const [sheet, setSheet] = useState({ topic: 'all' as SheetTopic, visible: false });
  const [leadHeight, setLeadHeight] = useState(0);
  const [barHeight, setBarHeight] = useState(0);
  const [pastLead, setPastLead] = useState(false);
  const pull = usePullToRefresh(query.refetch);
  const [drawn, setDrawn] = useState(false);
  const rows = useMemo(() => chunk(cards, columns), [cards, columns]);
  const width = (contentWidth - 2 * gutter.grid - GAP * (columns - 1)) / columns;

  const openSheet = useCallback((topic: SheetTopic) => setSheet({ topic, visible: true }), []);
  const renderRow = useCallback(
    ({ item }: { item: Card[] }) => (
      <View style={styles.row} testID="list-row">
        {item.map((card, column) => (
          <ProductCard key={column} card={card} width={width} />
        ))}
      </View>
    ),
    [width],
  );

  const asked = JSON.stringify([filters, scope]);
  const shown = useRef(asked);
  useEffect(() => {
    if (shown.current === asked || query.isPlaceholderData) return;
    shown.current = asked;
    if (pastLead) list.current?.scrollToOffset({ offset: leadHeight, animated: false });
  }, [asked, query.isPlaceholderData, pastLead, leadHeight]);

  // The end can be reached while the list is being refreshed, and is not reported twice.
  const [wantedRows, setWantedRows] = useState(0);
  useEffect(() => {
    if (rows.length > 0 && wantedRows === rows.length && !query.isError) readOn(query);
  }, [wantedRows, rows.length, query]);

  const bar = (
    <View onLayout={({ nativeEvent: { layout } }) => setBarHeight(layout.height)}>
      <FilterBar filters={filters} change={change} wearers={wearers} onOpen={openSheet} />
    </View>
  );
  const header = (
    <>
      {!!lead && (
        <>
          <View onLayout={({ nativeEvent: { layout } }) => setLeadHeight(layout.height)}>
            {lead}
          </View>
          {pastLead ? <View style={{ height: barHeight }} /> : bar}
        </>
      )}
      {summary && <ListSummary browsing={browsing} summary={summary} />}
    </>
  );
  // Until the rows are measured, a footer would stand in their place and then jump.
  const footer =
    rows.length === 0 || drawn ? <ListEnd key={rows.length} browsing={browsing} /> : null;
  return (
    <View style={styles.fill}>
      {(!lead || pastLead) && <View style={!!lead && styles.pinned}>{bar}</View>}
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={() => setWantedRows(rows.length)}
        onLoad={() => setDrawn(true)}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) => setPastLead(nativeEvent.contentOffset.y >= leadHeight)}
        maintainVisibleContentPosition={KEEP_NO_POSITION}
        keyboardDismissMode="on-drag"
        {...pull}
        testID="list-grid"
      />
      <FilterSheet
        browsing={browsing}
        {...sheet}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: gutter.grid, paddingBottom: space[16] },
});
