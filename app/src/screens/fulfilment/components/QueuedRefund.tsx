import type { OwedRefund } from '@shop/contract';
import type { ReactElement } from 'react';
import { Row, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { sendRefundPaid } from '../../../services/queues';
import { useFulfilmentText } from '../../../translations/fulfilment';
import { useOrdersText } from '../../../translations/orders';
import { paymentName } from '../../checkout/payment-name';
import { Card } from '../../orders/components/Card';
import { useStaffRegion } from '../../staff/hooks/use-staff-region';
import { QueueAction } from './QueueAction';

export function QueuedRefund({ refund }: { refund: OwedRefund }): ReactElement {
  const t = useFulfilmentText();
  const orders = useOrdersText();
  const { money, dateTime } = useFormat(useStaffRegion().code);
  const { id, orderNumber: number, email, paymentMethod, createdAt } = refund;
  const amount = money(refund.amountMinor);
  return (
    <Card
      title={orders('number', { number })}
      aside={<Text variant="title">{amount}</Text>}
      testID="queue-refund"
    >
      <Text variant="small" colour="secondary" selectable>
        {[`${dateTime(createdAt)} · ${paymentName(paymentMethod)}`, email]
          .filter(Boolean)
          .join('\n')}
      </Text>
      <Row>
        <QueueAction
          label={t('payOut.label')}
          done={t('payOut.done', { number })}
          question={{ title: t('payOut.title', { amount }), message: t('payOut.message') }}
          run={() => sendRefundPaid(id)}
          testID="queue-button-refunded"
        />
      </Row>
    </Card>
  );
}
