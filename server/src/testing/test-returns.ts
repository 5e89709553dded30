import type { Order, OrderReturns, ReturnChoice, ReturnRequest, StaffReturn } from '@shop/contract';
import type { TestAnswer, TestClient } from './test-client';

export const TRACKING = {
  carrier: 'Parcelway',
  number: 'PW 123',
  url: 'https://example.com/PW123',
};

type Known = { id: string };

/** Ships with `TRACKING` and collects with the order's own code, unless `details` differ. */
export function move(
  staff: TestClient,
  order: Order,
  to: string,
  details = {},
): Promise<TestAnswer> {
  const body = { to, tracking: TRACKING, collectionCode: order.collectionCode, ...details };
  return staff.send('POST /staff/orders/:id/move', { params: { id: order.id }, body });
}

export async function moveThrough(
  staff: TestClient,
  order: Order,
  ...steps: string[]
): Promise<Order> {
  for (const to of steps) {
    const { status, body } = await move(staff, order, to);
    if (status !== 200) throw new Error(`The move to ${to} was refused: ${JSON.stringify(body)}`);
  }
  return order;
}

export function deliver(staff: TestClient, order: Order): Promise<Order> {
  return moveThrough(staff, order, 'packed', 'shipped', 'delivered');
}

export function cancel(client: TestClient, { id }: Known): Promise<TestAnswer> {
  return client.send('POST /orders/:id/cancel', { params: { id } });
}

export function takePayment(staff: TestClient, { id }: Known): Promise<TestAnswer> {
  return staff.send('POST /staff/orders/:id/payment', { params: { id } });
}

export async function readReturns(client: TestClient, { id }: Known): Promise<OrderReturns> {
  return (await client.ok('GET /orders/:id/returns', { params: { id } })) as OrderReturns;
}

/** The answer is the request, or the problem. */
export async function askToReturn(
  client: TestClient,
  { id }: Known,
  lines: ReturnChoice['lines'],
  details: Partial<ReturnChoice> = {},
): Promise<ReturnRequest> {
  const request = { params: { id }, body: { lines, ...details } };
  return (await client.send('POST /orders/:id/returns', request)).body as ReturnRequest;
}

/** The answer is the return, or the problem. */
export async function receive(
  staff: TestClient,
  { id }: Known,
  received?: number[],
): Promise<StaffReturn> {
  const request = { params: { id }, body: { received, tracking: TRACKING } };
  return (await staff.send('POST /staff/returns/:id/receive', request)).body as StaffReturn;
}
