import { z } from 'zod';
import { COLOUR_FAMILY_IDS } from '../rules/colours';
import { FIELD_FAULTS } from '../rules/field-faults';
import { STAFF_ROLES } from '../rules/roles';
import {
  cursorSchema,
  emailSchema,
  idSchema,
  instantSchema,
  lineOfText,
  minorSchema,
  regionCodeSchema,
  repeated,
} from './common';
import { eventFieldsSchema } from './event';
import { colourwayInputSchema, productInputSchema, variantInputSchema } from './product-input';
import { rewardFieldsSchema } from './reward';
import { storeSchema } from './shop';

export const STAFF_PAGE_SIZE = 50;

export const staffListQuery = z.object({
  q: z.string().trim().max(100).default(''),
  /** Only these records, for a form that shows what it refers to. */
  id: repeated(idSchema),
  cursor: cursorSchema.optional(),
});

export const RECORD_STATES = ['draft', 'scheduled', 'live', 'ended', 'archived', 'closed'] as const;

/** A record of any kind, as a list shows it. */
export const staffRowSchema = z.object({
  id: z.string(),
  title: z.string(),
  detail: z.string().nullable(),
  /** Values of the record's choice fields, such as its kind, which the app words. */
  tags: z.array(z.string()),
  imagePath: z.string().nullable(),
  state: z.enum(RECORD_STATES).nullable(),
  startsAt: instantSchema.nullable(),
  amountMinor: z.int().nullable(),
});
export type StaffRow = z.infer<typeof staffRowSchema>;

const staffVariantSchema = variantInputSchema.extend({
  /** `stock` as it was read. Only the difference is applied, so sales made meanwhile still count. */
  seenStock: variantInputSchema.shape.stock.unwrap().optional(),
});

export const staffProductSchema = productInputSchema.omit({ id: true }).extend({
  colourways: z
    .array(colourwayInputSchema.extend({ variants: z.array(staffVariantSchema).min(1).max(300) }))
    .min(1)
    .max(300),
});

const useLimit = z.int().min(1).max(100_000_000).nullable().default(null);

export const promotionFieldsSchema = z
  .object({
    code: z
      .string()
      .trim()
      .toUpperCase()
      .min(1)
      .max(40)
      .regex(/^[A-Z0-9_-]*$/, FIELD_FAULTS.notACode),
    percentOff: z.int().min(1).max(100),
    validFrom: instantSchema,
    /** The first instant at which the code no longer works. */
    validTo: instantSchema.nullable().default(null),
    minSubtotalMinor: minorSchema.default(0),
    totalLimit: useLimit,
    perCustomerLimit: useLimit,
    membersOnly: z.boolean().default(false),
    appOnly: z.boolean().default(false),
    includesDrops: z.boolean().default(false),
  })
  .refine(({ validFrom, validTo }) => !validTo || Date.parse(validFrom) < Date.parse(validTo), {
    path: ['validTo'],
    message: FIELD_FAULTS.endsTooSoon,
  });

export const staffEventSchema = eventFieldsSchema.refine(
  ({ startsAt, endsAt }) => Date.parse(startsAt) < Date.parse(endsAt),
  { path: ['endsAt'], message: FIELD_FAULTS.endsTooSoon },
);

export const staffRewardSchema = rewardFieldsSchema.refine(
  ({ kind, valueMinor }) => (kind === 'voucher') === (valueMinor !== null),
  { path: ['valueMinor'], message: FIELD_FAULTS.voucherValue },
);

export const colourNameFieldsSchema = z.object({
  name: lineOfText(200).regex(/[\p{L}\p{N}]/u, FIELD_FAULTS.noWord),
  family: z.enum(COLOUR_FAMILY_IDS),
});

export const storeFieldsSchema = storeSchema
  .omit({ id: true, region: true })
  .extend({ open: z.boolean().default(true) });

export const teamFieldsSchema = z
  .object({
    email: emailSchema,
    roles: z.array(z.enum(STAFF_ROLES)).min(1).max(STAFF_ROLES.length),
    staffRegion: regionCodeSchema,
    storeId: idSchema.nullable().default(null),
  })
  .refine(({ roles, storeId }) => storeId !== null || !roles.includes('associate'), {
    path: ['storeId'],
    message: FIELD_FAULTS.needsStore,
  });
