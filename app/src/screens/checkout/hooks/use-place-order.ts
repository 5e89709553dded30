import type { Order, OrderRequest, PaymentChoice } from '@shop/contract';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../../../context/session';
import { useFormat } from '../../../i18n/use-format';
import { go, goInstead } from '../../../navigation/go';
import { ApiFailure, hasProblem } from '../../../services/api-failure';
import {
  gatewayAddress,
  placeOrder,
  refreshCheckout,
  tokeniseCard,
} from '../../../services/checkout';
import { haptic } from '../../../services/device/haptics';
import { openOutsidePage } from '../../../services/device/outside-page';
import { findUnseenOrder, releaseOrderKey } from '../../../services/order-key';
import { useCheckoutText } from '../../../translations/checkout';
import { cardOf, typedFieldOf } from '../card-entry';
import { NEW_ADDRESS, SAVED_CARD, type CheckoutValues } from '../checkout-values';
import { describeOrderProblem } from '../order-problem';
import type { Checkout } from './use-checkout';

export interface OrderPlacing {
  submit: () => void;
  busy: boolean;
  /** Why the last try made no order, in words. */
  problem: string | undefined;
}

/** Undefined when the gateway refused the card, which is then marked on its field. */
async function paymentFor(
  { choices, options, form }: Checkout,
  values: CheckoutValues,
): Promise<PaymentChoice | undefined> {
  const returnTo = Platform.OS === 'web' ? 'web' : 'app';
  if (choices.payWith === SAVED_CARD && options.savedCard) {
    return { method: options.savedCard.method, useSavedCard: true, returnTo };
  }
  const method = choices.methods.find(({ id }) => id === choices.payWith);
  if (!method) throw new ApiFailure('payment_method_refused');
  if (!method.tokenUrl) return { method: method.id, returnTo };
  const answer = await tokeniseCard(method.tokenUrl, cardOf(values.card));
  if ('token' in answer)
    return { method: method.id, token: answer.token, saveCard: values.saveCard, returnTo };
  const field = typedFieldOf(answer.field);
  const key =
    method.test && field === 'number' ? 'card.notATestCard' : (`card.invalid.${field}` as const);
  form.setError(`card.${field}`, { message: useCheckoutText.t(key) }, { shouldFocus: true });
  return undefined;
}

function destinationOf(
  { choices }: Checkout,
  { address, saveAddress }: CheckoutValues,
): Partial<OrderRequest> {
  if (choices.fulfilment === 'pickup') return {};
  return choices.addressId === NEW_ADDRESS
    ? { address, saveAddress }
    : { addressId: choices.addressId };
}

export function usePlaceOrder(checkout: Checkout): OrderPlacing {
  const t = useCheckoutText();
  const { money } = useFormat();
  const { member } = useSession();
  const [problem, setProblem] = useState<string>();
  // State would let a second tap in before the next draw.
  const underWay = useRef(false);
  const { form, quote, quoteRequest, mustPay } = checkout;

  async function show(order: Order): Promise<void> {
    if (order.failureReason === 'declined') {
      await releaseOrderKey();
      haptic('warning');
      return setProblem(t('declined'));
    }
    goInstead('Confirmation', { orderId: order.id });
    if (order.paymentUrl) await openOutsidePage(gatewayAddress(order.paymentUrl));
  }

  async function order(values: CheckoutValues): Promise<void> {
    const unseen = await findUnseenOrder();
    if (unseen) return show(unseen);
    // The total on screen is the one agreed to, even while a newer one is on its way.
    const expectedTotalMinor = quote.data?.totalMinor;
    const payment = mustPay ? await paymentFor(checkout, values) : undefined;
    if (expectedTotalMinor === undefined || (mustPay && !payment)) return;
    const email = member ? undefined : values.email;
    await show(
      await placeOrder({
        ...quoteRequest,
        ...destinationOf(checkout, values),
        email,
        expectedTotalMinor,
        payment,
      }),
    );
  }

  async function recover(error: unknown): Promise<void> {
    if (hasProblem(error, 'order_pending', 'key_reused')) {
      return go('Confirmation', { orderId: String(error.facts.orderId) });
    }
    setProblem(describeOrderProblem(error, checkout.bag, money));
    if (error instanceof ApiFailure && !error.isPassing) await refreshCheckout();
  }

  async function submit(): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setProblem(undefined);
    await form.handleSubmit(values => order(values).catch(recover))();
    underWay.current = false;
  }

  return { submit: () => void submit(), busy: form.formState.isSubmitting, problem };
}
