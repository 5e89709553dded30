import { z } from 'zod';
import { cursorSchema, idParams, instantSchema, listOf, pageOf } from '../schemas/common';
import { eventCitySchema, eventPageSchema, eventSchema } from '../schemas/event';
import { dropListingSchema, feedItemSchema } from '../schemas/feed';
import {
  chosenInterestsSchema,
  followedInterestsSchema,
  interestSchema,
} from '../schemas/interest';
import { regionQuery } from '../schemas/listing';
import { idempotencyKeySchema } from '../schemas/order';
import { pointsEntrySchema, redemptionSchema, rewardSchema } from '../schemas/reward';
import { storySchema } from '../schemas/story';
import type { RouteTable } from './route-spec';

const pagedQuery = z.object({ cursor: cursorSchema.optional() });
const follow = { access: 'shopper', params: idParams, response: followedInterestsSchema } as const;
const registration = { access: 'member', params: idParams, response: eventSchema } as const;

export const membershipRoutes = {
  'GET /interests': {
    summary: 'The sports, athletes, teams and product lines that can be followed',
    access: 'public',
    query: regionQuery,
    response: listOf(interestSchema),
  },
  'GET /me/interests': {
    summary: 'What the shopper follows in this region',
    access: 'shopper',
    response: followedInterestsSchema,
  },
  'PUT /me/interests': {
    summary: 'Follow exactly these, from 1 to 30',
    access: 'shopper',
    body: chosenInterestsSchema,
    response: followedInterestsSchema,
  },
  'PUT /me/interests/:id': { summary: 'Follow one more', ...follow },
  'DELETE /me/interests/:id': { summary: 'Stop following one', ...follow },
  'GET /feed': {
    summary: 'Stories, drops and products: what the caller follows first, then the newest',
    access: 'visitor',
    query: regionQuery.extend(pagedQuery.shape),
    response: pageOf(feedItemSchema).extend({ followsNothing: z.boolean() }),
  },
  'GET /stories/:id': {
    summary: 'A published story',
    access: 'public',
    params: idParams,
    response: storySchema,
  },
  'GET /drops': {
    summary: 'Drops that have not ended: those to come by start, then those on sale',
    access: 'public',
    query: regionQuery,
    response: listOf(dropListingSchema),
  },
  'GET /me/drop-alerts': {
    summary: 'The drops that the shopper has asked to be told of',
    access: 'shopper',
    response: listOf(dropListingSchema),
  },
  'PUT /me/drop-alerts/:id': {
    summary: 'Notify me of a drop',
    access: 'shopper',
    params: idParams,
  },
  'DELETE /me/drop-alerts/:id': {
    summary: 'Do not notify me of a drop',
    access: 'shopper',
    params: idParams,
  },
  'GET /events': {
    summary: 'Events that have not ended, soonest first',
    access: 'visitor',
    query: regionQuery.extend({
      ...pagedQuery.shape,
      city: z.string().trim().max(80).optional(),
      from: instantSchema.optional(),
      to: instantSchema.optional(),
    }),
    response: eventPageSchema,
  },
  'GET /events/cities': {
    summary: 'The cities that have events',
    access: 'public',
    query: regionQuery,
    response: listOf(eventCitySchema),
  },
  'GET /events/:id': {
    summary: 'An event',
    access: 'visitor',
    params: idParams,
    response: eventSchema,
  },
  'PUT /events/:id/registration': { summary: 'Take a place', ...registration },
  'DELETE /events/:id/registration': { summary: 'Give up a place', ...registration },
  'GET /rewards': {
    summary: 'What points can be redeemed for',
    access: 'public',
    query: regionQuery,
    response: listOf(rewardSchema),
  },
  'POST /rewards/:id/redeem': {
    summary: 'Spend points on a reward. The same key returns the same redemption',
    access: 'member',
    params: idParams,
    headers: z.looseObject({ 'idempotency-key': idempotencyKeySchema.optional() }),
    response: redemptionSchema,
  },
  'GET /me/rewards': {
    summary: "The member's balance, unspent vouchers and experience codes in this currency",
    access: 'member',
    response: listOf(redemptionSchema).extend({ balance: z.int() }),
  },
  'GET /me/points': {
    summary: 'Points earned and spent, newest first',
    access: 'member',
    query: pagedQuery,
    response: pageOf(pointsEntrySchema),
  },
} as const satisfies RouteTable;
