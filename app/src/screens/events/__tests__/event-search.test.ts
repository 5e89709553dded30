import { periodBounds } from '../event-search';

const bounds = (period, zone, now) => Object.values(periodBounds(period, zone, Date.parse(now)));

it("takes today from the region's clock", () => {
  expect(bounds('today', 'America/New_York', '2027-01-06T03:00:00Z')).toEqual([
    '2027-01-05T05:00:00.000Z',
    '2027-01-06T05:00:00.000Z',
  ]);
});

it.each(['2027-03-24T12:00:00Z', '2027-03-28T12:00:00Z'])(
  'on %s spans the weekend on which the clocks change',
  now => {
    expect(bounds('weekend', 'Europe/Berlin', now)).toEqual([
      '2027-03-26T23:00:00.000Z',
      '2027-03-28T22:00:00.000Z',
    ]);
  },
);
