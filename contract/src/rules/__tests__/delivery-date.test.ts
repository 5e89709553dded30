import { expect, test } from 'vitest';
import { deliveryDateFor } from '../delivery-date';

test.each([
  ['Thursday 13:59 arrives on Monday', 'Europe/London', '2027-03-04T13:59:59Z', '2027-03-08'],
  ['Thursday 14:00 arrives on Tuesday', 'Europe/London', '2027-03-04T14:00:00Z', '2027-03-09'],
  ['the cut-off follows summer time', 'Europe/London', '2027-07-01T13:00:00Z', '2027-07-06'],
  ['a weekend order counts as Monday’s', 'Europe/London', '2027-03-06T09:00:00Z', '2027-03-10'],
  ['Friday evening counts as Monday’s', 'Europe/London', '2027-03-05T18:00:00Z', '2027-03-10'],
  ['the day is the region’s own', 'Asia/Tokyo', '2027-03-01T23:00:00Z', '2027-03-04'],
])('%s', (_, timeZone, now, day) => {
  const region = { timeZone, orderCutOff: '14:00', deliveryWorkingDays: 2 };
  expect(deliveryDateFor(region, new Date(now))).toBe(day);
});
