import { expect, test } from 'vitest';
import { colourFamilyOf } from '../colours';

test.each([
  ['Gray', 'grey'],
  ['Grey', 'grey'],
  ['Navy/White', 'blue'],
  ['Slate Blue', 'blue'],
  ['Dunkelgrün', 'green'],
  ['Weiß', 'white'],
  ['Zest/Black', 'black'],
  ['Zest', null],
  ['', null],
])('%j is %s', (name, family) => {
  expect(colourFamilyOf(name)).toBe(family);
});
