import type { Selectable } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

export type SavedCard = Selectable<Tables['savedCards']>;

export function findSavedCard(
  db: Db,
  memberId: string,
  region: string,
): Promise<SavedCard | undefined> {
  return db
    .selectFrom('savedCards')
    .selectAll()
    .where(eb => eb.and({ memberId, region }))
    .executeTakeFirst();
}

export async function saveCard(db: Db, card: SavedCard): Promise<void> {
  await db
    .insertInto('savedCards')
    .values(card)
    .onConflict(conflict => conflict.columns(['memberId', 'region']).doUpdateSet(card))
    .execute();
}

export async function forgetCards(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom('savedCards').where('memberId', '=', memberId).execute();
}
