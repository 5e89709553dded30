import type { Order, ReturnLine, ReturnRequest } from '@shop/contract';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Button, showProblem, StatusPill, Text } from '../../../components/design-system';
import { useShop } from '../../../context/region';
import { useFormat } from '../../../i18n/use-format';
import { useOnline } from '../../../services/online';
import { openLabel } from '../../../services/returns';
import { useOrdersText } from '../../../translations/orders';
import { RETURN_TONES } from '../order-status';
import { ArticleRow } from './ArticleRow';
import { Card } from './Card';
import { RefundRows } from './RefundRows';
import { TrackingRow } from './TrackingRow';

export function lineNotes({
  exchangeSize: size,
  received,
  replaced,
  quantity,
}: ReturnLine): (string | false)[] {
  const { t } = useOrdersText;
  const isRefundedInstead = !!received && !replaced;
  return [
    size !== null &&
      t(isRefundedInstead ? 'returns.refundedInstead' : 'returns.exchangeFor', { size }),
    received !== null && received < quantity && t('returns.arrived', { received, quantity }),
  ];
}

export function ReturnCard({
  order,
  request,
}: {
  order: Order;
  request: ReturnRequest;
}): ReactElement {
  const t = useOrdersText();
  const { day } = useFormat(order.region);
  const seller = useShop().regions.find(({ code }) => code === order.region)?.seller;
  const online = useOnline();
  const { number, status, lines, refund, receivedAt, heldUntil, tracking } = request;
  const hints = [
    !receivedAt && t('returns.sendTo', { ...seller }),
    heldUntil && t('returns.heldUntil', { day: day(heldUntil) }),
    order.store && lines.some(line => line.replaced) && t('returns.atStore', order.store),
    status === 'rejected' && t('returns.askUs', { ...seller }),
  ].filter(Boolean);
  return (
    <Card
      title={t(request.withdrawal ? 'returns.withdrawalNumber' : 'returns.number', { number })}
      aside={<StatusPill tone={RETURN_TONES[status]} label={t(`returns.status.${status}`)} />}
      testID="order-return"
    >
      {lines.map((line, index) => (
        <ArticleRow key={index} article={line} quantity={line.quantity} notes={lineNotes(line)} />
      ))}
      {Object.values(refund).some(Boolean) && <RefundRows refund={refund} region={order.region} />}
      {tracking && <TrackingRow tracking={tracking} />}
      {hints.length > 0 && (
        <Text variant="small" colour="secondary" selectable>
          {hints.join(' ')}
        </Text>
      )}
      {!receivedAt && (
        <Button
          compact
          icon={Download}
          label={t('returns.label')}
          disabled={!online}
          onPress={() => void openLabel(order, request).catch(showProblem)}
          testID="order-button-label"
        />
      )}
    </Card>
  );
}
