import type { Range } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TopTabs } from '../../../components/design-system';
import { gutter, space } from '../../../theme';
import { useShopText } from '../../../translations/shop';
import type { Browsing } from '../hooks/use-browsing';
import { SHOP_RANGES } from '../list-filters';

interface RangeTabsProps {
  browsing: Browsing;
  ranges?: readonly Range[];
}

/** All, Women, Men and Kids, for a list that spans them. */
export function RangeTabs({ browsing, ranges = SHOP_RANGES }: RangeTabsProps): ReactElement {
  const t = useShopText();
  const tabs = (['all', ...ranges] as const).map(value => ({
    value,
    label: t(`range.${value}`),
    testID: `list-tab-${value}`,
  }));
  return (
    <TopTabs
      label={t('range.label')}
      tabs={tabs}
      value={browsing.filters.gender ?? 'all'}
      onChange={value => browsing.change({ gender: value === 'all' ? undefined : value })}
      style={styles.tabs}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: gutter.sheet, marginBottom: space[8] },
});
