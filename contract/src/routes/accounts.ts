import { z } from 'zod';
import { emailSchema, regionCodeSchema } from '../schemas/common';
import { memberSchema, signedInSchema } from '../schemas/member';
import type { RouteTable } from './route-spec';

export const accountRoutes = {
  'POST /auth/guest': {
    summary: 'Start shopping as a guest',
    access: 'public',
    body: z.object({ region: regionCodeSchema }),
    response: z.object({ token: z.string() }),
  },
  'POST /auth/code': {
    summary: 'Mail a six-digit sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema, region: regionCodeSchema.optional() }),
    status: 202,
  },
  'POST /auth/sign-in': {
    summary: "Sign in or join with a mailed code; a guest's things are merged in",
    access: 'visitor',
    body: z.object({
      email: emailSchema,
      code: z.string().trim().max(20),
      region: regionCodeSchema,
    }),
    response: signedInSchema,
  },
  'POST /auth/sign-out': { summary: 'End this session', access: 'shopper' },
  'GET /me': {
    summary: "This session's region, and its member if signed in",
    access: 'shopper',
    response: z.object({ region: z.string(), member: memberSchema.nullable() }),
  },
  'PUT /me/region': {
    summary: 'Shop in another region; each region keeps its own bag',
    access: 'shopper',
    body: z.object({ region: regionCodeSchema }),
  },
} as const satisfies RouteTable;
