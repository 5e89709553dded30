import type { ProductCard as Card } from '@shop/contract';
import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { go } from '../../navigation/go';
import { rememberCard } from '../../services/products';
import { colours, radius, space, typeScale } from '../../theme';
import { useCardText } from '../../translations/card';
import { Badge, Picture, Tappable, Text } from '../design-system';
import { HeartButton } from './HeartButton';
import { Price, spokenPrice } from './Price';

const MOST_SWATCHES = 5;
const MOST_LINES = 4;

/** Room for a title of two lines, the kind, the price and the swatches. */
const wordsHeight = (): number =>
  space[8] + space[20] + MOST_LINES * typeScale.small.lineHeight * PixelRatio.getFontScale();

function badgeOf({
  soldOut,
  drop,
  memberExclusive,
  isNew,
}: Card): 'soldOut' | 'soon' | 'members' | 'limited' | 'new' | null {
  if (drop?.state === 'upcoming') return 'soon';
  if (soldOut) return 'soldOut';
  if (memberExclusive || drop?.access === 'members') return 'members';
  if (drop?.state === 'live') return 'limited';
  return isNew ? 'new' : null;
}

function SwatchDots({ colourways }: Pick<Card, 'colourways'>): ReactElement {
  const swatches = colourways.flatMap(({ swatch }) => swatch ?? []);
  return (
    <View style={styles.swatches}>
      {swatches.slice(0, MOST_SWATCHES).map((backgroundColor, index) => (
        <View key={index} style={[styles.swatch, { backgroundColor }]} />
      ))}
      {swatches.length > MOST_SWATCHES && (
        <Text variant="caption" colour="muted">{`+${swatches.length - MOST_SWATCHES}`}</Text>
      )}
    </View>
  );
}

/** Every card of one width has one height, so that a grid never shifts. */
export const ProductCard = memo(function ProductCard({
  card,
  width,
}: {
  card: Card;
  width: number;
}): ReactElement {
  const t = useCardText();
  const { money } = useFormat();
  const { id: productId, colourwayId, colourways, title } = card;
  const badge = badgeOf(card);
  const badgeText = badge && t(`badge.${badge}`);
  const open = (): void => {
    rememberCard(card);
    go('Product', { productId, colourwayId });
  };
  const spoken = [
    title,
    card.kind,
    spokenPrice(card, money),
    badgeText,
    colourways.length > 1 && t('colours', { count: colourways.length }),
  ];
  return (
    <View style={[styles.card, { width }]} testID="product-card">
      <Tappable
        role="link"
        label={spoken.filter(Boolean).join(', ')}
        onPress={open}
        testID="card-link-product"
      >
        <View>
          <Picture
            path={colourways.find(({ id }) => id === colourwayId)?.imagePath}
            alt=""
            width={width}
          />
          {!!badgeText && (
            <Badge label={badgeText} accent={badge === 'members'} style={styles.badge} />
          )}
        </View>
        <View style={[styles.words, { minHeight: wordsHeight() }]}>
          <Text variant="small" weight="medium" numberOfLines={2} testID="card-title">
            {title}
          </Text>
          <Text variant="small" colour="muted" numberOfLines={1}>
            {card.kind || ' '}
          </Text>
          <SwatchDots colourways={colourways} />
          <Price {...card} />
        </View>
      </Tappable>
      <HeartButton card={card} style={styles.heart} />
    </View>
  );
});

const styles = StyleSheet.create({
  // A scrollbar can leave a grid a little less than the width that it counted on.
  card: { flexShrink: 1 },
  badge: { position: 'absolute', bottom: space[8], alignSelf: 'center' },
  heart: { position: 'absolute', top: 0, right: 0 },
  words: { paddingHorizontal: space[4], paddingTop: space[8] },
  swatches: { height: space[20], flexDirection: 'row', alignItems: 'center', gap: space[4] },
  swatch: {
    width: space[12],
    height: space[12],
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
  },
});
