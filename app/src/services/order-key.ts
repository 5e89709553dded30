import type { Order } from '@shop/contract';
import { api } from './api';
import { newIdempotencyKey } from './idempotency-key';
import { accountStorage } from './storage';

const STORAGE_KEY = 'order-key:1';

/** Idempotency keys belong to one shopper, so they need not be unguessable. */
export function newAttemptKey(): string {
  return newIdempotencyKey();
}

/**
 * The idempotency key of the order being placed. It is on the device before the call and stays
 * until the shopper has seen how the order ended, so no retry or restart can order twice.
 */
export async function holdOrderKey(): Promise<string> {
  const held = await accountStorage.read<string>(STORAGE_KEY);
  const key = held ?? newAttemptKey();
  await accountStorage.write(STORAGE_KEY, key);
  return key;
}

export function releaseOrderKey(): Promise<void> {
  return accountStorage.remove(STORAGE_KEY);
}

/** The order, if any, that was placed with the held key and whose outcome was never seen. */
export async function findUnseenOrder(): Promise<Order | undefined> {
  const idempotencyKey = await accountStorage.read<string>(STORAGE_KEY);
  if (!idempotencyKey) return undefined;
  return (await api('GET /orders', { query: { idempotencyKey } })).items[0];
}
