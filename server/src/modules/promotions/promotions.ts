import { subtotalOf, type PricedLine, type PromoRefusal } from '@shop/contract';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { Refusal } from '../../refusal';
import { countClaims, type Claim } from '../orders/claims';

export type Promotion = Selectable<Tables['promotions']>;

export interface PromoUse {
  memberId: string | null;
  isApp: boolean;
  lines: readonly PricedLine[];
  now: Date;
}

const REASONS: Record<PromoRefusal, string> = {
  unknown: 'There is no such code.',
  notStarted: 'This code is not valid yet.',
  expired: 'This code has expired.',
  membersOnly: 'This code is for members. Sign in or join to use it.',
  appOnly: 'This code works only in the app.',
  needsSignIn: 'This code is limited per customer. Sign in to use it.',
  belowMinimum: "The subtotal is below this code's minimum.",
  nothingEligible: 'This code applies to nothing in the bag.',
  usedUp: 'This code has been used up.',
  alreadyUsed: 'You have used this code already.',
};

export function promoRefusal(reason: PromoRefusal, promotion?: Promotion): Refusal {
  const minSubtotalMinor = reason === 'belowMinimum' ? promotion?.minSubtotalMinor : undefined;
  return new Refusal('promo_refused', REASONS[reason], { reason, minSubtotalMinor });
}

export function findPromotion(
  db: Db,
  region: string,
  code: string,
): Promise<Promotion | undefined> {
  return db
    .selectFrom('promotions')
    .selectAll()
    .where(eb => eb.and({ region, code }))
    .executeTakeFirst();
}

/** Every member's use is recorded, so that a limit set later counts the earlier ones. */
export function promoClaim(promotion: Promotion, memberId: string): Claim {
  const most = promotion.perCustomerLimit ?? Infinity;
  return {
    kind: 'promo',
    subject: promotion.id,
    holder: memberId,
    quantity: 1,
    check: held => (held < most ? undefined : promoRefusal('alreadyUsed')),
  };
}

/** Why this shopper cannot use the code on these lines, if there is a reason. */
export async function whyRefused(
  db: Db,
  promotion: Promotion,
  { memberId, isApp, lines, now }: PromoUse,
): Promise<PromoRefusal | null> {
  const { validFrom, validTo, totalLimit, perCustomerLimit } = promotion;
  if (now < validFrom) return 'notStarted';
  if (validTo && now >= validTo) return 'expired';
  if (promotion.appOnly && !isApp) return 'appOnly';
  if (promotion.membersOnly && !memberId) return 'membersOnly';
  if (perCustomerLimit !== null) {
    if (!memberId) return 'needsSignIn';
    const [used = 0] = await countClaims(db, [promoClaim(promotion, memberId)]);
    if (used >= perCustomerLimit) return 'alreadyUsed';
  }
  if (totalLimit !== null && promotion.uses >= totalLimit) return 'usedUp';
  if (subtotalOf(lines) < promotion.minSubtotalMinor) return 'belowMinimum';
  return lines.length > 0 && !lines.some(line => line.discountable) ? 'nothingEligible' : null;
}

/** False when its last use has just gone to another order. */
export async function takeUse(trx: Db, id: string): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update promotions set uses = uses + 1
    where id = ${id} and ("totalLimit" is null or uses < "totalLimit")`.execute(trx);
  return Boolean(numAffectedRows);
}

export async function giveBackUse(trx: Db, id: string): Promise<void> {
  await sql`update promotions set uses = uses - 1 where id = ${id}`.execute(trx);
}
