import { expect, test } from 'vitest';
import { dropState, purchaseBar } from '../drops';

const on = day => new Date(`2027-03-${day}T10:00:00Z`);
const drop = {
  access: 'membersEarly',
  memberEarlyAt: on(10).toISOString(),
  startsAt: on(12).toISOString(),
  endsAt: on(20).toISOString(),
  appOnly: false,
};

test('a drop follows the clock and its stock', () => {
  expect([11, 12, 20].map(day => dropState(drop, false, on(day)))).toEqual([
    'upcoming',
    'live',
    'ended',
  ]);
  expect(dropState(drop, true, on(12))).toBe('soldOut');
});

test.each([
  [{}, true, '09', 'notStarted'],
  [{}, true, 10, null],
  [{}, false, 10, 'notStarted'],
  [{}, false, 12, null],
  [{ access: 'all' }, true, 10, 'notStarted'],
  [{ access: 'members' }, false, 21, 'membersOnly'],
  [{ appOnly: true }, true, 12, 'appOnly'],
  [{ appOnly: true }, true, 20, null],
])('with %j, member %s, on day %s the bar is %s', (terms, isMember, day, bar) => {
  expect(
    purchaseBar(
      { memberExclusive: false, drop: { ...drop, ...terms } },
      { isMember, inApp: false },
      on(day),
    ),
  ).toBe(bar);
});

test('a member-exclusive product stays so in an open drop', () => {
  expect(
    purchaseBar({ memberExclusive: true, drop }, { isMember: false, inApp: true }, on(13)),
  ).toBe('membersOnly');
});
