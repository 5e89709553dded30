import { offsetsIn } from '../zone-offset';

it.each([
  ['Europe/Berlin', '2027-03-28T00:59:59Z', 1],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 2],
  ['Europe/London', '2027-01-01T00:00:30Z', 0],
  ['America/New_York', '2027-01-01T02:00:00Z', -5],
  ['Asia/Kolkata', '2027-06-30T18:30:00Z', 5.5],
])('%s at %s is %d hours ahead of UTC', (zone, instant, hours) => {
  expect(offsetsIn(zone)(Date.parse(instant))).toBe(hours * 3_600_000);
});
