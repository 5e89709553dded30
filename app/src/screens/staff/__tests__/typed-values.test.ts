import { scaledNumber, wallClock } from '../typed-values';

test.each([
  ['89.95', 2, 8995],
  ['89,9', 2, 8990],
  ['19.99', 2, 1999],
  ['13200', 0, 13200],
  ['1,299', 2, undefined],
  ['132.5', 0, undefined],
  ['-4', 2, undefined],
])('%s with %i decimals is %s minor units', (text, decimals, minor) => {
  expect(scaledNumber(decimals, '.').read(text)).toBe(minor);
});

test.each([
  ['Europe/Berlin', false, '2027-03-28 10:00', '2027-03-28T08:00:00.000Z'],
  ['Europe/Berlin', false, '2027-03-28 01:59', '2027-03-28T00:59:00.000Z'],
  ['Europe/Berlin', false, '2027-10-31 02:30', '2027-10-31T00:30:00.000Z'],
  ['Europe/Berlin', true, '2027-06-30', '2027-06-30T22:00:00.000Z'],
  ['America/New_York', true, '2027-03-14 03:00', '2027-03-14T07:00:00.000Z'],
  ['Asia/Tokyo', false, '2027-01-01 00:00', '2026-12-31T15:00:00.000Z'],
])('in %s (an end: %s) %s is %s, and reads back the same', (zone, isEnd, text, instant) => {
  expect(wallClock(zone, isEnd).read(text)).toBe(instant);
  expect(wallClock(zone, isEnd).write(instant)).toBe(text);
});

test('a German date is taken, and one that never comes is not', () => {
  const { read } = wallClock('Europe/Berlin');
  expect(read('28.3.2027 9:30')).toBe('2027-03-28T07:30:00.000Z');
  for (const text of ['2027-03-28 02:30', '2027-02-30', '2027-01-01 25:00', '03/04/2027']) {
    expect(read(text)).toBeUndefined();
  }
});
