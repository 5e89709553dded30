import {
  addressLines,
  formatMoney,
  isToPay,
  localeOf,
  orderPath,
  type Region,
} from '@shop/contract';
import memoize from 'lodash/memoize.js';
import type { MailBlock, MailContent } from '../../mail/layout';
import { publicOrigin } from '../../settings';
import type { Shop } from '../../shop';
import { ORDER_MAIL_WORDS } from './order-mail-words';
import type { OrderRow } from './order-store';

const dayFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    }),
);

export function orderLinkBlock(shop: Shop, order: OrderRow): MailBlock {
  const { language } = shop.regions.get(order.region);
  const link = `${publicOrigin(shop.settings)}/${orderPath(order)}`;
  return { link, label: ORDER_MAIL_WORDS[language].viewOrder };
}

function receiptBlocks(order: OrderRow, region: Region): MailBlock[] {
  const words = ORDER_MAIL_WORDS[region.language];
  const money = (minor: number): string => formatMoney(minor, region);
  const deduction = (label: string, minor: number): [string, string][] =>
    minor > 0 ? [[label, money(-minor)]] : [];
  const items = order.lines.map((line): [string, string] => [
    `${line.quantity} × ${[line.title, line.colour, line.size].filter(Boolean).join(', ')}`,
    money(line.unitPriceMinor * line.quantity),
  ]);
  const amounts: [string, string][] = [
    [words.subtotal, money(order.subtotalMinor)],
    ...deduction(`${words.code} ${order.promoCode}`, order.discountMinor),
    ...deduction(words.voucher, order.voucherMinor),
    ...deduction(words.points, order.pointsMinor),
    [words[order.fulfilment], order.deliveryMinor > 0 ? money(order.deliveryMinor) : words.free],
    [isToPay(order) ? words.toPay[order.fulfilment] : words.paid, money(order.totalMinor)],
    [words.taxIncluded, money(order.taxMinor)],
  ];
  return [{ rows: items }, { rows: amounts }];
}

function handoverBlocks(order: OrderRow, region: Region): MailBlock[] {
  const words = ORDER_MAIL_WORDS[region.language];
  const { store, address, deliveryDate, collectionCode } = order;
  if (store && collectionCode) {
    const place = [store.name, store.address, store.city, store.hours];
    return [[words.collectAt, ...place].join('\n'), words.showCode, { code: collectionCode }];
  }
  if (!address || !deliveryDate) return [];
  const day = dayFormat(localeOf(region)).format(new Date(deliveryDate));
  return [[words.arrives(day), ...addressLines(address)].join('\n')];
}

export function confirmationMail(shop: Shop, order: OrderRow): MailContent {
  const region = shop.regions.get(order.region);
  const words = ORDER_MAIL_WORDS[region.language];
  const { number, pointsEarned, returnFeeMinor } = order;
  const { name, address, email, taxNumber } = region.seller;
  const notes = [
    pointsEarned > 0 && (isToPay(order) ? words.willEarn : words.earned)(pointsEarned),
    returnFeeMinor > 0 ? words.returnFee(formatMoney(returnFeeMinor, region)) : words.freeReturns,
    region.offersWithdrawal && words.withdrawal,
  ];
  return {
    subject: words.confirmed(number),
    blocks: [
      words.thanks(number),
      ...handoverBlocks(order, region),
      ...receiptBlocks(order, region),
      notes.filter(Boolean).join(' '),
      orderLinkBlock(shop, order),
      [name, address, email, taxNumber].filter(Boolean).join('\n'),
    ],
  };
}

export function latePaymentMail(shop: Shop, order: OrderRow): MailContent {
  const region = shop.regions.get(order.region);
  const words = ORDER_MAIL_WORDS[region.language];
  return {
    subject: words.refunding(order.number),
    blocks: [words.paidLate(formatMoney(order.totalMinor, region)), orderLinkBlock(shop, order)],
  };
}
