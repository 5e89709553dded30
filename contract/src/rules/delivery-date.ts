import { tzOffset } from '@date-fns/tz';
import type { Region } from '../schemas/shop';

const SUNDAY = 0;
const SATURDAY = 6;

const isWeekend = (day: Date): boolean => [SATURDAY, SUNDAY].includes(day.getUTCDay());

function stepToNextWorkingDay(day: Date): void {
  do day.setUTCDate(day.getUTCDate() + 1);
  while (isWeekend(day));
}

/** The day, as `YYYY-MM-DD` in the region's zone, on which an order placed now arrives. */
export function deliveryDateFor(
  region: Pick<Region, 'timeZone' | 'orderCutOff' | 'deliveryWorkingDays'>,
  now: Date,
): string {
  // Shifted so that its UTC fields read as the region's wall clock.
  const day = new Date(now.getTime() + tzOffset(region.timeZone, now) * 60_000);
  const timeOfDay = day.toISOString().slice(11, 16);
  if (isWeekend(day) || timeOfDay >= region.orderCutOff) stepToNextWorkingDay(day);
  for (let step = 0; step < region.deliveryWorkingDays; step += 1) stepToNextWorkingDay(day);
  return day.toISOString().slice(0, 10);
}
