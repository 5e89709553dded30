import type { Fulfilment } from '../schemas/checkout';

/** The methods that need no gateway, each with the one fulfilment it suits. */
export const PAY_LATER_METHODS: ReadonlyMap<string, Fulfilment> = new Map([
  ['payOnCollection', 'pickup'],
  ['payOnDelivery', 'delivery'],
]);

/** An order's `paymentMethod` when its total is 0. */
export const NOTHING_TO_PAY = 'none';

export function isPayLater(method: string): boolean {
  return PAY_LATER_METHODS.has(method);
}

export function methodSuits(method: string, fulfilment: Fulfilment): boolean {
  return (PAY_LATER_METHODS.get(method) ?? fulfilment) === fulfilment;
}
