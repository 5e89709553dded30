import { MOST_ADDRESSES, type AddressChange, type SavedAddress } from '@shop/contract';
import { sql } from 'kysely';
import isMatch from 'lodash/isMatch.js';
import type { Db } from '../../db/database';
import { newId } from '../../ids';
import { refuse } from '../../refusal';

/** Defaults first, then the newest. */
export function listAddresses(db: Db, memberId: string): Promise<SavedAddress[]> {
  return db
    .selectFrom('addresses')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('isDefault', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

function pick(book: SavedAddress[], id: string): SavedAddress {
  return book.find(saved => saved.id === id) ?? refuse('not_found', 'You have no such address.');
}

/** Refuses an id that is not this member's. */
export async function readAddress(db: Db, memberId: string, id: string): Promise<SavedAddress> {
  return pick(await listAddresses(db, memberId), id);
}

/** Changes to one member's addresses take turns. */
async function openBook(trx: Db, memberId: string): Promise<SavedAddress[]> {
  await trx
    .selectFrom('members')
    .select('id')
    .where('id', '=', memberId)
    .forNoKeyUpdate()
    .execute();
  return listAddresses(trx, memberId);
}

/** Where a country is left without a default, its newest address becomes it. */
async function fillDefaults(trx: Db, memberId: string): Promise<void> {
  await sql`
    update addresses set "isDefault" = true where id in (
      select max(id) from addresses where "memberId" = ${memberId}
      group by country having not bool_or("isDefault"))`.execute(trx);
}

function columnsOf({ name, line1, line2, city, state, postcode, country }: AddressChange) {
  return { name, line1, line2: line2 || null, city, state: state || null, postcode, country };
}

async function write(trx: Db, address: Required<SavedAddress>): Promise<SavedAddress> {
  const { id, memberId, country, isDefault } = address;
  if (isDefault) {
    await trx
      .updateTable('addresses')
      .set({ isDefault: false })
      .where(eb => eb.and({ memberId, country }))
      .execute();
  }
  await trx
    .insertInto('addresses')
    .values(address)
    .onConflict(conflict => conflict.column('id').doUpdateSet(address))
    .execute();
  await fillDefaults(trx, memberId);
  return readAddress(trx, memberId, id);
}

/** Inside a transaction. An address that is there already is kept once; a full book gives null. */
export async function saveAddress(
  trx: Db,
  memberId: string,
  address: AddressChange,
): Promise<SavedAddress | null> {
  const book = await openBook(trx, memberId);
  const columns = columnsOf(address);
  const same = book.find(saved => isMatch(saved, columns));
  if (same && !address.isDefault) return same;
  if (!same && book.length >= MOST_ADDRESSES) return null;
  const id = same?.id ?? newId();
  return write(trx, { ...columns, id, memberId, isDefault: address.isDefault ?? false });
}

export async function changeAddress(
  trx: Db,
  memberId: string,
  id: string,
  address: AddressChange,
): Promise<SavedAddress> {
  const before = pick(await openBook(trx, memberId), id);
  const isDefault = address.isDefault ?? (before.isDefault && before.country === address.country);
  return write(trx, { ...columnsOf(address), id, memberId, isDefault });
}

export async function removeAddress(trx: Db, memberId: string, id: string): Promise<void> {
  pick(await openBook(trx, memberId), id);
  await trx.deleteFrom('addresses').where('id', '=', id).execute();
  await fillDefaults(trx, memberId);
}
