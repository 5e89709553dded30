import { CLOSED_STATUSES, isToPay, PICKUP_DAYS, type Order } from '@shop/contract';
import { addHours } from 'date-fns/addHours';
import type { ReactElement } from 'react';
import { Banner, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { go } from '../../../navigation/go';
import { useCheckoutText } from '../../../translations/checkout';
import { useOrdersText } from '../../../translations/orders';
import { Card } from './Card';

/** What the shopper needs to know or do about the order now. */
export function OrderNews({ order }: { order: Order }): ReactElement {
  const t = useOrdersText();
  const checkout = useCheckoutText();
  const { money, dateTime } = useFormat(order.region);
  const { status, failureReason, cancelReason, collectionCode, preparedAt } = order;
  const total = money(order.totalMinor);
  if (status === 'pending') {
    const action = {
      label: t('pending.action'),
      onPress: () => go('Confirmation', { orderId: order.id }),
    };
    return <Banner tone="warning" message={t('pending.message')} action={action} />;
  }
  if (failureReason) {
    return (
      <Banner
        title={checkout(`failed.${failureReason}.title`)}
        message={checkout(`failed.${failureReason}.message`, { total })}
      />
    );
  }
  if (cancelReason) {
    const state = order.totalMinor > 0 ? order.paymentState : 'void';
    return (
      <Banner
        title={t(`cancelled.${cancelReason}`)}
        message={t(`cancelled.money.${state === 'due' ? 'void' : state}`, { amount: total })}
        testID="order-cancelled"
      />
    );
  }
  return (
    <>
      {isToPay(order) && (
        <Banner tone="warning" message={`${checkout(`dueOn.${order.fulfilment}`)}: ${total}`} />
      )}
      {!!collectionCode && !CLOSED_STATUSES.includes(status) && (
        <Card title={checkout('done.collectionCode')}>
          <Text variant="h1" heading={2} selectable testID="order-collection-code">
            {collectionCode}
          </Text>
          <Text variant="small" colour="secondary">
            {preparedAt
              ? t('collectBy', { when: dateTime(addHours(preparedAt, PICKUP_DAYS * 24)) })
              : checkout('done.waitForReady')}
          </Text>
        </Card>
      )}
    </>
  );
}
