import type { OrderReturns, Refund, Returnable } from '@shop/contract';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { showSnackbar } from '../../../components/design-system';
import { goBack, goInstead, stackRoutes } from '../../../navigation/go';
import { newAttemptKey } from '../../../services/order-key';
import type { OrderLink } from '../../../services/orders';
import { askForReturn, useRefundQuote } from '../../../services/returns';
import { useOrdersText } from '../../../translations/orders';

export interface Picked {
  quantity: number;
  exchangeVariantId: string | null;
}

export interface ReturnForm {
  withdrawal: boolean;
  pickedOf: (item: Returnable) => Picked;
  pick: (item: Returnable, picked: Picked) => void;
  reason: string;
  setReason: (reason: string) => void;
  hasLines: boolean;
  hasExchange: boolean;
  quote: UseQueryResult<Refund>;
  sending: UseMutationResult<unknown, Error, void>;
}

export function useReturnForm(
  order: OrderLink,
  returns: OrderReturns | undefined,
  withdrawal: boolean,
): ReturnForm {
  const [picks, setPicks] = useState<Record<string, Picked>>({});
  const [reason, setReason] = useState('');
  const [attemptKey] = useState(newAttemptKey);
  const returnable = returns?.returnable ?? [];

  function pickedOf({ variantId, quantity: held }: Returnable): Picked {
    const isOnlyUnit = returnable.length === 1 && held === 1;
    const { quantity = withdrawal || isOnlyUnit ? held : 0, exchangeVariantId = null } =
      picks[variantId] ?? {};
    return { quantity: Math.min(quantity, held), exchangeVariantId };
  }
  const lines = returnable
    .map(item => ({ variantId: item.variantId, ...pickedOf(item) }))
    .filter(line => line.quantity > 0);

  const sending = useMutation({
    mutationFn: () => askForReturn(order, { lines, reason, withdrawal }, attemptKey),
    onSuccess() {
      if (stackRoutes().at(-2)?.name === 'Order') goBack();
      else goInstead('Order', { orderId: order.id, key: order.key });
      showSnackbar(useOrdersText.t('form.sent'));
    },
  });
  return {
    withdrawal,
    pickedOf,
    pick: ({ variantId }, picked) => setPicks({ ...picks, [variantId]: picked }),
    reason,
    setReason,
    hasLines: lines.length > 0,
    hasExchange: lines.some(line => line.exchangeVariantId),
    quote: useRefundQuote(order, { lines, withdrawal }),
    sending,
  };
}
