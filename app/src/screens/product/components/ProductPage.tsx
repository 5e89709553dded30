import type { Product, ProductCard } from '@shop/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  OfflineBanner,
  QueryView,
  Row,
  SkeletonRows,
  Stack,
  StatusPill,
  Text,
} from '../../../components/design-system';
import { Price } from '../../../components/features/Price';
import { ShareButton } from '../../../components/features/ShareButton';
import { Screen } from '../../../components/layout';
import { useLayout } from '../../../hooks/use-layout';
import { pathTo } from '../../../navigation/links';
import { gutter, sizes, space } from '../../../theme';
import { useProductText } from '../../../translations/product';
import { useSelection } from '../hooks/use-selection';
import { Availability } from './Availability';
import { BagButton } from './BagButton';
import { BuyBar } from './BuyBar';
import { Gallery } from './Gallery';
import { ProductFacts } from './ProductFacts';
import { RelatedProducts } from './RelatedProducts';
import { SizeSection } from './SizeSection';
import { Swatches } from './Swatches';

const DETAILS_WIDTH = 440;
/** On a phone the name, price and colours show beneath the picture without scrolling. */
const PHONE_GALLERY_SHARE = 0.52;

function Heading({
  card,
  price,
}: {
  card: ProductCard;
  price: Pick<ProductCard, 'priceMinor' | 'priorPriceMinor' | 'priceVaries'>;
}): ReactElement {
  const t = useProductText();
  const membersOnly = card.memberExclusive || card.drop?.access === 'members';
  const limit = card.drop && card.drop.state !== 'ended' && card.drop.limitPerCustomer;
  return (
    <Stack gap={4}>
      {(membersOnly || !!limit) && (
        <Row wrap>
          {membersOnly && (
            <StatusPill tone="good" label={t('memberExclusive')} testID="product-badge-members" />
          )}
          {!!limit && <StatusPill tone="neutral" label={t('drop.limit', { count: limit })} />}
        </Row>
      )}
      <Text variant="h2" heading={1} testID="product-title">
        {card.title}
      </Text>
      <Text variant="small" colour="muted">
        {[t(`gender.${card.gender}`), card.kind].filter(Boolean).join(' · ')}
      </Text>
      <Price {...price} large testID="product-price" />
    </Stack>
  );
}

/** Draws from the card at once; sizes, stock and facts fill in when the product has loaded. */
export function ProductPage({
  card,
  query,
}: {
  card: ProductCard;
  query: UseQueryResult<Product>;
}): ReactElement {
  const { isWide, contentWidth, height } = useLayout();
  // The first frame after a tap holds only the picture, name and price.
  const painted = useDeferredValue(true, false);
  const product = useDeferredValue(painted ? query.data : undefined);
  const selection = useSelection(card, product);
  const { colourwayId, variant } = selection;
  const colourway = card.colourways.find(({ id }) => id === colourwayId);
  const cardPictures = colourway?.imagePath ? [colourway.imagePath] : [];
  const paths =
    product?.colourways.find(({ id }) => id === colourwayId)?.imagePaths ?? cardPictures;
  const width = contentWidth - 2 * gutter.grid - (isWide ? DETAILS_WIDTH + space[48] : 0);
  const tallest = isWide ? height - sizes.topBar - space[32] : height * PHONE_GALLERY_SHARE;
  const buyBar = <BuyBar card={card} selection={selection} />;
  const loaded = { ...query, data: product };
  const actions = (
    <>
      <ShareButton
        title={card.title}
        path={pathTo('Product', { productId: card.id, colourwayId })}
      />
      <BagButton />
    </>
  );
  return (
    <Screen
      title={card.title}
      hideTitle
      width="wide"
      right={painted && actions}
      footer={!isWide && buyBar}
      contentStyle={styles.content}
      testID="product-screen"
    >
      <View style={isWide ? styles.beside : styles.above}>
        <Gallery
          key={colourwayId}
          paths={paths}
          alt={colourway?.alt || card.title}
          width={width}
          height={Math.round(Math.min((width * 4) / 3, tallest))}
        />
        <Stack gap={16} style={isWide ? styles.wideDetails : styles.details}>
          <Heading card={card} price={variant ? { ...variant, priceVaries: false } : card} />
          <OfflineBanner updatedAt={query.dataUpdatedAt} />
          {painted && <Swatches card={card} product={product} selection={selection} />}
          <QueryView
            query={loaded}
            skeleton={painted && <SkeletonRows count={4} height={sizes.button} />}
          >
            {shown => (
              <>
                <SizeSection product={shown} selection={selection} />
                {isWide && buyBar}
                <Availability product={shown} selection={selection} />
                <ProductFacts product={shown} />
              </>
            )}
          </QueryView>
        </Stack>
      </View>
      {product && <RelatedProducts productId={card.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, gap: space[32] },
  above: { gap: space[16] },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space[48] },
  details: { paddingHorizontal: space[4] },
  wideDetails: { flex: 1 },
});
