import { z } from 'zod';
import { ROLES } from '../rules/roles';
import { instantSchema, optionalLine } from './common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const notificationSettingsSchema = z.object({
  /** Mail when an order is on its way or delivered. Receipts and refunds are always mailed. */
  orderUpdates: z.boolean(),
  /** Alerts on the device for the drops with Notify me. */
  dropAlerts: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const memberSchema = z.object({
  id: z.string(),
  /** `email|<address>`, or `<issuer>|<subject>` once a sign-in provider is linked. */
  authSubject: z.string(),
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
  notifications: notificationSettingsSchema,
  pushToken: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberDetailsSchema = z.object({
  displayName: optionalLine(100),
  city: optionalLine(80),
});
export type MemberDetails = z.infer<typeof memberDetailsSchema>;

export const memberChangeSchema = z
  .strictObject({
    displayName: memberDetailsSchema.shape.displayName,
    city: memberDetailsSchema.shape.city.nullable(),
    notifications: notificationSettingsSchema.partial().strict(),
    pushToken: optionalLine(4096).nullable(),
  })
  .partial();
export type MemberChange = z.infer<typeof memberChangeSchema>;

export const signedInSchema = z.object({
  token: z.string(),
  member: memberSchema,
  isNewMember: z.boolean(),
});
export type SignedIn = z.infer<typeof signedInSchema>;
