import type { Order } from '@shop/contract';
import type { ColumnType, Generated } from 'kysely';

export interface StoredBagLine {
  quantity: number;
  position: number;
  /** The price when the line was last set. */
  seenPriceMinor: number;
  /** The shopper asked for more than this. */
  capped?: true;
  /** The quantity on this device before a sign-in changed it. */
  mergedFrom?: number;
}

/** By variant id. */
export type StoredBagLines = Record<string, StoredBagLine>;

/** Kept while an order is pending, so that a payment cut off by a crash can be sent again. */
export interface StoredPaymentRequest {
  token: string | null;
  saveCard: boolean;
  returnTo: 'web' | 'app';
}

type OrderTimes =
  'expiresAt' | 'createdAt' | 'paidAt' | 'preparedAt' | 'shippedAt' | 'deliveredAt' | 'cancelledAt';

export interface OrderTables {
  bags: {
    shopperId: string;
    region: string;
    lines: Generated<StoredBagLines>;
    promoCode: string | null;
    version: Generated<number>;
  };
  promotions: {
    id: string;
    region: string;
    /** In capitals. */
    code: string;
    percentOff: number;
    membersOnly: Generated<boolean>;
    appOnly: Generated<boolean>;
    includesDrops: Generated<boolean>;
    validFrom: Date;
    /** The first instant at which the code no longer works. */
    validTo: Date | null;
    minSubtotalMinor: Generated<number>;
    totalLimit: number | null;
    perCustomerLimit: number | null;
    uses: Generated<number>;
    version: Generated<number>;
  };
  orders: Omit<Order, OrderTimes | 'number' | 'lines'> & {
    number: Generated<number>;
    lines: ColumnType<Order['lines'], string, string>;
    shopperId: string | null;
    idempotencyKey: string;
    requestHash: string;
    promotionId: string | null;
    voucherId: string | null;
    paymentRequest: StoredPaymentRequest | null;
    expiresAt: Date | null;
    /** When the gateway is next asked. Set while it might still take money for this order. */
    checkAt: Date | null;
    createdAt: Date;
    paidAt: Date | null;
    preparedAt: Date | null;
    shippedAt: Date | null;
    deliveredAt: Date | null;
    cancelledAt: Date | null;
    /** When its member's account was deleted. */
    erasedAt: Date | null;
  };
  claims: {
    orderId: string;
    kind: 'drop' | 'promo' | 'unpaid';
    subject: string;
    holder: string;
    quantity: number;
  };
  refunds: {
    id: string;
    orderId: string;
    amountMinor: number;
    reason: string;
    tries: Generated<number>;
    /** When it is next sent to the gateway. Null once paid, and for one that staff pay out. */
    dueAt: Date | null;
    createdAt: Date;
    paidAt: Date | null;
  };
  pointsEntries: {
    id: Generated<number>;
    memberId: string;
    currency: string;
    delta: number;
    reason: 'purchase' | 'redeem' | 'refund' | 'bonus';
    orderId: string | null;
    createdAt: Date;
  };
  vouchers: {
    id: string;
    memberId: string;
    currency: string;
    title: string;
    valueMinor: number;
    /** The order that has spent it. */
    orderId: string | null;
    createdAt: Date;
  };
  savedCards: {
    memberId: string;
    region: string;
    method: string;
    token: string;
    brand: string;
    last4: string;
  };
  testPayments: {
    orderId: string;
    id: string;
    status: 'pending' | 'succeeded' | 'declined' | 'cancelled';
    amountMinor: number;
    currency: string;
    token: string | null;
    saveCard: boolean;
    locale: string;
    returnUrl: string;
    succeedsAt: Date | null;
    /** Amounts by refund id. */
    refunds: Generated<Record<string, number>>;
    refundedMinor: Generated<number>;
  };
}
