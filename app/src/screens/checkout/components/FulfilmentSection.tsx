import { addressLines, freeDeliveryGap } from '@shop/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Checkbox, RadioList } from '../../../components/design-system';
import { AddressFields } from '../../../components/features/AddressFields';
import { useRegion } from '../../../context/region';
import { useSession } from '../../../context/session';
import { useFormat } from '../../../i18n/use-format';
import { useBagText } from '../../../translations/bag';
import { useCheckoutText } from '../../../translations/checkout';
import { NEW_ADDRESS } from '../checkout-values';
import type { Checkout } from '../hooks/use-checkout';
import { describeShortLine } from '../order-problem';
import { Section } from './Section';
import { StoreChoice } from './StoreChoice';

function AddressChoice({ form, choices, addresses }: Checkout): ReactElement {
  const t = useCheckoutText();
  const { countries } = useRegion();
  const { member } = useSession();
  const { field: keep } = useController({ control: form.control, name: 'saveAddress' });
  const saved = addresses.map(address => ({
    value: address.id,
    label: address.name,
    detail: addressLines(address).slice(1).join(', '),
  }));
  return (
    <Section title={t('delivery.address')}>
      {saved.length > 0 && (
        <RadioList
          label={t('delivery.address')}
          options={[
            ...saved,
            { value: NEW_ADDRESS, label: t('delivery.newAddress'), testID: 'checkout-address-new' },
          ]}
          value={choices.addressId}
          onChange={id => form.setValue('addressId', id)}
        />
      )}
      {choices.addressId === NEW_ADDRESS && (
        <AddressFields control={form.control} countries={countries} />
      )}
      {choices.addressId === NEW_ADDRESS && member && (
        <Checkbox
          label={t('delivery.save')}
          value={keep.value}
          onChange={keep.onChange}
          testID="checkout-check-save-address"
        />
      )}
    </Section>
  );
}

export function FulfilmentSection(checkout: Checkout): ReactElement {
  const t = useCheckoutText();
  const free = useBagText()('free');
  const { money, day } = useFormat();
  const region = useRegion();
  const { member } = useSession();
  const { form, choices, options, bag } = checkout;
  const [undeliverable] = options.delivery.shortLines;
  const paysFee = freeDeliveryGap(region, bag.totals.subtotalMinor, !!member) > 0;
  const stocked = options.stores.filter(store => store.shortLines.length === 0).length;
  const delivery = {
    value: 'delivery' as const,
    label: t('delivery.label'),
    detail: undeliverable
      ? describeShortLine(undeliverable)
      : t('delivery.arrives', { day: day(options.delivery.date) }),
    trailing: paysFee ? money(region.deliveryFeeMinor) : free,
    disabled: !!undeliverable,
    testID: 'checkout-fulfilment-delivery',
  };
  const pickup = {
    value: 'pickup' as const,
    label: t('pickup.label'),
    detail: stocked > 0 ? t('pickup.stocked', { count: stocked }) : t('pickup.nowhere'),
    trailing: free,
    testID: 'checkout-fulfilment-pickup',
  };
  return (
    <>
      <Section title={t('fulfilment')}>
        <RadioList
          label={t('fulfilment')}
          options={options.stores.length > 0 ? [delivery, pickup] : [delivery]}
          value={choices.fulfilment}
          onChange={value => form.setValue('fulfilment', value)}
        />
      </Section>
      {choices.fulfilment === 'delivery' ? (
        <AddressChoice {...checkout} />
      ) : (
        <StoreChoice {...checkout} />
      )}
    </>
  );
}
