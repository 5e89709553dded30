import {
  API_PREFIX,
  formatMoney,
  labelPath,
  type Refund,
  type Region,
  type ReturnLine,
} from '@shop/contract';
import type { MailBlock, MailContent } from '../../mail/layout';
import { publicOrigin } from '../../settings';
import type { Shop } from '../../shop';
import { moneyBackSentence, trackingBlocks, withdrawalSentence } from '../fulfilment/progress-mail';
import { orderLinkBlock } from '../orders/order-mail';
import type { OrderRow } from '../orders/order-store';
import type { ReturnRow } from './return-store';
import { RETURN_WORDS } from './return-words';

type Row = [label: string, value: string];

const tableOf = (rows: Row[]): MailBlock[] => (rows.length > 0 ? [{ rows }] : []);

function itemBlocks(lines: ReturnLine[], { language }: Region): MailBlock[] {
  const words = RETURN_WORDS[language];
  const rows = lines
    .filter(line => line.received !== 0)
    .map(({ title, colour, size, quantity, received, replaced, exchangeSize }): Row => [
      `${received ?? quantity} × ${[title, colour, size].filter(Boolean).join(', ')}`,
      exchangeSize && (received === null || replaced)
        ? words.forSize(exchangeSize)
        : words.forRefund,
    ]);
  return tableOf(rows);
}

function refundBlocks(refund: Refund, region: Region): MailBlock[] {
  const words = RETURN_WORDS[region.language];
  const money = (minor: number): string => formatMoney(minor, region);
  const row = (label: string, amount: number, write = money): Row[] =>
    amount === 0 ? [] : [[label, write(amount)]];
  return tableOf([
    ...row(words.goods, refund.goodsMinor),
    ...row(words.delivery, refund.deliveryMinor),
    ...row(words.fee, -refund.feeMinor),
    ...row(words.total, refund.totalMinor),
    ...row(words.voucher, refund.voucherMinor),
    ...row(words.pointsBack, refund.pointsBack, String),
    ...row(words.pointsRemoved, refund.pointsRemoved, String),
  ]);
}

export function requestMail(shop: Shop, order: OrderRow, request: ReturnRow): MailContent {
  const region = shop.regions.get(order.region);
  const words = RETURN_WORDS[region.language];
  const link = publicOrigin(shop.settings) + API_PREFIX + labelPath(order, request.id);
  return {
    subject: request.withdrawal ? words.withdrawn(order.number) : words.requested(request.number),
    blocks: [
      ...(request.withdrawal ? [withdrawalSentence(order, region, request.createdAt)] : []),
      [words.sendTo, region.seller.name, words.title(request.number), region.seller.address].join(
        '\n',
      ),
      ...itemBlocks(request.lines, region),
      ...(request.heldUntil ? [words.held] : []),
      { link, label: words.getLabel },
      ...refundBlocks(request.refund, region),
      orderLinkBlock(shop, order),
    ],
  };
}

export function receiptMail(shop: Shop, order: OrderRow, request: ReturnRow): MailContent {
  const region = shop.regions.get(order.region);
  const words = RETURN_WORDS[region.language];
  const { lines, refund, number, status } = request;
  const sentences = [
    refund.totalMinor > 0 && moneyBackSentence(order, refund.totalMinor, region),
    lines.some(line => line.replaced) &&
      (order.store ? words.sentToStore(order.store.name) : words.sent),
    lines.some(line => line.exchangeVariantId && line.received && !line.replaced) && words.soldOut,
    lines.some(line => line.received !== line.quantity) && words.notAccepted(region.seller.email),
  ];
  return {
    subject: (status === 'rejected' ? words.rejected : words.received)(number),
    blocks: [
      ...sentences.filter(sentence => sentence !== false),
      ...itemBlocks(lines, region),
      ...refundBlocks(refund, region),
      ...trackingBlocks(request.tracking, region),
      orderLinkBlock(shop, order),
    ],
  };
}
