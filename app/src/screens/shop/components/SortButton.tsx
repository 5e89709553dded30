import type { Sort } from '@shop/contract';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { Button, RadioList, Sheet } from '../../../components/design-system';
import { useShopText } from '../../../translations/shop';
import type { Browsing } from '../hooks/use-browsing';
import { SORT_ORDERS } from '../list-filters';

type Order = Sort | 'match' | 'curated';

export function SortButton({ browsing }: { browsing: Browsing }): ReactElement {
  const t = useShopText();
  const [open, setOpen] = useState(false);
  const { scope, filters, change } = browsing;
  const natural: Order = scope.q ? 'match' : scope.collection ? 'curated' : 'newest';
  const current = filters.sort ?? natural;
  const options = [...new Set<Order>([natural, ...SORT_ORDERS])].map(value => ({
    value,
    label: t(`sort.${value}`),
    testID: `sort-option-${value}`,
  }));
  const choose = (order: Order): void => {
    change({ sort: SORT_ORDERS.find(sort => sort === order && sort !== natural) });
    setOpen(false);
  };
  return (
    <>
      <Button
        variant="text"
        compact
        icon={ArrowUpDown}
        label={t(`sort.${current}`)}
        aria-label={t('sort.spoken', { order: t(`sort.${current}`) })}
        onPress={() => setOpen(true)}
        testID="list-button-sort"
      />
      <Sheet visible={open} title={t('sort.title')} onClose={() => setOpen(false)}>
        <RadioList
          variant="plain"
          label={t('sort.title')}
          options={options}
          value={current}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
