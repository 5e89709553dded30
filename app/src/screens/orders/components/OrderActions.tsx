import { shopperCanCancel, type Order, type OrderReturns } from '@shop/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog, showProblem, Stack, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { go } from '../../../navigation/go';
import { useOnline } from '../../../services/online';
import { cancelOrder } from '../../../services/orders';
import { refreshMember } from '../../../services/session';
import { useOrdersText } from '../../../translations/orders';
import { paidSoFar } from '../order-status';

function CancelButton({ order, way }: { order: Order; way: 'cancel' | 'withdraw' }): ReactElement {
  const t = useOrdersText();
  const { money } = useFormat(order.region);
  const [asking, setAsking] = useState(false);
  const cancelling = useMutation({
    mutationFn: () => cancelOrder(order, way),
    onSuccess: () => void refreshMember(),
    onError: showProblem,
    onSettled: () => setAsking(false),
  });
  const paid = paidSoFar(order);
  return (
    <>
      <Button
        variant="outlined"
        label={t(`${way}.button`)}
        disabled={!useOnline()}
        onPress={() => setAsking(true)}
        testID={`order-button-${way}`}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t(`${way}.question`, { number: order.number })}
        message={paid > 0 ? t('cancel.refund', { amount: money(paid) }) : t('cancel.nothing')}
        confirmLabel={t(`${way}.confirm`)}
        cancelLabel={t('cancel.keep')}
        busy={cancelling.isPending}
        onConfirm={() => cancelling.mutate()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function OrderActions({
  order,
  returns,
}: {
  order: Order;
  returns: OrderReturns;
}): ReactElement | null {
  const t = useOrdersText();
  const { date } = useFormat(order.region);
  const { canReturn, lastReturnDay, withdrawBy } = returns;
  const params = { orderId: order.id, key: order.key };
  if (!lastReturnDay && !withdrawBy && !shopperCanCancel(order)) return null;
  return (
    <Stack gap={8}>
      {shopperCanCancel(order) && <CancelButton order={order} way="cancel" />}
      {canReturn && (
        <Button
          variant="outlined"
          label={t('form.title')}
          onPress={() => go('Return', params)}
          testID="order-button-return"
        />
      )}
      {withdrawBy === 'cancel' && <CancelButton order={order} way="withdraw" />}
      {withdrawBy === 'return' && (
        <Button
          variant="outlined"
          label={t('withdraw.button')}
          onPress={() => go('Return', { ...params, as: 'withdrawal' })}
          testID="order-button-withdraw"
        />
      )}
      {!!lastReturnDay && (
        <Text variant="small" colour="muted" align="center" testID="order-return-window">
          {t(canReturn ? 'returns.openUntil' : 'returns.lastDay', { day: date(lastReturnDay) })}
        </Text>
      )}
    </Stack>
  );
}
