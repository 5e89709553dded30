import { addressLines, type Order } from '@shop/contract';
import type { ReactElement } from 'react';
import { Stack, Text } from '../../../components/design-system';
import { AmountRow, AmountRows } from '../../../components/features/AmountRows';
import { OrderLines } from '../../../components/features/OrderLines';
import { useFormat } from '../../../i18n/use-format';
import { useOrdersText } from '../../../translations/orders';
import { cardName, paymentName } from '../../checkout/payment-name';

function Fact({ title, lines }: { title: string; lines: string[] }): ReactElement {
  return (
    <Stack gap={4}>
      <Text variant="title" heading={2}>
        {title}
      </Text>
      <Text variant="small" colour="secondary" selectable>
        {lines.join('\n')}
      </Text>
    </Stack>
  );
}

export function OrderFacts({ order }: { order: Order }): ReactElement {
  const t = useOrdersText();
  const { region, store, address, card, refundedMinor } = order;
  const { money } = useFormat(region);
  return (
    <>
      <Text variant="title" heading={2}>
        {t('contents')}
      </Text>
      <OrderLines lines={order.lines} region={region} />
      <AmountRows amounts={order} promoCode={order.promoCode} pickup={!!store} region={region} />
      {refundedMinor > 0 && (
        <AmountRow label={t('refunded')} value={money(refundedMinor)} testID="order-refunded" />
      )}
      {store && (
        <Fact
          title={t('store')}
          lines={[store.name, `${store.address}, ${store.city}`, store.hours]}
        />
      )}
      {address && <Fact title={t('address')} lines={addressLines(address)} />}
      <Fact
        title={t('payment')}
        lines={[card ? cardName(card) : paymentName(order.paymentMethod)]}
      />
    </>
  );
}
