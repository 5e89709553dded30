import type { ProductList } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner, Row, Text } from '../../../components/design-system';
import { gutter, sizes, space } from '../../../theme';
import { useShopText } from '../../../translations/shop';
import type { Browsing } from '../hooks/use-browsing';
import { useCountText } from '../hooks/use-count-text';
import { AppliedFilters } from './AppliedFilters';
import { SortButton } from './SortButton';

interface ListSummaryProps {
  browsing: Browsing;
  summary: ProductList;
}

/** What the grid beneath holds: the filters applied, how many match, and their order. */
export function ListSummary({ browsing, summary }: ListSummaryProps): ReactElement {
  const t = useShopText();
  const counted = useCountText();
  const { total, correctedQuery } = summary;
  const name = browsing.wearers.map(({ nickname }) => nickname).join(t('list.and'));
  return (
    <View>
      <AppliedFilters browsing={browsing} />
      <OfflineBanner updatedAt={browsing.query.dataUpdatedAt} style={styles.banner} />
      {!!correctedQuery && total > 0 && (
        <Text weight="medium" style={styles.corrected} testID="list-text-corrected">
          {t('list.corrected', { words: correctedQuery })}
        </Text>
      )}
      <Row spread style={styles.totals}>
        <Text role="status" variant="small" colour="muted" style={styles.total} testID="list-total">
          {counted(name ? 'list.inStockFor' : 'list.products', total, { name })}
        </Text>
        {total > 1 && <SortButton browsing={browsing} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: gutter.grid, marginTop: space[4] },
  corrected: { paddingHorizontal: gutter.sheet, paddingTop: space[8] },
  totals: { minHeight: sizes.touch, paddingLeft: gutter.sheet, paddingRight: gutter.grid },
  total: { flexShrink: 1 },
});
