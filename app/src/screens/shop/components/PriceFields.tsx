import { minorPerUnit } from '@shop/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field, Row } from '../../../components/design-system';
import { useRegion } from '../../../context/region';
import { useShopText } from '../../../translations/shop';
import type { Browsing } from '../hooks/use-browsing';
import { amountText, typedAmount } from '../price-bounds';

const BOUNDS = ['minPrice', 'maxPrice'] as const;
type Texts = Record<(typeof BOUNDS)[number], string>;

/** Bounds apply as they are typed, whenever the pair makes sense. */
export function PriceFields({ browsing }: { browsing: Browsing }): ReactElement {
  const t = useShopText();
  const { currency } = useRegion();
  const { filters, change, summary } = browsing;
  const [typing, setTyping] = useState(false);
  const [texts, setTexts] = useState<Texts>({
    minPrice: amountText(filters.minPrice, currency),
    maxPrice: amountText(filters.maxPrice, currency),
  });
  const amounts = (typed: Texts): (number | undefined)[] =>
    BOUNDS.map(bound => typedAmount(typed[bound], currency));
  const type = (typed: Texts): void => {
    setTexts(typed);
    setTyping(true);
    const [minPrice, maxPrice] = amounts(typed);
    if ((minPrice ?? 0) <= (maxPrice ?? Infinity)) change({ minPrice, maxPrice });
  };
  const [low = 0, high = Infinity] = amounts(texts);
  const errors = {
    minPrice: Number.isNaN(low) && t('filter.notAnAmount'),
    maxPrice: Number.isNaN(high) ? t('filter.notAnAmount') : low > high && t('filter.crossed'),
  };
  const range = summary?.priceRange;
  const examples = range && {
    minPrice: Math.floor(range.minMinor / minorPerUnit(currency)),
    maxPrice: Math.ceil(range.maxMinor / minorPerUnit(currency)),
  };
  return (
    <Row gap={12} style={styles.row}>
      {BOUNDS.map(bound => (
        <Field
          key={bound}
          label={t(`filter.${bound}`, { currency })}
          inputMode="decimal"
          maxLength={12}
          placeholder={examples?.[bound].toString()}
          value={texts[bound]}
          error={(!typing && errors[bound]) || undefined}
          onChangeText={text => type({ ...texts, [bound]: text })}
          onBlur={() => setTyping(false)}
          style={styles.field}
          testID={`filter-field-${bound}`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, field: { flex: 1 } });
