import { z } from 'zod';
import { COLOUR_FAMILY_IDS } from '../rules/colours';
import { FIELD_FAULTS } from '../rules/field-faults';
import { SIZE_SCALE_IDS } from '../rules/size-scales';
import { idSchema, instantSchema, lineOfText, minorSchema, optionalLine } from './common';
import { AGE_BANDS, DROP_ACCESS, GENDERS, PRODUCT_STATUSES } from '../rules/catalogue-terms';

export const DEFAULT_MAX_PER_ORDER = 10;

const prose = (max: number): z.ZodDefault<z.ZodString> =>
  z
    .string()
    .trim()
    .max(max)
    .refine(text => !text.includes('\0'), 'Must be text')
    .default('');

const isBefore = (first: string, second: string): boolean => Date.parse(first) < Date.parse(second);
const ENDS_AFTER_START = { path: ['endsAt'], message: FIELD_FAULTS.endsTooSoon };

export const variantInputSchema = z.object({
  /** Without one, a variant is recognised by its colourway and size, or else by its SKU. */
  id: idSchema.optional(),
  sku: optionalLine(100).default(''),
  /** Empty means one size. */
  size: optionalLine(60).default(''),
  /** Inferred when left out. */
  sizeScale: z.enum(SIZE_SCALE_IDS).optional(),
  /** Overrides the product's price. A variant at 0 cannot be sold. */
  priceMinor: minorSchema.nullable().default(null),
  compareAtMinor: minorSchema.nullable().default(null),
  maxPerOrder: z.int().min(1).max(999).default(DEFAULT_MAX_PER_ORDER),
  /** Units on hand, by `WAREHOUSE` or store id. */
  stock: z.record(idSchema, z.int().min(0).max(10_000_000)).default({}),
});

export const colourwayInputSchema = z.object({
  /** Without one, a colourway is recognised by its name. */
  id: idSchema.optional(),
  name: optionalLine(200).default(''),
  /** Null follows the name. */
  family: z.enum(COLOUR_FAMILY_IDS).nullable().default(null),
  /** Null takes the family's. */
  swatch: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable()
    .default(null),
  imagePaths: z.array(lineOfText(200)).max(50).default([]),
  alt: optionalLine(500).default(''),
  variants: z.array(variantInputSchema).min(1).max(300),
});

export const reductionSchema = z
  .object({
    /** A variant with a price of its own is reduced in the same proportion. */
    priceMinor: minorSchema.min(1),
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .refine(({ startsAt, endsAt }) => isBefore(startsAt, endsAt), ENDS_AFTER_START);

/** A whole product, as the demo, an import and the staff console write it. */
export const productInputSchema = z.object({
  /** Without one, a product is recognised by its handle. */
  id: idSchema.optional(),
  handle: lineOfText(255),
  title: lineOfText(255),
  description: prose(50_000),
  gender: z.enum(GENDERS).default('unisex'),
  ageBands: z.array(z.enum(AGE_BANDS)).max(AGE_BANDS.length).default([]),
  /** Names from the top of the tree, such as `['Shoes', 'Running shoes']`. */
  category: z.array(lineOfText(100)).max(8).default([]),
  sportTags: z.array(lineOfText(60)).max(30).default([]),
  interestIds: z.array(idSchema).max(30).default([]),
  priceMinor: minorSchema,
  reduction: reductionSchema.nullable().default(null),
  memberExclusive: z.boolean().default(false),
  status: z.enum(PRODUCT_STATUSES).default('live'),
  /** Null means as soon as it is live; a product that has been live keeps its time. */
  liveAt: instantSchema.nullable().default(null),
  materials: prose(2000),
  fit: prose(2000),
  manufacturer: prose(2000),
  safety: prose(5000),
  colourways: z.array(colourwayInputSchema).min(1).max(300),
});

export type ProductInput = z.input<typeof productInputSchema>;
export type ColourwayInput = z.input<typeof colourwayInputSchema>;
export type VariantInput = z.input<typeof variantInputSchema>;
/** A `ProductInput` with its defaults filled in. */
export type WholeProduct = z.output<typeof productInputSchema>;

export const collectionInputSchema = z
  .object({
    slug: z
      .string()
      .max(64)
      .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, FIELD_FAULTS.notASlug),
    title: lineOfText(120),
    season: optionalLine(60).default(''),
    copy: prose(5000),
    heroPath: lineOfText(200).nullable().default(null),
    /** In the order shown. */
    productIds: z.array(idSchema).max(5000),
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .refine(({ startsAt, endsAt }) => isBefore(startsAt, endsAt), ENDS_AFTER_START);
export type CollectionInput = z.input<typeof collectionInputSchema>;

export const dropInputSchema = z
  .object({
    productId: idSchema,
    collectionId: idSchema.nullable().default(null),
    access: z.enum(DROP_ACCESS).default('all'),
    startsAt: instantSchema,
    memberEarlyAt: instantSchema.nullable().default(null),
    endsAt: instantSchema.nullable().default(null),
    limitPerCustomer: z.int().min(1).max(999).default(1),
    appOnly: z.boolean().default(false),
  })
  .refine(({ startsAt, endsAt }) => !endsAt || isBefore(startsAt, endsAt), ENDS_AFTER_START)
  .refine(
    ({ access, memberEarlyAt, startsAt }) =>
      access !== 'membersEarly' || (memberEarlyAt !== null && isBefore(memberEarlyAt, startsAt)),
    { path: ['memberEarlyAt'], message: FIELD_FAULTS.earlyTooLate },
  );
export type DropInput = z.input<typeof dropInputSchema>;
