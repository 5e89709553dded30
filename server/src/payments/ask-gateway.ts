import type { Shop } from '../shop';
import type { PaymentGateway } from './gateway';

/** The call failed or ran out of time, so what the gateway did is unknown. */
export const NO_ANSWER = Symbol('no answer');

/** Every call to the gateway goes through here, and never from inside a transaction. */
export async function askGateway<T>(
  shop: Shop,
  call: (gateway: PaymentGateway) => Promise<T>,
): Promise<T | typeof NO_ANSWER> {
  const { gateway, settings } = shop;
  if (!gateway) return NO_ANSWER;
  let timer: NodeJS.Timeout | undefined;
  const overdue = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('Timed out')), settings.paymentTimeoutMs);
  });
  try {
    return await Promise.race([call(gateway), overdue]);
  } catch (err) {
    shop.log.warn({ err }, 'the payment gateway gave no answer');
    return NO_ANSWER;
  } finally {
    clearTimeout(timer);
  }
}
