import { z } from 'zod';
import { MAP_SPANS } from '../rules/geography';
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
  'GET /map': {
    summary: 'The land and borders in a frame, as an SVG path for a 640 by 360 Mercator map',
    access: 'public',
    query: z.object({
      lat: z.coerce.number<number>().int().min(-85).max(85),
      lng: z.coerce.number<number>().int().min(-180).max(180),
      span: z.coerce.number<number>().pipe(z.literal(MAP_SPANS)),
    }),
    response: z.object({ land: z.string() }),
  },
} as const satisfies RouteTable;
