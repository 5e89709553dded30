import { offsetPage } from '../../http/offset-page';
import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { readPointsBalance } from '../points/points-ledger';
import { unspentVouchers } from '../vouchers/vouchers';
import { redeemReward, REDEMPTION_COLUMNS } from './redeem';

const HISTORY_PAGE_SIZE = 30;

export function rewardRoutes(route: Route, { db, clock, regions }: Shop): void {
  route('GET /rewards', async ({ query }) => ({
    items: await db
      .selectFrom('rewards')
      .select(['id', 'region', 'title', 'description', 'kind', 'costPoints', 'valueMinor'])
      .where('region', '=', regions.get(query.region).code)
      .orderBy('costPoints')
      .execute(),
  }));

  route('POST /rewards/:id/redeem', ({ caller, params, headers }) =>
    redeemReward(
      db,
      caller,
      { rewardId: params.id, idempotencyKey: headers['idempotency-key'] ?? null },
      clock.now(),
    ),
  );

  route('GET /me/rewards', async ({ caller: { member, region } }) => {
    const vouchers = await unspentVouchers(db, member.id, region.currency);
    const experiences = await db
      .selectFrom('redemptions')
      .select(REDEMPTION_COLUMNS)
      .where('memberId', '=', member.id)
      .where('currency', '=', region.currency)
      .where('kind', '=', 'experience')
      .orderBy('id', 'desc')
      .execute();
    return {
      balance: await readPointsBalance(db, member.id, region.currency),
      items: [
        ...vouchers.map(voucher => ({ ...voucher, kind: 'voucher' as const, code: null })),
        ...experiences,
      ],
    };
  });

  route('GET /me/points', ({ caller: { member, region }, query }) =>
    offsetPage(query.cursor, HISTORY_PAGE_SIZE, async (offset, limit) => {
      const entries = await db
        .selectFrom('pointsEntries')
        .select(['id', 'memberId', 'delta', 'reason', 'orderId', 'createdAt'])
        .where('memberId', '=', member.id)
        .where('currency', '=', region.currency)
        .orderBy('id', 'desc')
        .offset(offset)
        .limit(limit)
        .execute();
      return entries.map(entry => ({
        ...entry,
        id: String(entry.id),
        createdAt: entry.createdAt.toISOString(),
      }));
    }),
  );
}
