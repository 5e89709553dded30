import { deepStrictEqual, equal, ok, rejects } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Intent, IntentRequest, Notice, PaymentGateway } from './gateway';

/** What the checks need from a gateway's sandbox. */
export interface GatewaySamples {
  region: { code: string; currency: string };
  /** The id of a method that the sample tokens pay with. */
  method: string;
  /** A fresh token for a card that is charged, is declined, or waits for its bank's page. */
  token(outcome: 'success' | 'decline' | 'challenge'): string | Promise<string>;
  /** A correctly signed notice about an order. */
  notice(orderId: string): Notice | Promise<Notice>;
}

export interface GatewayCheck {
  name: string;
  /** Rejects when the gateway breaks the rule. */
  run(gateway: PaymentGateway, samples: GatewaySamples): Promise<void>;
}

const AMOUNT = 5000;

async function requestFor(
  samples: GatewaySamples,
  outcome: Parameters<GatewaySamples['token']>[0],
): Promise<IntentRequest> {
  return {
    orderId: randomUUID(),
    amountMinor: AMOUNT,
    currency: samples.region.currency,
    method: samples.method,
    token: await samples.token(outcome),
    saveCard: false,
    locale: 'en-GB',
    returnUrl: 'https://shop.example.com/confirmation/check',
  };
}

async function charged(gateway: PaymentGateway, samples: GatewaySamples): Promise<string> {
  const request = await requestFor(samples, 'success');
  equal((await gateway.createIntent(request)).status, 'succeeded');
  return request.orderId;
}

const books = (intent: Intent | null): unknown[] => [
  intent?.status,
  intent?.amountMinor,
  intent?.refundedMinor,
];

const check = (name: string, run: GatewayCheck['run']): GatewayCheck => ({ name, run });

/** The rules on which "charged exactly once" rests. They work under any test runner. */
export const gatewayChecks: readonly GatewayCheck[] = [
  check('offers the sample method', async (gateway, { region, method }) => {
    ok(gateway.methods(region).some(({ id }) => id === method));
  }),
  check('charges a good card the amount asked', async (gateway, samples) => {
    const orderId = await charged(gateway, samples);
    deepStrictEqual(books(await gateway.status(orderId)), ['succeeded', AMOUNT, 0]);
  }),
  check('reports a decline as a status, not an error', async (gateway, samples) => {
    const request = await requestFor(samples, 'decline');
    equal((await gateway.createIntent(request)).status, 'declined');
    equal((await gateway.status(request.orderId))?.status, 'declined');
  }),
  check(
    'makes one intent for an order, however often and whenever it is asked',
    async (gateway, samples) => {
      const request = await requestFor(samples, 'success');
      // A gateway may turn away a repeat while the first call is still running.
      const racing = await Promise.allSettled([1, 2, 3].map(() => gateway.createIntent(request)));
      const ids = racing.flatMap(result => (result.status === 'fulfilled' ? result.value.id : []));
      const { id } = await gateway.createIntent(request);
      deepStrictEqual(new Set(ids), new Set([id]));
    },
  ),
  check('answers null for an order that it has never seen', async gateway => {
    equal(await gateway.status(randomUUID()), null);
    equal(await gateway.cancel(randomUUID()), null);
  }),
  check('names the page of a challenge, and once cancelled stays so', async (gateway, samples) => {
    const request = await requestFor(samples, 'challenge');
    equal((await gateway.createIntent(request)).status, 'pending');
    ok((await gateway.status(request.orderId))?.pageUrl);
    equal((await gateway.cancel(request.orderId))?.status, 'cancelled');
    equal((await gateway.cancel(request.orderId))?.status, 'cancelled');
    equal((await gateway.createIntent(request)).status, 'cancelled');
  }),
  check('does not cancel a payment that has succeeded', async (gateway, samples) => {
    const orderId = await charged(gateway, samples);
    deepStrictEqual(books(await gateway.cancel(orderId)), ['succeeded', AMOUNT, 0]);
  }),
  check(
    'refunds in parts, once for each refund id, and never more than was paid',
    async (gateway, samples) => {
      const orderId = await charged(gateway, samples);
      const part = { orderId, refundId: randomUUID(), amountMinor: 2000 };
      await gateway.refund(part);
      await gateway.refund(part);
      await rejects(gateway.refund({ orderId, refundId: randomUUID(), amountMinor: 3001 }));
      deepStrictEqual(books(await gateway.status(orderId)), ['succeeded', AMOUNT, 2000]);
      await gateway.refund({ orderId, refundId: randomUUID(), amountMinor: 3000 });
      deepStrictEqual(books(await gateway.status(orderId)), ['succeeded', AMOUNT, AMOUNT]);
    },
  ),
  check('reads its own notices, and none that is unsigned or altered', async (gateway, samples) => {
    const orderId = await charged(gateway, samples);
    const { body, headers } = await samples.notice(orderId);
    equal((await gateway.readNotice({ body, headers }))?.orderId, orderId);
    equal(await gateway.readNotice({ body, headers: {} }), null);
    const altered = Buffer.concat([body, Buffer.from(' ')]);
    equal(await gateway.readNotice({ body: altered, headers }), null);
  }),
];
