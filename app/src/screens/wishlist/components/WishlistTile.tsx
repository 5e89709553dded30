import { LOW_STOCK, type Variant, type WishlistItem } from '@shop/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Sheet, showProblem, Stack, Text } from '../../../components/design-system';
import { ProductCard } from '../../../components/features/ProductCard';
import { SizeGrid } from '../../../components/features/SizeGrid';
import { useSession } from '../../../context/session';
import { usePurchaseBar } from '../../../hooks/use-purchase-bar';
import { useFormat } from '../../../i18n/use-format';
import { saveHeart } from '../../../services/wishlist';
import { space } from '../../../theme';
import { useProductText } from '../../../translations/product';
import { useWishlistText } from '../../../translations/wishlist';
import { addVariant } from '../../product/add-variant';

export function WishlistTile({ item, width }: { item: WishlistItem; width: number }): ReactElement {
  const t = useWishlistText();
  const words = useProductText();
  const { money, day } = useFormat();
  const { requireMember } = useSession();
  const [askingSize, setAskingSize] = useState(false);
  const { product, variants } = item;
  const { bar, opensAt } = usePurchaseBar(product);
  const kept =
    variants.length === 1 ? variants[0] : variants.find(({ id }) => id === item.variantId);
  const inStock = variants.filter(({ available }) => available > 0);

  async function move(variant: Variant): Promise<void> {
    setAskingSize(false);
    if (await addVariant(product, variant, money))
      await saveHeart(product.id, null).catch(showProblem);
  }

  function stock(): string {
    if (!kept)
      return inStock.length > 0 ? t('sizesInStock', { count: inStock.length }) : words('soldOut');
    const left =
      kept.available <= LOW_STOCK ? words('left', { count: kept.available }) : t('inStock');
    return `${kept.size} · ${kept.available > 0 ? left : words('soldOut')}`;
  }

  function action(): { label: string; onPress?: () => void } {
    if (bar === 'membersOnly')
      return {
        label: words('membersOnly'),
        onPress: () => requireMember(() => setAskingSize(true)),
      };
    if (bar && opensAt) return { label: t('from', { day: day(opensAt) }) };
    if (inStock.length === 0) return { label: words('soldOut') };
    return {
      label: t('move'),
      onPress: () => (kept?.available ? void move(kept) : setAskingSize(true)),
    };
  }

  const { label, onPress } = action();
  return (
    <Stack gap={4} style={[styles.tile, { width }]} testID="wishlist-item">
      <ProductCard card={product} width={width} />
      <Text variant="small" colour="muted" numberOfLines={1} style={styles.inset}>
        {stock()}
      </Text>
      <Button
        variant="outlined"
        compact
        label={label}
        onPress={onPress}
        disabled={!onPress}
        style={styles.inset}
        testID="wishlist-button-move"
      />
      <Sheet visible={askingSize} title={words('chooseSize')} onClose={() => setAskingSize(false)}>
        <SizeGrid variants={variants} onChoose={variant => void move(variant)} />
      </Sheet>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: space[24] },
  inset: { marginHorizontal: space[4] },
});
