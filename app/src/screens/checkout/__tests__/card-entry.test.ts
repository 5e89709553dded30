import { cardFaults, formatCardNumber, formatExpiry } from '../card-entry';

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  ['4242-4242-4', '4242 4242 4'],
  ['378282246310005', '3782 822463 10005'],
  ['４２４２４', '4242 4'],
])('the card number %s is shown as %s', (typed, shown) => {
  expect(formatCardNumber(typed)).toBe(shown);
});

test.each([
  ['4', '04'],
  ['1/27', '01/27'],
  ['1227', '12/27'],
  ['04/2029', '04/29'],
  ['12/', '12'],
])('the expiry %s is shown as %s', (typed, shown) => {
  expect(formatExpiry(typed)).toBe(shown);
});

test('each unfinished part of a card is named', () => {
  expect(cardFaults({ number: '4242', expiry: '12/2', securityCode: '123' })).toEqual([
    'number',
    'expiry',
  ]);
});
