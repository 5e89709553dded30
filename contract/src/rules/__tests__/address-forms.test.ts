import { expect, test } from 'vitest';
import { addressFaults } from '../../schemas/address';
import { addressFormOf, addressLines, tidyPostcode } from '../address-forms';

test.each([
  ['GB', ' sw1a1aa', 'SW1A 1AA'],
  ['GB', 'N1', null],
  ['US', '100011234', '10001-1234'],
  ['US', '1000', null],
  ['DE', '01067', '01067'],
  ['DE', '', null],
  ['JP', '〒１５０ー０００１', '150-0001'],
  ['IE', '', ''],
  ['BR', '01310-100', '01310-100'],
])('in %s "%s" is written %s', (country, typed, written) => {
  expect(tidyPostcode(typed, country)).toBe(written);
});

test.each('AT AU BE CA CH DE DK ES FI FR GB IE IT JP NL NO NZ PL PT SE US'.split(' '))(
  "%s's example is a valid postcode, and five fields make an address there",
  country => {
    const postcode = addressFormOf(country).postcode.example;
    expect(tidyPostcode(postcode, country)).toBe(postcode);
    expect(addressFaults({ name: 'a', line1: 'b', city: 'c', postcode, country })).toEqual({});
  },
);

test('a form learns of every fault at once', () => {
  const address = { name: '', line1: 'b', city: ' ', postcode: '12', country: 'GB' };
  expect(addressFaults(address)).toEqual({ name: 'missing', city: 'missing', postcode: 'invalid' });
});

test("an envelope follows its country's order", () => {
  const address = { name: 'a', line1: 'b', city: 'Town', postcode: '10115' };
  expect(addressLines({ ...address, country: 'DE' })).toEqual(['a', 'b', '10115 Town']);
  expect(addressLines({ ...address, state: 'NY', country: 'US' })[2]).toBe('Town NY 10115');
});
