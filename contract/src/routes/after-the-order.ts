import { z } from 'zod';
import { cursorSchema, idParams, idSchema, optionalLine, pageOf } from '../schemas/common';
import {
  orderMoveSchema,
  owedRefundSchema,
  staffOrderSchema,
  staffReturnSchema,
} from '../schemas/fulfilment';
import { idempotencyKeySchema, orderSchema } from '../schemas/order';
import {
  orderReturnsSchema,
  refundSchema,
  returnChoiceSchema,
  returnReceiptSchema,
  returnRequestSchema,
} from '../schemas/returns';
import { orderKeyQuery } from './checkout';
import type { RouteTable } from './route-spec';

const ownOrder = { access: 'visitor', params: idParams, query: orderKeyQuery } as const;

const pageQuery = z.object({ cursor: cursorSchema.regex(/^\w+$/).optional() });

/** `q` is a whole number as printed. It finds its match in any status. */
const queueQuery = pageQuery.extend({ q: optionalLine(40).optional() });

const orderQueueQuery = queueQuery.extend({ cursor: cursorSchema.regex(/^\d{1,15}$/).optional() });

export const afterTheOrderRoutes = {
  'POST /orders/:id/cancel': {
    summary: 'Cancel an order until it is packed or collected. A repeat changes nothing',
    ...ownOrder,
    response: orderSchema,
  },
  'POST /orders/:id/withdraw': {
    summary: 'Withdraw from the contract until the order ships; later, a return does it',
    ...ownOrder,
    response: orderSchema,
  },
  'GET /orders/:id/returns': {
    summary: "An order's returns, and what can still be returned or exchanged",
    ...ownOrder,
    response: orderReturnsSchema,
  },
  'POST /orders/:id/returns/quote': {
    summary: 'The refund that a return would bring; nothing is held',
    ...ownOrder,
    body: returnChoiceSchema,
    response: refundSchema,
  },
  'POST /orders/:id/returns': {
    summary: 'Ask for a return or an exchange. The same key returns the same request',
    ...ownOrder,
    headers: z.looseObject({ 'idempotency-key': idempotencyKeySchema.optional() }),
    body: returnChoiceSchema,
    response: returnRequestSchema,
  },
  'GET /orders/:id/returns/:returnId/label': {
    summary: "A return's address label",
    ...ownOrder,
    params: idParams.extend({ returnId: idSchema }),
    produces: 'application/pdf',
  },

  'GET /staff/pickups': {
    summary: "The store's pickups, oldest first, or those with an order number or collection code",
    access: ['associate'],
    query: orderQueueQuery.extend({ status: z.enum(['paid', 'readyForPickup']).default('paid') }),
    response: pageOf(staffOrderSchema),
  },
  'GET /staff/deliveries': {
    summary: "The warehouse's orders, oldest first, or the one with an order number",
    access: ['fulfilment'],
    query: orderQueueQuery.extend({
      status: z.enum(['paid', 'packed', 'shipped']).default('paid'),
    }),
    response: pageOf(staffOrderSchema),
  },
  'POST /staff/orders/:id/move': {
    summary: 'Move an order on, or cancel it. A repeat changes nothing',
    access: ['associate', 'fulfilment'],
    params: idParams,
    body: orderMoveSchema,
    response: staffOrderSchema,
  },
  'POST /staff/orders/:id/payment': {
    summary: 'Record the payment taken on collection or delivery',
    access: ['associate', 'fulfilment'],
    params: idParams,
    response: staffOrderSchema,
  },
  'GET /staff/returns': {
    summary: "Returns on their way, oldest first, or an order's by its or a return's number",
    access: ['fulfilment'],
    query: queueQuery,
    response: pageOf(staffReturnSchema),
  },
  'POST /staff/returns/:id/receive': {
    summary: 'Restock what arrived, and refund or exchange it. A repeat changes nothing',
    access: ['fulfilment'],
    params: idParams,
    body: returnReceiptSchema,
    response: staffReturnSchema,
  },
  'GET /staff/refunds': {
    summary: 'Refunds that staff must pay out, oldest first',
    access: ['fulfilment'],
    query: pageQuery,
    response: pageOf(owedRefundSchema),
  },
  'POST /staff/refunds/:id/paid': {
    summary: 'Record that such a refund has been paid out',
    access: ['fulfilment'],
    params: idParams,
  },
} as const satisfies RouteTable;
