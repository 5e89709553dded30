import type { DropState } from './catalogue-terms';
import type { Drop } from '../schemas/product';

export type DropTerms = Omit<Drop, 'state'>;

const hasPassed = (instant: string | null, now: Date): boolean =>
  instant !== null && Date.parse(instant) <= now.getTime();

export function dropHasEnded(drop: DropTerms, now: Date): boolean {
  return hasPassed(drop.endsAt, now);
}

export function dropState(drop: DropTerms, soldOut: boolean, now: Date): DropState {
  if (dropHasEnded(drop, now)) return 'ended';
  if (!hasPassed(drop.startsAt, now)) return 'upcoming';
  return soldOut ? 'soldOut' : 'live';
}

/** The instant that this shopper's countdown runs to. */
export function dropOpensAt(drop: DropTerms, isMember: boolean): string {
  return (isMember && drop.access === 'membersEarly' && drop.memberEarlyAt) || drop.startsAt;
}

export type PurchaseBar = 'membersOnly' | 'notStarted' | 'appOnly';

/** Why this shopper cannot buy a product now, stock aside. After its drop it stays on sale. */
export function purchaseBar(
  { memberExclusive, drop }: { memberExclusive: boolean; drop: DropTerms | null },
  shopper: { isMember: boolean; inApp: boolean },
  now: Date,
): PurchaseBar | null {
  if (!shopper.isMember && (memberExclusive || drop?.access === 'members')) return 'membersOnly';
  if (!drop || dropHasEnded(drop, now)) return null;
  if (!hasPassed(dropOpensAt(drop, shopper.isMember), now)) return 'notStarted';
  return drop.appOnly && !shopper.inApp ? 'appOnly' : null;
}
