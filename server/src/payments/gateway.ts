import type { CardSummary, PaymentMethod } from '@shop/contract';

export interface GatewayMethod extends Partial<Pick<PaymentMethod, 'testCards'>> {
  /** Offered where a region's `paymentMethods` lists it. */
  id: string;
  label: string;
  /** Where the app posts a card. A method without one sends the shopper to the intent's `pageUrl`. */
  tokenUrl?: string;
}

export interface IntentRequest {
  /** An order has one intent at most, and every later call names it by this. */
  orderId: string;
  amountMinor: number;
  currency: string;
  method: string;
  /** From the token address, or an earlier intent's `savedToken`. */
  token: string | null;
  /** The shopper has agreed that this card is remembered. */
  saveCard: boolean;
  /** Such as `de-DE`. */
  locale: string;
  /** Where the gateway's page sends the shopper afterwards. */
  returnUrl: string;
}

export interface Intent {
  id: string;
  /** Only `pending` may still change. */
  status: 'pending' | 'succeeded' | 'declined' | 'cancelled';
  amountMinor: number;
  refundedMinor: number;
  /** A page that waits for the shopper, such as a bank's challenge. */
  pageUrl?: string;
  card?: CardSummary;
  /** Pays again with this card. Only after `saveCard`. */
  savedToken?: string;
}

export interface RefundRequest {
  orderId: string;
  refundId: string;
  amountMinor: number;
}

export interface Notice {
  body: Buffer;
  headers: Record<string, string | string[] | undefined>;
}

/**
 * All that the shop knows of a payment service. Any call may be repeated, also at the same time
 * and from another process. A refusal by the bank is a status; throw only when the outcome is unknown.
 */
export interface PaymentGateway {
  /** No money moves. Shoppers are told so, and a live shop refuses it. */
  test?: boolean;
  methods(region: { code: string; currency: string }): GatewayMethod[];
  /** A repeat for the same order charges nothing more, and returns the intent as it now stands. */
  createIntent(request: IntentRequest): Promise<Intent>;
  /** Null when the gateway has never heard of the order. */
  status(orderId: string): Promise<Intent | null>;
  /** Stops a pending payment if it can, and returns the intent as it then stands. */
  cancel(orderId: string): Promise<Intent | null>;
  /** Resolves once the refund is accepted. A repeat of `refundId` refunds nothing more. */
  refund(request: RefundRequest): Promise<void>;
  /** Null unless the signature holds. `orderId` is left out of a genuine notice of anything else. */
  readNotice(notice: Notice): Promise<{ orderId?: string } | null>;
}

export interface GatewayContext {
  /** Where the gateway posts its notices. */
  noticeUrl: string;
}

/** The default export of the module that `PAYMENT_GATEWAY` names. */
export type GatewayFactory = (context: GatewayContext) => PaymentGateway | Promise<PaymentGateway>;

export const NOTICE_PATH = '/payment-notices';
