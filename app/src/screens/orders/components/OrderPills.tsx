import { isToPay, type StaffOrder } from '@shop/contract';
import type { ReactElement } from 'react';
import { Row, StatusPill } from '../../../components/design-system';
import { useOrdersText } from '../../../translations/orders';
import { ORDER_TONES } from '../order-status';

export function OrderPills({ order }: { order: StaffOrder }): ReactElement {
  const t = useOrdersText();
  const { status, refundedMinor, totalMinor } = order;
  return (
    <Row gap={4} wrap testID="order-status">
      <StatusPill tone={ORDER_TONES[status]} label={t(`status.${status}`)} />
      {isToPay(order) && <StatusPill tone="warning" label={t('toPay')} />}
      {refundedMinor > 0 && (
        <StatusPill
          tone="neutral"
          label={t(refundedMinor < totalMinor ? 'partlyRefunded' : 'refunded')}
        />
      )}
    </Row>
  );
}
