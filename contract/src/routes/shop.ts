import { z } from 'zod';
import { shopInfoSchema } from '../schemas/shop';
import type { RouteTable } from './route-spec';

export const shopRoutes = {
  'GET /health': {
    summary: 'Answers 200 when the shop is ready',
    access: 'public',
    response: z.object({ status: z.literal('ready') }),
  },
  'GET /health/live': {
    summary: 'Answers 200 while the process runs, even without its database',
    access: 'public',
    response: z.object({ status: z.literal('live') }),
  },
  'GET /shop': {
    summary: "The shop's name, regions, sign-in providers and clock",
    access: 'public',
    response: shopInfoSchema,
  },
} as const satisfies RouteTable;
