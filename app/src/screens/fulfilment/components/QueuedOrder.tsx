import { addressLines, type StaffOrder } from '@shop/contract';
import type { ReactElement } from 'react';
import { Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { useOrdersText } from '../../../translations/orders';
import { ArticleRow } from '../../orders/components/ArticleRow';
import { Card } from '../../orders/components/Card';
import { OrderPills } from '../../orders/components/OrderPills';
import { OrderSteps } from './OrderSteps';

export function destinationOf({ store, address }: Pick<StaffOrder, 'store' | 'address'>): string {
  if (store) return `${store.name}, ${store.address}, ${store.city}`;
  return address ? [...addressLines(address), address.country].join(', ') : '';
}

export function QueuedOrder({
  order,
  searched,
}: {
  order: StaffOrder;
  searched: string;
}): ReactElement {
  const t = useOrdersText();
  const { money, dateTime } = useFormat(order.region);
  const { store, tracking } = order;
  const facts = [
    `${dateTime(order.createdAt)} · ${money(order.totalMinor)}`,
    store ? store.name : destinationOf(order),
    order.email,
    tracking && `${tracking.carrier} ${tracking.number}`,
  ];
  return (
    <Card
      title={t('number', { number: order.number })}
      aside={<OrderPills order={order} />}
      testID="queue-order"
    >
      <Text variant="small" colour="secondary" selectable>
        {facts.filter(Boolean).join('\n')}
      </Text>
      {order.lines.map(line => (
        <ArticleRow
          key={line.variantId}
          article={line}
          quantity={line.quantity}
          notes={[line.sku]}
        />
      ))}
      <OrderSteps order={order} searched={searched} />
    </Card>
  );
}
