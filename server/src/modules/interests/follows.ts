import { MOST_INTERESTS, type Interest } from '@shop/contract';
import type { Db } from '../../db/database';
import type { Caller } from '../../http/guards';
import { refuse } from '../../refusal';

export const INTEREST_COLUMNS = ['id', 'region', 'kind', 'name', 'sportTag'] as const;

export function listInterests(db: Db, region: string): Promise<Interest[]> {
  return db
    .selectFrom('interests')
    .select(INTEREST_COLUMNS)
    .where('region', '=', region)
    .orderBy('name')
    .execute();
}

export function followedInterests(db: Db, shopperId: string, region: string): Promise<Interest[]> {
  return db
    .selectFrom('follows')
    .innerJoin('interests', 'interests.id', 'follows.interestId')
    .select(INTEREST_COLUMNS)
    .where('shopperId', '=', shopperId)
    .where('region', '=', region)
    .orderBy('id')
    .execute();
}

/** Changes what the caller follows in their region, and returns the result. */
export function changeFollows(
  db: Db,
  { shopperId, region }: Caller,
  change: (followed: string[]) => string[],
): Promise<string[]> {
  return db.transaction().execute(async trx => {
    // Two changes at once would each pass the limit alone.
    await trx.selectFrom('shoppers').select('id').where('id', '=', shopperId).forUpdate().execute();
    const before = (await followedInterests(trx, shopperId, region.code)).map(({ id }) => id);
    const after = [...new Set(change(before))];
    if (after.length > MOST_INTERESTS) {
      refuse('too_many_interests', `You can follow ${MOST_INTERESTS} at most.`);
    }
    const offered = new Set((await listInterests(trx, region.code)).map(({ id }) => id));
    const unknown = after.find(id => !offered.has(id));
    if (unknown) refuse('not_found', `There is no interest "${unknown}" in ${region.name}.`);

    await trx
      .deleteFrom('follows')
      .where('shopperId', '=', shopperId)
      .where(eb => eb('interestId', '=', eb.fn.any(eb.val(before))))
      .execute();
    const rows = after.map(interestId => ({ shopperId, interestId }));
    if (rows.length > 0) await trx.insertInto('follows').values(rows).execute();
    return after;
  });
}
