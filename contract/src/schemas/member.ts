import { z } from 'zod';
import { ROLES } from '../rules/roles';
import { instantSchema } from './common';

export const memberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  region: z.string(),
  city: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  /** Where staff roles apply, whichever region the member shops in. */
  staffRegion: z.string().nullable(),
  storeId: z.string().nullable(),
  interestIds: z.array(z.string()),
  memberSince: instantSchema,
  /** In the currency of the session's region. */
  pointsBalance: z.int(),
});
export type Member = z.infer<typeof memberSchema>;

export const signedInSchema = z.object({
  token: z.string(),
  member: memberSchema,
  isNewMember: z.boolean(),
});
export type SignedIn = z.infer<typeof signedInSchema>;
