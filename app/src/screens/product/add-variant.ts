import type { ProductCard, Variant } from '@shop/contract';
import { showSnackbar } from '../../components/design-system';
import { go } from '../../navigation/go';
import { addToBag } from '../../services/bag';
import { haptic } from '../../services/device/haptics';
import { useProductText } from '../../translations/product';
import { describeNotice } from '../bag/line-notice';

/** Adds one to the bag and says how that went. Resolves to whether it is in the bag, or will be. */
export async function addVariant(
  card: ProductCard,
  variant: Variant,
  money: (minor: number) => string,
): Promise<boolean> {
  const { t } = useProductText;
  const { id: variantId, colourwayId, colour, size, priceMinor, priorPriceMinor } = variant;
  const result = await addToBag({
    variantId,
    productId: card.id,
    colourwayId,
    title: card.title,
    colour,
    size,
    imagePath: card.colourways.find(({ id }) => id === colourwayId)?.imagePath ?? null,
    unitPriceMinor: priceMinor,
    priorPriceMinor,
    maxQuantity: Math.min(variant.available, variant.maxPerOrder),
  });
  const taken = result.outcome === 'added' || result.outcome === 'queued';
  haptic(taken ? 'success' : 'warning');
  if (result.outcome === 'refused') return false;
  const message =
    result.outcome === 'capped'
      ? result.line.notices.map(notice => describeNotice(notice, money)).join(' · ')
      : t(result.outcome);
  showSnackbar(message, {
    label: t('viewBag'),
    onPress: () => go('Bag'),
    testID: 'product-button-view-bag',
  });
  return taken;
}
