import type { Order } from '@shop/contract';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Button, Notice, showProblem } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { goBack, goInstead, stackRoutes } from '../../../navigation/go';
import { gatewayAddress } from '../../../services/checkout';
import { openOutsidePage } from '../../../services/device/outside-page';
import { cancelPayment } from '../../../services/orders';
import { useCheckoutText } from '../../../translations/checkout';

export function OrderPending({ order }: { order: Order }): ReactElement {
  const t = useCheckoutText();
  const { time } = useFormat(order.region);
  const cancel = useMutation({ mutationFn: cancelPayment, onError: showProblem });
  const { paymentUrl, expiresAt, createdAt } = order;
  const waitsFor = paymentUrl ? 'shopper' : 'bank';
  return (
    <Notice
      icon={Hourglass}
      title={t(`pending.${waitsFor}.title`)}
      message={t(`pending.${waitsFor}.message`, { until: time(expiresAt ?? createdAt) })}
      action={
        paymentUrl
          ? {
              label: t('pending.resume'),
              onPress: () => void openOutsidePage(gatewayAddress(paymentUrl)),
              testID: 'confirmation-button-resume',
            }
          : undefined
      }
      testID="confirmation-pending"
    >
      <Button
        variant="text"
        label={t('pending.cancel')}
        busy={cancel.isPending}
        onPress={() => cancel.mutate(order)}
        testID="confirmation-button-cancel"
      />
    </Notice>
  );
}

function backToCheckout(): void {
  if (stackRoutes().at(-2)?.name === 'Checkout') goBack();
  else goInstead('Checkout');
}

export function OrderFailed({ order }: { order: Order }): ReactElement {
  const t = useCheckoutText();
  const { money } = useFormat(order.region);
  const reason = order.failureReason ?? 'cancelled';
  return (
    <Notice
      icon={CircleAlert}
      title={t(`failed.${reason}.title`)}
      message={t(`failed.${reason}.message`, { total: money(order.totalMinor) })}
      action={{
        label: t('failed.retry'),
        onPress: backToCheckout,
        testID: 'confirmation-button-retry',
      }}
      testID="confirmation-failed"
    />
  );
}
