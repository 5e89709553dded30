import {
  HOLD_MINUTES,
  methodSuits,
  NOTHING_TO_PAY,
  shareOut,
  type Address,
  type OrderLine,
  type OrderRequest,
} from '@shop/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { newId, newSecret } from '../../ids';
import { readAddress } from '../../modules/addresses/address-book';
import type { BagContents } from '../../modules/bag/bag-contents';
import { lineRefusal, outOfStock } from '../../modules/bag/bag-rules';
import type { Buyer, CallingBuyer } from '../../modules/bag/buyer';
import type { OrderRow } from '../../modules/orders/order-store';
import type { Promotion } from '../../modules/promotions/promotions';
import { findSavedCard } from '../../payments/saved-cards';
import { refuse, refuseField } from '../../refusal';
import type { Shop } from '../../shop';
import { methodsFor } from './checkout-options';
import { FIRST_CHECK_SECONDS } from './fail-order';
import { quoteBag, type QuotedBag } from './quote-bag';

export interface Placing {
  buyer: CallingBuyer;
  request: OrderRequest;
  idempotencyKey: string;
  requestHash: string;
}

/** An order that has passed every check, before the database has numbered it. */
export type NewOrder = Omit<OrderRow, 'number'>;

export interface Draft {
  order: NewOrder;
  bag: BagContents;
  promotion?: Promotion;
}

async function savedAddress(shop: Shop, { memberId }: Buyer, id: string): Promise<Address> {
  if (!memberId) refuse('not_found', 'You have no such address.');
  const { name, line1, line2, city, state, postcode, country } = await readAddress(
    shop.db,
    memberId,
    id,
  );
  return { name, line1, line2, city, state, postcode, country };
}

async function destinationOf(
  shop: Shop,
  { buyer, request }: Placing,
): Promise<Pick<NewOrder, 'address' | 'addressId'>> {
  if (request.fulfilment === 'pickup') {
    if (!request.storeId) refuseField('storeId', 'A pickup needs a store');
    return { address: null, addressId: null };
  }
  const addressId = request.addressId ?? null;
  const address = addressId ? await savedAddress(shop, buyer, addressId) : request.address;
  if (!address) refuseField('address', 'A delivery needs an address');
  const { code, countries } = buyer.region;
  if (!countries.includes(address.country)) {
    refuseField('address.country', `Region ${code} delivers only to ${countries.join(', ')}`);
  }
  return { address, addressId };
}

async function paymentOf(
  shop: Shop,
  { buyer, request }: Placing,
  bag: BagContents,
): Promise<Pick<NewOrder, 'paymentMethod' | 'paymentRequest'>> {
  const { payment, fulfilment, expectedTotalMinor } = request;
  if (expectedTotalMinor === 0) return { paymentMethod: NOTHING_TO_PAY, paymentRequest: null };
  if (!payment) refuseField('payment', 'Choose how to pay');

  const offered = methodsFor(shop, buyer, bag).filter(({ id }) => methodSuits(id, fulfilment));
  const method = offered.find(({ id }) => id === payment.method);
  if (!method) {
    const ids = offered.map(({ id }) => id);
    const detail = `This order can be paid by: ${ids.join(', ') || 'no method'}.`;
    refuse('payment_method_refused', detail, { offered: ids });
  }
  if (method.kind === 'later') return { paymentMethod: method.id, paymentRequest: null };

  const { memberId, region } = buyer;
  let token = method.kind === 'card' ? (payment.token ?? null) : null;
  if (payment.useSavedCard) {
    const card = memberId ? await findSavedCard(shop.db, memberId, region.code) : undefined;
    if (card?.method !== method.id) refuse('payment_method_refused', 'You have no saved card.');
    token = card.token;
  }
  if (method.kind === 'card' && !token) refuseField('payment.token', 'A card needs its token');
  const saveCard = Boolean(memberId && payment.saveCard);
  const returnTo = payment.returnTo ?? 'web';
  return { paymentMethod: method.id, paymentRequest: { token, saveCard, returnTo } };
}

function checkLines({ items, pendingOrderId: orderId }: BagContents): void {
  if (orderId) refuse('order_pending', 'Resume or cancel your pending order first.', { orderId });
  if (items.length === 0) refuse('bag_empty', 'There is nothing in the bag.');
  const refusal = items.map(item => lineRefusal(item, items)).find(Boolean);
  if (refusal) throw refusal;
}

function checkQuote({ quote }: QuotedBag, expectedTotalMinor: number): void {
  const [short, ...alsoShort] = quote.shortLines;
  if (short) throw outOfStock([short, ...alsoShort]);
  if (quote.totalMinor === expectedTotalMinor) return;
  const detail = `The total is ${quote.totalMinor}, not ${expectedTotalMinor}. Nothing was charged.`;
  refuse('total_changed', detail, { quote });
}

function frozenLines({ items }: BagContents, { lines, quote }: QuotedBag): OrderLine[] {
  const shares = shareOut(lines, quote);
  return items.map(({ offer, quantity }, index) => {
    const { variantId, productId, colourwayId, sku, title, colour, size, imagePath } = offer;
    const article = { variantId, productId, colourwayId, sku, title, colour, size, imagePath };
    return { ...article, quantity, unitPriceMinor: offer.priceMinor, units: shares[index] ?? [] };
  });
}

const AS_PLACED = {
  status: 'pending',
  paymentState: 'due',
  refundedMinor: 0,
  failureReason: null,
  collectionCode: null,
  paymentIntentId: null,
  paymentUrl: null,
  card: null,
  paidAt: null,
  preparedAt: null,
  shippedAt: null,
  tracking: null,
  deliveredAt: null,
  cancelledAt: null,
  cancelReason: null,
  erasedAt: null,
} as const;

/** Checks every rule against the bag as it was read. It takes no lock and changes nothing. */
export async function draftOrder(shop: Shop, placing: Placing, bag: BagContents): Promise<Draft> {
  const { buyer, request, idempotencyKey, requestHash } = placing;
  const email =
    buyer.memberEmail ?? request.email ?? refuseField('email', 'A guest needs an email');
  const destination = await destinationOf(shop, placing);
  checkLines(bag);
  const quoted = await quoteBag(shop, buyer, bag, request);
  checkQuote(quoted, request.expectedTotalMinor);

  const { store, promotion, voucher } = quoted;
  const { pointsToEarn, pointsAllowed: _allowed, shortLines: _short, ...terms } = quoted.quote;
  const now = shop.clock.now();
  const order: NewOrder = {
    ...AS_PLACED,
    ...terms,
    ...destination,
    ...(await paymentOf(shop, placing, bag)),
    id: newId(),
    key: newSecret(),
    shopperId: buyer.shopperId,
    memberId: buyer.memberId,
    email,
    idempotencyKey,
    requestHash,
    region: buyer.region.code,
    taxRateBps: buyer.region.taxRateBps,
    lines: frozenLines(bag, quoted),
    pointsEarned: pointsToEarn,
    promotionId: promotion?.id ?? null,
    voucherId: voucher && terms.voucherMinor > 0 ? voucher.id : null,
    fulfilment: request.fulfilment,
    storeId: store?.id ?? null,
    store,
    createdAt: now,
    expiresAt: addMinutes(now, HOLD_MINUTES),
    checkAt: addSeconds(now, FIRST_CHECK_SECONDS),
  };
  return { order, bag, promotion };
}
