import type { Voucher } from '@shop/contract';
import type { Db } from '../../db/database';
import { newId } from '../../ids';

export interface NewVoucher extends Omit<Voucher, 'id'> {
  memberId: string;
  currency: string;
}

export async function issueVoucher(db: Db, voucher: NewVoucher, now: Date): Promise<string> {
  const id = newId();
  await db
    .insertInto('vouchers')
    .values({ ...voucher, id, createdAt: now })
    .execute();
  return id;
}

/** Oldest first. */
export function unspentVouchers(db: Db, memberId: string, currency: string): Promise<Voucher[]> {
  return db
    .selectFrom('vouchers')
    .select(['id', 'title', 'valueMinor'])
    .where('memberId', '=', memberId)
    .where('currency', '=', currency)
    .where('orderId', 'is', null)
    .orderBy('id')
    .execute();
}

/** False when another order has it. */
export async function spendVoucher(db: Db, id: string, orderId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('vouchers')
    .set({ orderId })
    .where('id', '=', id)
    .where('orderId', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function restoreVoucher(db: Db, id: string, orderId: string): Promise<void> {
  await db
    .updateTable('vouchers')
    .set({ orderId: null })
    .where('id', '=', id)
    .where('orderId', '=', orderId)
    .execute();
}
