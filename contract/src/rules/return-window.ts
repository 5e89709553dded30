import { tzOffset } from '@date-fns/tz';
import type { Order } from '../schemas/order';
import type { OrderReturns } from '../schemas/returns';
import type { Region } from '../schemas/shop';
import { canMove } from './order-moves';

export const RETURN_DAYS = 30;
export const WITHDRAWAL_DAYS = 14;
export const EXCHANGE_HOLD_DAYS = 14;
export const PICKUP_DAYS = 7;

type Moment = Date | string;
type Zone = Pick<Region, 'timeZone'>;
type HandedOver = { deliveredAt: Moment | null };

/** The calendar day, as `YYYY-MM-DD`, that is `days` after the moment's day in the region. */
function dayAfter(moment: Moment, days: number, { timeZone }: Zone): string {
  const instant = new Date(moment);
  const day = new Date(instant.getTime() + tzOffset(timeZone, instant) * 60_000);
  day.setUTCDate(day.getUTCDate() + days);
  return day.toISOString().slice(0, 10);
}

function isWithin(days: number, { deliveredAt }: HandedOver, region: Zone, now: Date): boolean {
  return !!deliveredAt && dayAfter(now, 0, region) <= dayAfter(deliveredAt, days, region);
}

export function lastReturnDay({ deliveredAt }: HandedOver, region: Zone): string | null {
  return deliveredAt ? dayAfter(deliveredAt, RETURN_DAYS, region) : null;
}

export function returnsAreOpen(order: HandedOver, region: Zone, now: Date): boolean {
  return isWithin(RETURN_DAYS, order, region, now);
}

/** A withdrawal cancels the order while the shop has the goods, and is a return once it has not. */
export function withdrawalWay(
  order: HandedOver & Pick<Order, 'fulfilment' | 'status' | 'paymentState'>,
  region: Zone & Pick<Region, 'offersWithdrawal'>,
  now: Date,
): OrderReturns['withdrawBy'] {
  if (!region.offersWithdrawal) return null;
  if (canMove(order, 'cancelled')) return 'cancel';
  const isOpen = order.status === 'shipped' || isWithin(WITHDRAWAL_DAYS, order, region, now);
  return isOpen ? 'return' : null;
}
