import {
  formatMoney,
  isPayLater,
  isToPay,
  lastReturnDay,
  localeOf,
  type CancelReason,
  type OrderMove,
  type Region,
  type Tracking,
} from '@shop/contract';
import type { MailBlock, MailContent } from '../../mail/layout';
import type { Shop } from '../../shop';
import { orderLinkBlock } from '../orders/order-mail';
import { ORDER_MAIL_WORDS } from '../orders/order-mail-words';
import type { OrderRow } from '../orders/order-store';
import { PROGRESS_WORDS } from './progress-words';

export type Progress = Exclude<OrderMove['to'], 'cancelled'>;

export function trackingBlocks(tracking: Tracking | null, { language }: Region): MailBlock[] {
  if (!tracking) return [];
  const words = PROGRESS_WORDS[language];
  const rows: [string, string][] = [
    [words.carrier, tracking.carrier],
    [words.trackingNumber, tracking.number],
  ];
  return [{ rows }, ...(tracking.url ? [{ link: tracking.url, label: words.track }] : [])];
}

export function moneyBackSentence(order: OrderRow, amountMinor: number, region: Region): string {
  const { owing, refunding } = PROGRESS_WORDS[region.language];
  return (isPayLater(order.paymentMethod) ? owing : refunding)(formatMoney(amountMinor, region));
}

/** The law asks for the date and the time at which a withdrawal came in. */
export function withdrawalSentence(order: OrderRow, region: Region, at: Date): string {
  const { language, timeZone } = region;
  const when = at.toLocaleString(localeOf(region), {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone,
  });
  return PROGRESS_WORDS[language].withdrawn(order.number, when);
}

function progressBlocks(order: OrderRow, step: Progress, region: Region): MailBlock[] {
  const words = PROGRESS_WORDS[region.language];
  const { store, collectionCode } = order;
  const lastDay = lastReturnDay(order, region);
  if (lastDay) {
    const style = { dateStyle: 'long', timeZone: 'UTC' } as const;
    return [words.returnBy(new Date(lastDay).toLocaleDateString(localeOf(region), style))];
  }
  if (store && collectionCode) {
    const place = [words.keptFor, store.name, store.address, store.city, store.hours].join('\n');
    return [place, ORDER_MAIL_WORDS[region.language].showCode, { code: collectionCode }];
  }
  return step === 'shipped' ? trackingBlocks(order.tracking, region) : [words.leavesSoon];
}

export function progressMail(shop: Shop, order: OrderRow, step: Progress): MailContent {
  const region = shop.regions.get(order.region);
  const toPay = ORDER_MAIL_WORDS[region.language].toPay[order.fulfilment];
  return {
    subject: PROGRESS_WORDS[region.language][step](order.number),
    blocks: [
      ...progressBlocks(order, step, region),
      ...(isToPay(order) ? [`${toPay}: ${formatMoney(order.totalMinor, region)}`] : []),
      orderLinkBlock(shop, order),
    ],
  };
}

export function cancellationMail(shop: Shop, order: OrderRow, reason: CancelReason): MailContent {
  const region = shop.regions.get(order.region);
  const words = PROGRESS_WORDS[region.language];
  const isOwed = order.paymentState === 'paid' && order.totalMinor > 0;
  const sentences = [
    reason === 'withdrawal' && withdrawalSentence(order, region, shop.clock.now()),
    words.because[reason],
    isOwed ? moneyBackSentence(order, order.totalMinor, region) : words.nothingCharged,
    order.pointsRedeemed + order.voucherMinor > 0 && words.benefitsBack,
  ];
  return {
    subject: words.cancelled(order.number),
    blocks: [sentences.filter(Boolean).join(' '), orderLinkBlock(shop, order)],
  };
}
