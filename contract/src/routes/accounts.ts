import { z } from 'zod';
import { addressChangeSchema, savedAddressSchema } from '../schemas/address';
import { emailSchema, idParams, listOf, regionCodeSchema } from '../schemas/common';
import { memberChangeSchema, memberSchema, signedInSchema } from '../schemas/member';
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
  'POST /auth/providers/:id/start': {
    summary: 'Begin an OpenID Connect sign-in: keep the secret, and open the address in a browser',
    access: 'public',
    params: idParams,
    body: z.object({ returnTo: z.enum(['web', 'app']) }),
    response: z.object({ url: z.string(), secret: z.string() }),
  },
  'GET /auth/providers/:id/return': {
    summary: "The redirect address to register with a provider; it passes the provider's answer on",
    access: 'public',
    params: idParams,
    query: z.object({ state: z.string().regex(/^(web|app)\.[\w-]{1,64}$/) }),
    status: 303,
  },
  'POST /auth/providers/:id/finish': {
    summary: "Sign in or join with a provider's answer; a guest's things are merged in",
    access: 'visitor',
    params: idParams,
    body: z.object({
      answer: z.base64url().max(16_000),
      secret: z.string().max(128),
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
  'PATCH /me': {
    summary: 'Change your name, city, notification settings or push token',
    access: 'member',
    body: memberChangeSchema,
    response: memberSchema,
  },
  'DELETE /me': {
    summary: 'Delete your account; its orders stay, without personal details',
    access: 'member',
  },
  'PUT /me/region': {
    summary: 'Shop in another region; each region keeps its own bag',
    access: 'shopper',
    body: z.object({ region: regionCodeSchema }),
  },
  'GET /me/addresses': {
    summary: 'Your saved addresses, defaults first',
    access: 'member',
    response: listOf(savedAddressSchema),
  },
  'POST /me/addresses': {
    summary: 'Save an address',
    access: 'member',
    body: addressChangeSchema,
    response: savedAddressSchema,
    status: 201,
  },
  'PUT /me/addresses/:id': {
    summary: 'Change a saved address',
    access: 'member',
    params: idParams,
    body: addressChangeSchema,
    response: savedAddressSchema,
  },
  'DELETE /me/addresses/:id': {
    summary: 'Remove a saved address',
    access: 'member',
    params: idParams,
  },
} as const satisfies RouteTable;
