import { byDistance, distanceKm, type PickupStore } from '@shop/contract';
import type { ReactElement } from 'react';
import { RadioList, type Choice } from '../../../components/design-system';
import { PlaceMap } from '../../../components/features/PlaceMap';
import { useRegion } from '../../../context/region';
import { usePosition } from '../../../hooks/use-position';
import { useFormat } from '../../../i18n/use-format';
import { useCheckoutText } from '../../../translations/checkout';
import type { Checkout } from '../hooks/use-checkout';
import { describeShortLine } from '../order-problem';
import { Section } from './Section';

const KM_A_MILE = 1.609344;
const COUNTRIES_IN_MILES = ['GB', 'US'];

export function StoreChoice({ form, choices, options }: Checkout): ReactElement {
  const t = useCheckoutText();
  const { number } = useFormat();
  const position = usePosition();
  const inMiles = useRegion().countries.some(country => COUNTRIES_IN_MILES.includes(country));

  function distanceTo(store: PickupStore): string | undefined {
    if (!position) return undefined;
    const distance = distanceKm(position, store) / (inMiles ? KM_A_MILE : 1);
    return t(inMiles ? 'pickup.miles' : 'pickup.km', {
      distance: number(Number(distance.toFixed(distance < 10 ? 1 : 0))),
    });
  }

  function stockAt({ stock, shortLines }: PickupStore): string {
    if (shortLines.length > 0) return shortLines.map(describeShortLine).join('\n');
    return stock.length === 1
      ? t('pickup.units', { count: stock[0]?.available })
      : t('pickup.everything');
  }

  const stores: Choice<string>[] = byDistance(options.stores, position).map(store => ({
    value: store.id,
    label: store.name,
    detail: [`${store.address}, ${store.city}`, store.hours, stockAt(store)].join('\n'),
    trailing: distanceTo(store),
    disabled: store.shortLines.length > 0,
    testID: `checkout-store-${store.id}`,
  }));
  const choose = (id: string): void => {
    form.setValue('storeId', id);
    form.clearErrors('storeId');
  };
  return (
    <Section title={t('pickup.store')}>
      <PlaceMap
        label={t('pickup.map')}
        pins={options.stores}
        selectedId={choices.storeId}
        position={position}
      />
      <RadioList
        label={t('pickup.store')}
        options={stores}
        value={choices.storeId}
        onChange={choose}
      />
    </Section>
  );
}
