import { z } from 'zod';
import { bagLineChangeSchema, bagSchema } from '../schemas/bag';
import {
  checkoutOptionsSchema,
  promoCodeSchema,
  quoteRequestSchema,
  quoteSchema,
} from '../schemas/checkout';
import { idParams, idSchema, pageOf } from '../schemas/common';
import { idempotencyKeySchema, orderRequestSchema, orderSchema } from '../schemas/order';
import type { RouteTable } from './route-spec';

/** Lets whoever holds an order's link reach it, with or without a token. */
export const orderKeyQuery = z.object({ key: z.string().max(100).optional() });

export const checkoutRoutes = {
  'GET /bag': {
    summary: "The shopper's bag in this region, at today's prices and stock",
    access: 'shopper',
    response: bagSchema,
  },
  'PUT /bag/lines/:variantId': {
    summary: "Set a line's quantity, or change its size",
    access: 'shopper',
    params: z.object({ variantId: idSchema }),
    body: bagLineChangeSchema,
    response: bagSchema,
  },
  'PUT /bag/promo': {
    summary: 'Keep a promo code on the bag',
    access: 'shopper',
    body: z.object({ code: promoCodeSchema }),
    response: bagSchema,
  },
  'DELETE /bag/promo': {
    summary: 'Take the promo code off the bag',
    access: 'shopper',
    response: bagSchema,
  },
  'GET /checkout': {
    summary: 'The ways to receive and pay for this bag',
    access: 'shopper',
    response: checkoutOptionsSchema,
  },
  'POST /checkout/quote': {
    summary: 'Price the bag; nothing is held',
    access: 'shopper',
    body: quoteRequestSchema,
    response: quoteSchema,
  },
  'DELETE /me/saved-card': { summary: "Forget the member's remembered cards", access: 'member' },
  'POST /orders': {
    summary:
      'Place the order and pay. The same key returns the same order, paid, pending or failed',
    access: 'shopper',
    headers: z.looseObject({ 'idempotency-key': idempotencyKeySchema }),
    body: orderRequestSchema,
    response: orderSchema,
  },
  'GET /orders': {
    summary: "The shopper's orders, newest first, or the one placed with an idempotency key",
    access: 'shopper',
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
      idempotencyKey: idempotencyKeySchema.optional(),
    }),
    response: pageOf(orderSchema),
  },
  'GET /orders/:id': {
    summary: "An order, for its shopper or with its link's key",
    access: 'visitor',
    params: idParams,
    query: orderKeyQuery,
    response: orderSchema,
  },
  'POST /orders/:id/payment/resume': {
    summary: 'Ask the gateway about a pending order and carry on; safe to poll',
    access: 'visitor',
    params: idParams,
    query: orderKeyQuery,
    response: orderSchema,
  },
  'POST /orders/:id/payment/cancel': {
    summary: 'Give up a pending order. If the gateway has the money already, it comes back paid',
    access: 'visitor',
    params: idParams,
    query: orderKeyQuery,
    response: orderSchema,
  },
} as const satisfies RouteTable;
