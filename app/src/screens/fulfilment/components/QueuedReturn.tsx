import type { StaffReturn } from '@shop/contract';
import { useState, type ReactElement } from 'react';
import { Row, Stack, StatusPill, Stepper, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { sendReceipt } from '../../../services/queues';
import { useFulfilmentText } from '../../../translations/fulfilment';
import { useOrdersText } from '../../../translations/orders';
import { ArticleRow } from '../../orders/components/ArticleRow';
import { Card } from '../../orders/components/Card';
import { lineNotes } from '../../orders/components/ReturnCard';
import { RETURN_TONES } from '../../orders/order-status';
import { useStaffRegion } from '../../staff/hooks/use-staff-region';
import { QueueAction } from './QueueAction';
import { destinationOf } from './QueuedOrder';
import { TrackingFields, useTrackingForm } from './TrackingFields';

function Receive({ request }: { request: StaffReturn }): ReactElement {
  const t = useFulfilmentText();
  const { id, number, lines } = request;
  const [received, setReceived] = useState(lines.map(line => line.quantity));
  const form = useTrackingForm();
  const destination = destinationOf(request);
  const sendsNewSize =
    !!destination && lines.some((line, index) => line.exchangeVariantId && received[index]);
  const hasTracking = (): boolean => sendsNewSize && !form.isBlank();
  return (
    <QueueAction
      label={t('receive.label')}
      done={closed =>
        t(closed.lines.some(line => line.replaced) ? 'receive.doneSend' : 'receive.done', {
          number,
        })
      }
      question={{ title: t('receive.title', { number }), message: t('receive.message') }}
      check={async () => !hasTracking() || form.check()}
      run={() => sendReceipt(id, { received, tracking: hasTracking() ? form.read() : undefined })}
      testID="queue-button-receive"
    >
      {submit => (
        <Stack>
          {lines.map((line, index) => (
            <ArticleRow key={index} article={line} notes={lineNotes(line)}>
              <Stepper
                label={t('receive.count', { item: `${line.title} ${line.size}` })}
                min={0}
                max={line.quantity}
                value={received[index] ?? 0}
                onChange={count =>
                  setReceived(received.map((was, at) => (at === index ? count : was)))
                }
                testID="queue-received"
              />
            </ArticleRow>
          ))}
          {sendsNewSize && (
            <>
              <Text variant="small" colour="secondary" selectable>
                {t(request.heldUntil ? 'receive.sendTo' : 'receive.sendIfStocked', { destination })}
              </Text>
              <TrackingFields form={form} onSubmit={submit} />
            </>
          )}
        </Stack>
      )}
    </QueueAction>
  );
}

export function QueuedReturn({ request }: { request: StaffReturn }): ReactElement {
  const t = useOrdersText();
  const { dateTime } = useFormat(useStaffRegion().code);
  const { number, status, lines, reason, createdAt, receivedAt } = request;
  const facts = [
    dateTime(createdAt),
    reason,
    lines.some(line => line.exchangeVariantId) && destinationOf(request),
  ];
  return (
    <Card
      title={t(request.withdrawal ? 'returns.withdrawalNumber' : 'returns.number', { number })}
      aside={
        receivedAt && (
          <StatusPill tone={RETURN_TONES[status]} label={t(`returns.status.${status}`)} />
        )
      }
      testID="queue-return"
    >
      <Text variant="small" colour="secondary" selectable>
        {facts.filter(Boolean).join('\n')}
      </Text>
      {lines.map((line, index) => (
        <ArticleRow
          key={index}
          article={line}
          quantity={line.quantity}
          notes={[line.sku, ...lineNotes(line), line.exchangeSku]}
        />
      ))}
      {!receivedAt && (
        <Row>
          <Receive request={request} />
        </Row>
      )}
    </Card>
  );
}
