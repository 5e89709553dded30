import { normalizeIP } from '@fastify/rate-limit';
import { isPayLater, type Address } from '@shop/contract';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { keyedHash, spendAttemptFrom } from '../../modules/accounts/attempts';
import type { BagItem, BagOffer } from '../../modules/bag/bag-contents';
import { overLimit } from '../../modules/bag/bag-rules';
import type { CallingBuyer } from '../../modules/bag/buyer';
import type { Claim } from '../../modules/orders/claims';
import { promoClaim } from '../../modules/promotions/promotions';
import { Refusal } from '../../refusal';
import type { Shop } from '../../shop';
import type { Draft } from './draft-order';

/** What one caller may hold without having paid. */
const MOST_UNPAID = { unitsOfProduct: 10, ordersOfShopper: 3, ordersOfAddress: 10 };
/** An order for more units than that must be paid at once, and cannot be placed over and over. */
const LARGE_ORDERS = { name: 'large orders from this network', most: 5, minutes: 24 * 60 };

interface ProductUnits {
  offer: BagOffer;
  quantity: number;
}

function unitsByProduct(items: readonly BagItem[]): ProductUnits[] {
  return uniqBy(items, item => item.offer.productId).map(({ offer }) => ({
    offer,
    quantity: sumBy(items, item => (item.offer.productId === offer.productId ? item.quantity : 0)),
  }));
}

/** One spelling for all that reach the same mailbox: a `+tag` is dropped, and Gmail's dots. */
function mailboxOf(email: string): string {
  const [local = '', domain = ''] = email.split('@');
  const name = local.replace(/\+.*/, '');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

function doorOf({ country, postcode, line1, line2 }: Address): string {
  const written = [country, postcode, line1, line2].join('');
  return written
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** A member's orders are never counted by email or address, which would reveal them to a guest. */
function customerHolders(shop: Shop, buyer: CallingBuyer, { order }: Draft): string[] {
  if (buyer.memberId) return [buyer.memberId];
  const traits = [order.email && mailboxOf(order.email), order.address && doorOf(order.address)];
  return [buyer.shopperId, ...traits.flatMap(trait => (trait ? keyedHash(shop, trait) : []))];
}

function dropClaims(shop: Shop, buyer: CallingBuyer, draft: Draft): Claim[] {
  return unitsByProduct(draft.bag.items).flatMap(({ offer, quantity }) => {
    const { drop, productId: subject } = offer;
    if (!drop) return [];
    return customerHolders(shop, buyer, draft).map((holder): Claim => ({
      kind: 'drop',
      subject,
      holder,
      quantity,
      check: held => (held + quantity > drop.limit ? overLimit(offer) : undefined),
    }));
  });
}

function unpaidClaims({ order, bag }: Draft, holder: string, mostOrders: number): Claim[] {
  const paysLater = isPayLater(order.paymentMethod);
  const refusal = (what: string): Refusal =>
    new Refusal('too_many_unpaid', `${what} can await payment at a time. Pay for those first.`);
  const units = unitsByProduct(bag.items).map(({ offer, quantity }): Claim => ({
    kind: 'unpaid',
    subject: offer.productId,
    holder,
    quantity,
    check: held =>
      (paysLater || held > 0) && held + quantity > MOST_UNPAID.unitsOfProduct
        ? refusal(`Only ${MOST_UNPAID.unitsOfProduct} of ${offer.title}`)
        : undefined,
  }));
  if (!paysLater) return units;
  const check: Claim['check'] = held =>
    held >= mostOrders ? refusal(`Only ${mostOrders} orders`) : undefined;
  return [...units, { kind: 'unpaid', subject: 'orders', holder, quantity: 1, check }];
}

/** Every limit that spans orders and that this one counts against. */
export function claimsOf(shop: Shop, buyer: CallingBuyer, draft: Draft): Claim[] {
  const { order, promotion } = draft;
  const claims = dropClaims(shop, buyer, draft);
  if (promotion && buyer.memberId) claims.push(promoClaim(promotion, buyer.memberId));
  // A shopper has one pending order at most, so only their pay-later orders need counting.
  if (isPayLater(order.paymentMethod)) {
    claims.push(...unpaidClaims(draft, buyer.shopperId, MOST_UNPAID.ordersOfShopper));
  }
  if (shop.settings.rateLimitPerMinute > 0 && order.totalMinor > 0) {
    const network = keyedHash(shop, normalizeIP(buyer.ip));
    claims.push(...unpaidClaims(draft, network, MOST_UNPAID.ordersOfAddress));
  }
  return claims;
}

export async function countLargeOrder(shop: Shop, ip: string, { bag }: Draft): Promise<void> {
  const isLarge = unitsByProduct(bag.items).some(
    ({ quantity }) => quantity > MOST_UNPAID.unitsOfProduct,
  );
  if (isLarge) await spendAttemptFrom(shop, LARGE_ORDERS, ip);
}
