import type { Order } from '@shop/contract';
import { useEffect, type ReactElement } from 'react';
import { Button, OfflineBanner, QueryView } from '../../components/design-system';
import { BackButton, Screen } from '../../components/layout';
import { goInstead, useParams } from '../../navigation/go';
import { refreshCheckout } from '../../services/checkout';
import { haptic } from '../../services/device/haptics';
import { findUnseenOrder, releaseOrderKey } from '../../services/order-key';
import { useOrder } from '../../services/orders';
import { refreshMember } from '../../services/session';
import { useCheckoutText } from '../../translations/checkout';
import { clearDraft } from './checkout-draft';
import { OrderAccepted } from './components/OrderAccepted';
import { OrderFailed, OrderPending } from './components/OrderUnpaid';

const isAccepted = ({ status }: Order): boolean => status !== 'pending' && status !== 'failed';

/** The shopper has now seen how the order ended, so the next one starts afresh. */
async function noteOutcome(orderId: string, accepted: boolean, region: string): Promise<void> {
  void refreshCheckout();
  // An old confirmation, opened from history, must not let go of a newer order's key.
  if ((await findUnseenOrder())?.id !== orderId) return;
  await releaseOrderKey();
  haptic(accepted ? 'success' : 'warning');
  if (accepted) await clearDraft(region);
  await refreshMember();
}

export function ConfirmationScreen(): ReactElement {
  const t = useCheckoutText();
  const { orderId } = useParams<'Confirmation'>();
  const query = useOrder(orderId);
  const order = query.data;
  const accepted = !!order && isAccepted(order);
  const endedIn = order && order.status !== 'pending' ? order.region : undefined;
  useEffect(() => {
    // Offline, the key stays, and the order is shown again at the next start.
    if (endedIn) noteOutcome(orderId, accepted, endedIn).catch(() => undefined);
  }, [orderId, accepted, endedIn]);

  const leave = (): void => goInstead(accepted ? 'Shop' : 'Bag');
  const footer = accepted && (
    <>
      <Button label={t('done.keepShopping')} onPress={leave} testID="confirmation-button-shop" />
      <Button
        variant="text"
        compact
        label={t('done.viewOrder')}
        onPress={() => goInstead('Order', { orderId, key: order.key })}
        testID="confirmation-button-order"
      />
    </>
  );
  return (
    <Screen
      title={t(accepted ? 'done.title' : 'payment.title')}
      width="form"
      left={<BackButton close onPress={leave} />}
      footer={footer}
    >
      <OfflineBanner />
      <QueryView query={query}>
        {shown => {
          if (isAccepted(shown)) return <OrderAccepted order={shown} />;
          return shown.status === 'pending' ? (
            <OrderPending order={shown} />
          ) : (
            <OrderFailed order={shown} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
