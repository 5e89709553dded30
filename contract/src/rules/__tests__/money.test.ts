import { expect, test } from 'vitest';
import { formatMoney } from '../money';

test.each([
  [12999, { currency: 'GBP', language: 'en', countries: ['GB'] }, '£129.99'],
  [12999, { currency: 'EUR', language: 'de', countries: ['DE'] }, '129,99\u00a0€'],
  [13200, { currency: 'JPY', language: 'en', countries: ['JP'] }, '¥13,200'],
])('%i minor units in %o read %s', (minor, region, text) => {
  expect(formatMoney(minor, region)).toBe(text);
});
