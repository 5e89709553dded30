import { randomInt } from 'node:crypto';
import type { Redemption } from '@shop/contract';
import type { Db } from '../../db/database';
import type { MemberCaller } from '../../http/guards';
import { newId } from '../../ids';
import { refuse } from '../../refusal';
import { readPointsBalance, takePoints } from '../points/points-ledger';
import { issueVoucher } from '../vouchers/vouchers';

export const REDEMPTION_COLUMNS = ['id', 'title', 'kind', 'valueMinor', 'code'] as const;

// Read aloud or typed in a store, so without the letters that pass for digits.
const CODE_LETTERS = 'ACDEFHJKMNPRTVWXY34679';

function newCode(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
  return `${group()}-${group()}`;
}

export function redeemReward(
  db: Db,
  { member: { id: memberId }, region: { code: region, currency } }: MemberCaller,
  { rewardId, idempotencyKey }: { rewardId: string; idempotencyKey: string | null },
  now: Date,
): Promise<Redemption> {
  return db.transaction().execute(async trx => {
    // A repeat that arrives at the same moment waits here, and then finds the first.
    await trx
      .selectFrom('members')
      .select('id')
      .where('id', '=', memberId)
      .forNoKeyUpdate()
      .execute();
    const earlier = await trx
      .selectFrom('redemptions')
      .select(REDEMPTION_COLUMNS)
      .where('memberId', '=', memberId)
      .where('idempotencyKey', '=', idempotencyKey)
      .executeTakeFirst();
    if (earlier) return earlier;

    const reward = await trx
      .selectFrom('rewards')
      .selectAll()
      .where('id', '=', rewardId)
      .where('region', '=', region)
      .executeTakeFirst();
    if (!reward) refuse('not_found', 'There is no such reward in this region.');
    const { title, kind, costPoints } = reward;
    if (!(await takePoints(trx, { memberId, currency, points: costPoints }, now))) {
      const missing = costPoints - (await readPointsBalance(trx, memberId, currency));
      refuse('too_few_points', `This needs ${missing} more points.`, { missing });
    }
    const valueMinor = kind === 'voucher' ? reward.valueMinor : null;
    const id = valueMinor
      ? await issueVoucher(trx, { memberId, currency, title, valueMinor }, now)
      : newId();
    const redemption = { id, title, kind, valueMinor, code: valueMinor ? null : newCode() };
    await trx
      .insertInto('redemptions')
      .values({ ...redemption, memberId, idempotencyKey, currency })
      .execute();
    return redemption;
  });
}
