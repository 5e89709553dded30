import { pathToFileURL } from 'node:url';
import { OperatorError } from '../operator-error';
import { publicOrigin, type Settings } from '../settings';
import type { Shop } from '../shop';
import { NOTICE_PATH, type GatewayFactory, type PaymentGateway } from './gateway';
import { TestGateway } from './test-gateway/test-gateway';

const CALLS = ['methods', 'createIntent', 'status', 'cancel', 'refund', 'readNotice'] as const;

export async function loadGateway(path: string, settings: Settings): Promise<PaymentGateway> {
  try {
    const module = (await import(pathToFileURL(path).href)) as { default?: GatewayFactory };
    if (typeof module.default !== 'function') throw new Error('its default export is no function');
    const gateway = await module.default({ noticeUrl: publicOrigin(settings) + NOTICE_PATH });
    const missing = CALLS.filter(call => typeof gateway[call] !== 'function');
    if (missing.length > 0) throw new Error(`it lacks ${missing.join(', ')}`);
    return gateway;
  } catch (error) {
    throw new OperatorError(`PAYMENT_GATEWAY: ${path} is not usable: ${(error as Error).message}`);
  }
}

/** The operator's module if one is set. Otherwise a demo has the test gateway, and a live shop none. */
export async function openGateway(
  shop: Pick<Shop, 'db' | 'clock' | 'settings' | 'identity'>,
): Promise<PaymentGateway | null> {
  const { db, clock, settings, identity } = shop;
  const isDemo = identity.mode === 'demo';
  if (!settings.paymentGateway) return isDemo ? new TestGateway(db, clock, identity.secret) : null;
  const gateway = await loadGateway(settings.paymentGateway, settings);
  if (gateway.test && !isDemo) {
    throw new OperatorError('PAYMENT_GATEWAY: a live shop does not use a test gateway.');
  }
  return gateway;
}
