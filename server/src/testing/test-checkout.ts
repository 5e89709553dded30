import { WAREHOUSE, type Order, type OrderRequest, type Quote } from '@shop/contract';
import { newId } from '../ids';
import { movePoints } from '../modules/points/points-ledger';
import type { TestAnswer, TestClient } from './test-client';
import type { TestShop } from './test-shop';

export const ADDRESS = {
  name: 'Robin Ash',
  line1: '4 Mill Lane',
  city: 'London',
  postcode: 'N1 9GU',
  country: 'GB',
};

export const FROM_APP = { 'x-client': 'app' };

export const byCard = (token: string): Partial<OrderRequest> => ({
  payment: { method: 'card', token },
});

export const newEmail = (): string => `${newId()}@example.com`;

export function putLine(client: TestClient, variantId: string, quantity = 1): Promise<TestAnswer> {
  const request = { params: { variantId }, body: { quantity }, headers: FROM_APP };
  return client.send('PUT /bag/lines/:variantId', request);
}

/** The same client, once the line is in its bag. */
export async function withLine(
  client: TestClient | Promise<TestClient>,
  variantId: string,
  quantity = 1,
): Promise<TestClient> {
  const { status, body } = await putLine(await client, variantId, quantity);
  if (status !== 200) throw new Error(`The line was refused: ${JSON.stringify(body)}`);
  return client;
}

export function quote(
  client: TestClient,
  choices: Partial<OrderRequest> = {},
): Promise<TestAnswer> {
  const body = { fulfilment: 'delivery', ...choices };
  return client.send('POST /checkout/quote', { body, headers: FROM_APP });
}

/** A delivery paid by a good card, at the total that the shop quotes, unless `choices` differ. */
export async function orderRequest(
  client: TestClient,
  choices: Partial<OrderRequest> = {},
): Promise<OrderRequest> {
  const { totalMinor = 0 } = (await quote(client, choices)).body as Partial<Quote>;
  return {
    fulfilment: 'delivery',
    email: newEmail(),
    address: { ...ADDRESS, line1: `${newId()} Mill Lane` },
    expectedTotalMinor: totalMinor,
    ...byCard('test_ok'),
    ...choices,
  };
}

export function sendOrder(client: TestClient, body: object, key = newId()): Promise<TestAnswer> {
  return client.send('POST /orders', { body, headers: { ...FROM_APP, 'idempotency-key': key } });
}

/** Quotes, then orders. The answer is the order, or the problem. */
export async function checkOut(
  client: TestClient,
  choices?: Partial<OrderRequest>,
): Promise<Order> {
  return (await sendOrder(client, await orderRequest(client, choices))).body as Order;
}

export async function readOrder(client: TestClient, { id }: { id: string }): Promise<Order> {
  return (await client.ok('GET /orders/:id', { params: { id } })) as Order;
}

export function stockOf(
  { shop }: TestShop,
  variantId: string,
  locationId = WAREHOUSE,
): Promise<{ onHand: number; reserved: number }> {
  return shop.db
    .selectFrom('stock')
    .select(['onHand', 'reserved'])
    .where(eb => eb.and({ variantId, locationId }))
    .executeTakeFirstOrThrow();
}

export async function memberWithPoints(t: TestShop, delta: number): Promise<TestClient> {
  const member = await t.member();
  const move = { memberId: String(member.id), currency: 'GBP', delta, reason: 'bonus' } as const;
  await movePoints(t.shop.db, move, t.clock.now());
  return member;
}

export async function pointsOf(member: TestClient): Promise<number> {
  return ((await member.ok('GET /checkout')) as { pointsBalance: number }).pointsBalance;
}

/** A code for 10% off in GB, valid from now, unless `terms` differ. */
export async function addCode({ shop, clock }: TestShop, terms: object = {}): Promise<string> {
  const id = newId();
  const code = id.toUpperCase();
  await shop.db
    .insertInto('promotions')
    .values({ id, code, region: 'GB', percentOff: 10, validFrom: clock.now(), ...terms })
    .execute();
  return code;
}
