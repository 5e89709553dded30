import { expect, test } from 'vitest';
import { ORDER_STATUSES } from '../../schemas/order';
import { canMove, CLOSED_STATUSES, shopperCanCancel } from '../order-moves';

const order = (fulfilment, status, paymentState = 'paid') => ({ fulfilment, status, paymentState });
const movesOf = from => ORDER_STATUSES.filter(to => canMove(from, to));

test('each fulfilment has its own way to the shopper', () => {
  expect(movesOf(order('delivery', 'paid'))).toEqual(['packed', 'cancelled']);
  expect(movesOf(order('pickup', 'paid'))).toEqual(['readyForPickup', 'cancelled']);
});

test('a closed order moves no further', () => {
  const closed = CLOSED_STATUSES.flatMap(status => [
    order('delivery', status),
    order('pickup', status),
  ]);
  expect(closed.flatMap(movesOf)).toEqual([]);
});

test('nothing is handed over while its payment is due', () => {
  expect(movesOf(order('pickup', 'readyForPickup', 'due'))).toEqual(['cancelled']);
  expect(movesOf(order('delivery', 'shipped', 'due'))).toEqual([]);
});

test('a shopper can cancel until packing, or until collection', () => {
  const cancellable = fulfilment =>
    ORDER_STATUSES.filter(status => shopperCanCancel(order(fulfilment, status)));
  expect(cancellable('delivery')).toEqual(['paid']);
  expect(cancellable('pickup')).toEqual(['paid', 'readyForPickup']);
});
