import { freeDeliveryGap, type Product, type Store } from '@shop/contract';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StoreIcon from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { MenuRow, Sheet, Stack, StatusPill, Text } from '../../../components/design-system';
import { useRegion } from '../../../context/region';
import { useSession } from '../../../context/session';
import { useFormat } from '../../../i18n/use-format';
import { useProductText } from '../../../translations/product';
import type { Selection } from '../hooks/use-selection';

/** Delivery, stock in each store and returns: for the chosen size, or else for any. */
export function Availability({
  product,
  selection: { variant, variants },
}: {
  product: Product;
  selection: Selection;
}): ReactElement {
  const t = useProductText();
  const { money, day } = useFormat();
  const region = useRegion();
  const isMember = useSession().member !== null;
  const [storesOpen, setStoresOpen] = useState(false);
  const meant = variant ? [variant] : variants;
  const inStock = meant.some(({ available }) => available > 0);
  const delivers = meant.some(({ warehouseStock }) => warehouseStock > 0);
  const sizesAt = (store: Store) => meant.filter(({ storeStock }) => storeStock[store.id]);
  const stocked = product.stores.filter(store => sizesAt(store).length > 0).length;
  const fee =
    freeDeliveryGap(region, (variant ?? product).priceMinor, isMember) > 0
      ? t('delivery.fee', {
          fee: money(region.deliveryFeeMinor),
          from: money(region.freeDeliveryFromMinor),
        })
      : t('delivery.free');
  const returnFee = !isMember && region.guestReturnFeeMinor > 0;
  return (
    <Stack gap={0}>
      {delivers && (
        <MenuRow
          icon={Truck}
          label={t('delivery.arrives', { day: day(product.deliveryDate) })}
          detail={fee}
          testID="product-delivery"
        />
      )}
      {!delivers && inStock && (
        <MenuRow
          icon={Truck}
          label={t('delivery.pickupOnly')}
          detail={t('delivery.notDelivered')}
          testID="product-delivery"
        />
      )}
      {product.stores.length > 0 && (
        <MenuRow
          icon={StoreIcon}
          label={t('stores.title')}
          detail={stocked > 0 ? t('stores.stocked', { count: stocked }) : t('stores.nowhere')}
          onPress={() => setStoresOpen(true)}
          testID="product-button-stores"
        />
      )}
      <MenuRow
        icon={RotateCcw}
        label={t('returns.title')}
        detail={
          returnFee
            ? t('returns.fee', { fee: money(region.guestReturnFeeMinor) })
            : t('returns.free')
        }
      />
      <Sheet
        visible={storesOpen}
        title={variant ? t('stores.forSize', { size: variant.size }) : t('stores.title')}
        onClose={() => setStoresOpen(false)}
      >
        {product.stores.map(store => {
          const sizes = sizesAt(store)
            .map(({ size }) => size)
            .join(', ');
          const stock = variant
            ? t('stores.units', { count: variant.storeStock[store.id] })
            : t('stores.sizes', { sizes });
          return (
            <Stack key={store.id} gap={4} testID="product-store">
              <Text weight="medium">{store.name}</Text>
              <Text
                variant="small"
                colour="muted"
              >{`${store.address}, ${store.city}\n${store.hours}`}</Text>
              <StatusPill
                tone={sizes ? 'good' : 'neutral'}
                label={sizes ? stock : t('stores.none')}
              />
            </Stack>
          );
        })}
      </Sheet>
    </Stack>
  );
}
