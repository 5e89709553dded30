import { useEffect } from 'react';
import { go, stackRoutes } from '../../navigation/go';
import { findUnseenOrder } from '../../services/order-key';

/** After the app was closed in the middle of paying, it reopens on that order. */
export function UnseenOrderOpener(): null {
  useEffect(() => {
    findUnseenOrder().then(
      order => {
        const isOpen = stackRoutes().some(route => route.name === 'Confirmation');
        if (order && !isOpen) go('Confirmation', { orderId: order.id });
      },
      // Out of reach now: Checkout looks again before it places anything.
      () => undefined,
    );
  }, []);
  return null;
}
