import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Order, Quote } from '@shop/contract';
import range from 'lodash/range.js';
import { Dice } from './dice';
import { until } from './drill';
import type { Call, Site } from './site';

export const ADDRESS = {
  name: 'Sam Lee',
  line1: '1 High St',
  city: 'London',
  postcode: 'N1 9GU',
  country: 'GB',
};
const PATIENCE_MS = 120_000;
export const CARD = { method: 'card', token: 'test_ok' };
const BAD_CARD = { method: 'card', token: 'test_declined' };

/** Shoppers who do as the app does: repeat a call, with the same key, until it is answered. */
export class Buyers {
  /** The last that the shop said about each order. */
  readonly acknowledged = new Map<string, Order>();
  /** What the shop said when it could not serve, and how often. */
  readonly outages = new Map<string, number>();
  private workers: Promise<void>[] = [];
  private failure?: unknown;
  private stopping = false;
  private readonly dice: Dice;

  constructor(
    private readonly site: Site,
    seed: number,
  ) {
    this.dice = new Dice(seed);
  }

  /** Half are members, who spend their points; the others are a new guest each time. */
  async start(count: number, pauseMs = 0): Promise<void> {
    const crowd = randomUUID();
    const tokens = await Promise.all(
      range(count).map(n => (n % 2 ? this.site.signIn(`${n}-${crowd}@example.com`) : undefined)),
    );
    this.workers = tokens.map(token =>
      this.keepBuying(token, pauseMs).catch((error: unknown) => void (this.failure ??= error)),
    );
  }

  async untilMoreOrders(count: number): Promise<void> {
    const goal = this.acknowledged.size + count;
    await until(`${count} more orders`, () => this.failure ?? this.acknowledged.size >= goal);
    assert.ifError(this.failure);
  }

  /** Lets each purchase under way reach its answer. */
  async finish(): Promise<void> {
    this.stopping = true;
    await Promise.all(this.workers);
    assert.ifError(this.failure);
  }

  async newGuest(): Promise<string> {
    const body = { region: 'GB' };
    return (await this.insist<{ token: string }>('POST /auth/guest', { body })).token;
  }

  async buy(token: string, payment: object, points = 0): Promise<Order> {
    for (let lines = 1 + this.dice.below(2); lines > 0; lines--) {
      const body = { quantity: 1 + this.dice.below(2) };
      await this.insist(`PUT /bag/lines/${this.dice.pick(this.site.variantIds)}`, { token, body });
    }
    const choice = { fulfilment: 'delivery', points };
    const quote = await this.insist<Quote>('POST /checkout/quote', { token, body: choice });
    const details = { email: `${randomUUID()}@example.com`, address: ADDRESS, payment };
    return this.orderCall('POST /orders', {
      token,
      headers: { 'idempotency-key': randomUUID() },
      body: { ...choice, ...details, expectedTotalMinor: quote.totalMinor },
    });
  }

  async orderCall(route: string, call: Call): Promise<Order> {
    const order = await this.insist<Order>(route, call);
    this.acknowledged.set(order.id, order);
    return order;
  }

  private async keepBuying(member: string | undefined, pauseMs: number): Promise<void> {
    while (!this.stopping) {
      const token = member ?? (await this.newGuest());
      const points = member && this.dice.oneIn(2) ? 100 : 0;
      let order = await this.buy(token, this.dice.oneIn(8) ? BAD_CARD : CARD, points);
      // A guest walks away from a pending order, which leaves it to the shop's timed work.
      while (member && order.status === 'pending') {
        const step = this.dice.pick(['resume', 'cancel']);
        order = await this.orderCall(`POST /orders/${order.id}/payment/${step}`, { token });
      }
      await sleep(pauseMs);
    }
  }

  private async insist<T>(route: string, call: Call): Promise<T> {
    const deadline = Date.now() + PATIENCE_MS;
    for (;;) {
      const { status, body } = await this.site.call<T>(route, call);
      if (status >= 200 && status < 300) return body;
      const passing = (status === 0 || status === 503) && Date.now() < deadline;
      assert(passing, `${route} answered ${status}: ${JSON.stringify(body)}`);
      const said = String(body.detail ?? 'no answer');
      this.outages.set(said, (this.outages.get(said) ?? 0) + 1);
      await sleep(100);
    }
  }
}
