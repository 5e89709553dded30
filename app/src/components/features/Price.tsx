import { percentSaved, type ProductCard } from '@shop/contract';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useCardText } from '../../translations/card';
import { Text } from '../design-system';

interface PriceProps extends Pick<ProductCard, 'priceMinor' | 'priorPriceMinor' | 'priceVaries'> {
  large?: boolean;
  testID?: string;
}

/** The price in words, for a screen reader, which does not announce struck text. */
export function spokenPrice(
  { priceMinor, priorPriceMinor, priceVaries }: PriceProps,
  money: (minor: number) => string,
): string {
  const price = priceVaries
    ? useCardText.t('from', { price: money(priceMinor) })
    : money(priceMinor);
  return priorPriceMinor
    ? useCardText.t('reduced', { price, prior: money(priorPriceMinor) })
    : price;
}

export function Price({ large, testID, ...price }: PriceProps): ReactElement {
  const { money } = useFormat();
  const { priorPriceMinor } = price;
  const saved = percentSaved(price);
  const aside = large ? 'small' : 'caption';
  return (
    <Text
      variant={large ? 'h3' : 'small'}
      weight="semibold"
      colour={priorPriceMinor ? 'danger' : 'ink'}
      accessibilityLabel={Platform.OS === 'web' ? undefined : spokenPrice(price, money)}
      testID={testID}
    >
      {spokenPrice({ ...price, priorPriceMinor: null }, money)}
      {!!priorPriceMinor && (
        <>
          {' '}
          <Text variant={aside} colour="muted" style={styles.struck}>
            {money(priorPriceMinor)}
          </Text>
          {saved > 0 && <Text variant={aside} colour="danger">{` −${saved}%`}</Text>}
        </>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
