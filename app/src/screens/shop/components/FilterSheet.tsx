import Ruler from 'lucide-react-native/icons/ruler';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import {
  Button,
  Chip,
  MenuRow,
  QueryView,
  Row,
  Sheet,
  Stack,
  Switch,
  Text,
} from '../../../components/design-system';
import { go } from '../../../navigation/go';
import { useCommonText } from '../../../translations/common';
import { useShopText } from '../../../translations/shop';
import type { Browsing } from '../hooks/use-browsing';
import { useCountText } from '../hooks/use-count-text';
import { SHOP_RANGES, UNFILTERED, without, type FacetName } from '../list-filters';
import { FacetChoices } from './FacetChoices';
import { PriceFields } from './PriceFields';
import type { ProductList } from '@shop/contract';

export type SheetTopic = FacetName | 'all';

interface BodyProps {
  browsing: Browsing;
  summary: ProductList;
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap={8}>
      <Text variant="title" heading={3}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

function RangeChoices({ browsing: { filters, change }, summary }: BodyProps): ReactElement {
  const t = useShopText();
  return (
    <Row wrap>
      {SHOP_RANGES.map(range => (
        <Chip
          key={range}
          label={t(`range.${range}`)}
          count={summary.facets.gender.find(({ value }) => value === range)?.count ?? 0}
          selected={filters.gender === range}
          onPress={() => change({ gender: filters.gender === range ? undefined : range })}
          testID={`filter-gender-${range}`}
        />
      ))}
    </Row>
  );
}

function EveryFilter({ browsing, summary }: BodyProps): ReactElement {
  const t = useShopText();
  const counted = useCountText();
  const { filters, change } = browsing;
  const { facets, reducedCount } = summary;
  const facet = (name: FacetName): ReactNode =>
    facets[name].length > 0 && (
      <Part title={t(`filter.${name}`)}>
        <FacetChoices name={name} facets={facets} chosen={filters[name]} onChange={change} />
      </Part>
    );
  return (
    <Stack gap={24}>
      <RangeChoices browsing={browsing} summary={summary} />
      <Part title={t('filter.price')}>
        <PriceFields browsing={browsing} />
        <Switch
          label={t('filter.reducedOnly')}
          detail={counted('list.products', reducedCount)}
          value={filters.reduced}
          disabled={reducedCount === 0 && !filters.reduced}
          onChange={reduced => change({ reduced })}
          testID="filter-switch-reduced"
        />
      </Part>
      {filters.gender === 'kids' || filters.ageBand.length > 0 ? facet('ageBand') : null}
      {facet('category')}
      {facet('colour')}
      {facet('sport')}
      {facet('size')}
    </Stack>
  );
}

function OneFilter({ name, browsing, summary }: BodyProps & { name: FacetName }): ReactElement {
  const t = useShopText();
  const { filters, change } = browsing;
  const { facets } = summary;
  return (
    <>
      {name === 'size' && (
        <MenuRow
          icon={Ruler}
          label={t('filter.editSizes')}
          onPress={() => go('OurSizes')}
          testID="filter-row-our-sizes"
        />
      )}
      {facets[name].length === 0 && <Text colour="muted">{t('filter.nothing')}</Text>}
      <FacetChoices name={name} facets={facets} chosen={filters[name]} onChange={change} />
    </>
  );
}

interface FilterSheetProps {
  browsing: Browsing;
  topic: SheetTopic;
  visible: boolean;
  onClose: () => void;
}

/** Each choice applies at once, so the counts are the list's own and closing loses nothing. */
export function FilterSheet({ browsing, topic, visible, onClose }: FilterSheetProps): ReactElement {
  const t = useShopText();
  const common = useCommonText();
  const counted = useCountText();
  const [clearings, setClearings] = useState(0);
  const { query, summary, change } = browsing;
  // Redrawing every count can wait until the new results are on show.
  const counts = useDeferredValue(summary);
  const clear = (): void => {
    change(topic === 'all' ? UNFILTERED : without([topic]));
    setClearings(clearings + 1);
  };
  return (
    <Sheet
      visible={visible}
      title={t(`filter.${topic}`)}
      onClose={onClose}
      testID="filter-sheet"
      action={
        <Button
          variant="text"
          compact
          label={t(topic === 'all' ? 'filter.clearAll' : 'filter.clear')}
          onPress={clear}
          testID="filter-button-clear"
        />
      }
      footer={
        <Button
          label={summary ? counted('filter.show', summary.total) : common('done')}
          onPress={onClose}
          testID="filter-button-show"
        />
      }
    >
      <QueryView query={{ ...query, data: counts }}>
        {shown =>
          topic === 'all' ? (
            // Clearing also empties what was typed into the price fields.
            <EveryFilter key={clearings} browsing={browsing} summary={shown} />
          ) : (
            <OneFilter name={topic} browsing={browsing} summary={shown} />
          )
        }
      </QueryView>
    </Sheet>
  );
}
