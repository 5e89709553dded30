import { z } from 'zod';
import { refuse } from '../../../refusal';
import type { Bits } from './bits';
import type { SlotOrder } from './orders';
import type { RegionIndex } from './region-index';

/** How a list is ordered: in stock before sold out, then by tier, then by `order`. */
export interface Ranking {
  name: string;
  order: SlotOrder;
  /** Each holds the ones before it. */
  tiers?: Bits[];
}

const SOLD_OUT_GROUPS_FROM = 100;

// The place of the last product shown rather than an offset, so that paging survives edits.
const placeSchema = z.tuple([z.string(), z.coerce.number().int(), z.coerce.number(), z.string()]);

function readCursor(cursor: string, { name }: Ranking): z.infer<typeof placeSchema> {
  const { data: place } = placeSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(' '),
  );
  if (place?.[0] === name) return place;
  const message = 'Is not from this list. Start again without it';
  return refuse('invalid_request', `cursor: ${message}.`, {
    fields: [{ path: 'cursor', message }],
  });
}

function* groupsOf(index: RegionIndex, matches: Bits, tiers: Bits[]): Generator<[number, Bits]> {
  for (const first of [0, SOLD_OUT_GROUPS_FROM]) {
    const left = first
      ? matches.new_intersection(index.soldOut)
      : matches.new_difference(index.soldOut);
    for (const [rank, tier] of tiers.entries()) {
      if (!left.intersects(tier)) continue;
      yield [first + rank, left.new_intersection(tier)];
      left.difference(tier);
    }
  }
}

export function pageOf(
  index: RegionIndex,
  matches: Bits,
  ranking: Ranking,
  size: number,
  cursor?: string,
): { slots: number[]; nextCursor: string | null } {
  const { name, order, tiers = [matches] } = ranking;
  const [, afterGroup = -1, afterKey = 0, afterId = ''] = cursor ? readCursor(cursor, ranking) : [];
  const slots: number[] = [];
  let place = '';
  for (const [group, members] of groupsOf(index, matches, tiers)) {
    if (group < afterGroup) continue;
    const from = group === afterGroup ? order.positionAfter(afterKey, afterId) : 0;
    // One more than the page holds tells whether another page follows.
    for (const at of order.positionsOf(members, from, size + 1 - slots.length)) {
      if (slots.length === size)
        return { slots, nextCursor: Buffer.from(place).toString('base64url') };
      const slot = order.slotAt(at);
      if (slots.push(slot) === size)
        place = [name, group, order.keyAt(at), order.idOf(slot)].join(' ');
    }
  }
  return { slots, nextCursor: null };
}

export function newestOf(
  index: RegionIndex,
  matches: Bits,
  size: number,
  tiers?: Bits[],
): number[] {
  return pageOf(index, matches, { name: 'newest', order: index.orders.newest, tiers }, size).slots;
}
