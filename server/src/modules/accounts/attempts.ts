import { createHmac } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';

export interface AttemptLimit {
  /** What is counted, in the plural: it ends the sentence "Too many ...". */
  name: string;
  most: number;
  minutes: number;
}

/** Stands for a personal value in a table. Without the shop's secret no guess can be checked. */
export function keyedHash(shop: Shop, ...parts: string[]): string {
  return createHmac('sha256', shop.identity.secret).update(parts.join('\n')).digest('base64url');
}

function refuseUntil(resetsAt: Date, limit: AttemptLimit, now: Date): never {
  const retryAfterSeconds = Math.ceil((resetsAt.getTime() - now.getTime()) / 1000);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  refuse('rate_limited', `Too many ${limit.name}. Try again in ${minutes} min.`, {
    retryAfterSeconds,
  });
}

/**
 * Counts one attempt, across all processes, and refuses it when it is one too many. Call it outside
 * any transaction, or a rollback would take the count back.
 */
export async function spendAttempt(shop: Shop, limit: AttemptLimit, who: string): Promise<void> {
  const now = shop.clock.now();
  const lapsed = sql`attempts."resetsAt" <= ${now}`;
  const { count, resetsAt } = await shop.db
    .insertInto('attempts')
    .values({
      key: keyedHash(shop, limit.name, who),
      count: 1,
      resetsAt: addMinutes(now, limit.minutes),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else least(attempts.count, ${limit.most}) + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else attempts."resetsAt" end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count > limit.most) refuseUntil(resetsAt, limit, now);
}

/** Refuses when no attempt is left, and counts none. */
export async function refuseIfSpent(shop: Shop, limit: AttemptLimit, who: string): Promise<void> {
  const now = shop.clock.now();
  const spent = await shop.db
    .selectFrom('attempts')
    .select('resetsAt')
    .where('key', '=', keyedHash(shop, limit.name, who))
    .where('count', '>=', limit.most)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  if (spent) refuseUntil(spent.resetsAt, limit, now);
}

/** Takes back an attempt that turned out well, for a limit on failures alone. */
export async function refundAttempt(shop: Shop, limit: AttemptLimit, who: string): Promise<void> {
  await shop.db
    .updateTable('attempts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('key', '=', keyedHash(shop, limit.name, who))
    .execute();
}

/** The same for a network address, where an IPv6 subnet counts as one. A rate limit of 0 lifts it. */
export async function spendAttemptFrom(shop: Shop, limit: AttemptLimit, ip: string): Promise<void> {
  if (shop.settings.rateLimitPerMinute > 0) await spendAttempt(shop, limit, normalizeIP(ip));
}

export async function refuseIfSpentFrom(
  shop: Shop,
  limit: AttemptLimit,
  ip: string,
): Promise<void> {
  if (shop.settings.rateLimitPerMinute > 0) await refuseIfSpent(shop, limit, normalizeIP(ip));
}
