import { canMove, isToPay, type StaffOrder } from '@shop/contract';
import { useState, type ReactElement } from 'react';
import { Field, Row } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { sendMove, sendPaymentTaken } from '../../../services/queues';
import { useFulfilmentText } from '../../../translations/fulfilment';
import { paidSoFar } from '../../orders/order-status';
import { QueueAction } from './QueueAction';
import { TrackingFields, useTrackingForm } from './TrackingFields';

const PLAIN_MOVES = ['packed', 'readyForPickup', 'delivered'] as const;

type Step = (typeof PLAIN_MOVES)[number] | 'shipped' | 'collected' | 'payment' | 'cancelled';

function wordsFor(
  step: Step,
  { number }: StaffOrder,
): { label: string; done: string; testID: string } {
  const { t } = useFulfilmentText;
  return {
    label: t(`steps.${step}.label`),
    done: t(`steps.${step}.done`, { number }),
    testID: `queue-button-${step}`,
  };
}

function Ship({ order }: { order: StaffOrder }): ReactElement {
  const t = useFulfilmentText();
  const form = useTrackingForm();
  return (
    <QueueAction
      {...wordsFor('shipped', order)}
      question={{
        title: t('steps.shipped.title', { number: order.number }),
        message: t('steps.shipped.message'),
      }}
      check={form.check}
      run={() => sendMove(order.id, { to: 'shipped', tracking: form.read() })}
    >
      {submit => <TrackingFields form={form} onSubmit={submit} />}
    </QueueAction>
  );
}

function Collect({ order, searched }: { order: StaffOrder; searched: string }): ReactElement {
  const t = useFulfilmentText();
  // What found this order, if not its number, was its code.
  const [collectionCode, setCode] = useState(searched.includes(order.number) ? '' : searched);
  return (
    <QueueAction
      {...wordsFor('collected', order)}
      question={{
        title: t('steps.collected.title', { number: order.number }),
        message: t('steps.collected.message'),
      }}
      run={() => sendMove(order.id, { to: 'collected', collectionCode })}
    >
      {submit => (
        <Field
          label={t('steps.collected.code')}
          value={collectionCode}
          onChangeText={setCode}
          onSubmitEditing={submit}
          inputMode="numeric"
          maxLength={20}
          testID="queue-field-code"
        />
      )}
    </QueueAction>
  );
}

/** The buttons for whatever this order can do next. */
export function OrderSteps({
  order,
  searched,
}: {
  order: StaffOrder;
  searched: string;
}): ReactElement {
  const t = useFulfilmentText();
  const { money } = useFormat(order.region);
  const { id, number, status } = order;
  const isAtHandover = status === 'shipped' || status === 'readyForPickup';
  const paid = paidSoFar(order);
  return (
    <Row wrap>
      {PLAIN_MOVES.filter(to => canMove(order, to)).map(to => (
        <QueueAction key={to} {...wordsFor(to, order)} run={() => sendMove(id, { to })} />
      ))}
      {canMove(order, 'shipped') && <Ship order={order} />}
      {canMove(order, 'collected') && <Collect order={order} searched={searched} />}
      {isToPay(order) && isAtHandover && (
        <QueueAction
          {...wordsFor('payment', order)}
          question={{
            title: t('steps.payment.title', { amount: money(order.totalMinor) }),
            message: t('steps.payment.message', { number }),
          }}
          run={() => sendPaymentTaken(id)}
        />
      )}
      {canMove(order, 'cancelled') && (
        <QueueAction
          {...wordsFor('cancelled', order)}
          variant="text"
          question={{
            title: t('steps.cancelled.title', { number }),
            message:
              paid > 0
                ? t('steps.cancelled.refund', { amount: money(paid) })
                : t('steps.cancelled.unpaid'),
            danger: true,
          }}
          run={() => sendMove(id, { to: 'cancelled' })}
        />
      )}
    </Row>
  );
}
