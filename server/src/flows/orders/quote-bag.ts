import {
  deliveryDateFor,
  priceOrder,
  WAREHOUSE,
  type PricedLine,
  type Quote,
  type QuoteRequest,
  type Store,
  type Voucher,
} from '@shop/contract';
import type { BagContents } from '../../modules/bag/bag-contents';
import { shortLinesAt } from '../../modules/bag/bag-rules';
import { pricedLines } from '../../modules/bag/bag-view';
import type { Buyer, CallingBuyer } from '../../modules/bag/buyer';
import { readPointsBalance } from '../../modules/points/points-ledger';
import type { Promotion } from '../../modules/promotions/promotions';
import { usablePromotion } from '../../modules/promotions/typed-code';
import { unspentVouchers } from '../../modules/vouchers/vouchers';
import { refuse, refuseField } from '../../refusal';
import type { Shop } from '../../shop';

export interface QuotedBag {
  quote: Quote;
  lines: PricedLine[];
  store: Store | null;
  promotion?: Promotion;
  voucher?: Voucher;
}

function chosenStore(shop: Shop, { region }: Buyer, request: QuoteRequest): Store | null {
  if (request.fulfilment === 'delivery' || !request.storeId) return null;
  const store = shop.regions.storesIn(region.code).find(({ id }) => id === request.storeId);
  return store ?? refuseField('storeId', `There is no such store in ${region.code}`);
}

async function chosenVoucher(
  shop: Shop,
  { memberId, region }: Buyer,
  voucherId: string,
  pointsBalance: number,
): Promise<Voucher> {
  const vouchers = memberId ? await unspentVouchers(shop.db, memberId, region.currency) : [];
  const voucher = vouchers.find(({ id }) => id === voucherId);
  if (!voucher) refuse('voucher_refused', `You have no such unspent ${region.currency} voucher.`);
  if (pointsBalance < 0) {
    refuse('voucher_refused', 'Vouchers cannot be used while your points are below zero.');
  }
  return voucher;
}

/** The quote and the order both come from here, so the total shown is the total charged. */
export async function quoteBag(
  shop: Shop,
  buyer: CallingBuyer,
  bag: BagContents,
  request: QuoteRequest,
): Promise<QuotedBag> {
  const { region, memberId } = buyer;
  const { fulfilment, promoCode, voucherId } = request;
  const isDelivery = fulfilment === 'delivery';
  const store = chosenStore(shop, buyer, request);
  const promotion = promoCode ? await usablePromotion(shop, buyer, bag, promoCode) : undefined;
  const pointsBalance = memberId ? await readPointsBalance(shop.db, memberId, region.currency) : 0;
  const voucher = voucherId
    ? await chosenVoucher(shop, buyer, voucherId, pointsBalance)
    : undefined;

  const lines = pricedLines(bag.items, promotion);
  const totals = priceOrder({
    region,
    lines,
    fulfilment,
    isMember: memberId !== null,
    percentOff: promotion?.percentOff,
    voucherValueMinor: voucher?.valueMinor,
    pointsAsked: request.points ?? 0,
    pointsBalance,
  });
  const locationId = isDelivery ? WAREHOUSE : store?.id;
  const quote: Quote = {
    ...totals,
    promoCode: promotion?.code ?? null,
    deliveryDate: isDelivery ? deliveryDateFor(region, shop.clock.now()) : null,
    returnFeeMinor: memberId ? 0 : region.guestReturnFeeMinor,
    shortLines: locationId ? shortLinesAt(locationId, bag.items) : [],
  };
  return { quote, lines, store, promotion, voucher };
}
