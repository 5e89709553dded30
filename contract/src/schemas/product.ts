import { z } from 'zod';
import {
  GENDERS,
  AGE_BANDS,
  PRODUCT_STATUSES,
  DROP_ACCESS,
  DROP_STATES,
} from '../rules/catalogue-terms';
import { COLOUR_FAMILY_IDS } from '../rules/colours';
import { SIZE_SCALE_IDS } from '../rules/size-scales';
import { instantSchema } from './common';
import { storeSchema } from './shop';

export const dropSchema = z.object({
  id: z.string(),
  productId: z.string(),
  access: z.enum(DROP_ACCESS),
  startsAt: instantSchema,
  memberEarlyAt: instantSchema.nullable(),
  /** Its own end or its collection's, whichever is first. */
  endsAt: instantSchema.nullable(),
  limitPerCustomer: z.int(),
  appOnly: z.boolean(),
  state: z.enum(DROP_STATES),
});
export type Drop = z.infer<typeof dropSchema>;

const priceFields = {
  priceMinor: z.int(),
  /** The struck price. */
  priorPriceMinor: z.int().nullable(),
};

const cardColourwaySchema = z.object({
  id: z.string(),
  /** Empty for a product that comes in no particular colour. */
  name: z.string(),
  /** `#RRGGBB` */
  swatch: z.string().nullable(),
  imagePath: z.string().nullable(),
  alt: z.string(),
});

export const productCardSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Its category's name. */
  kind: z.string(),
  gender: z.enum(GENDERS),
  /** Today's lowest. */
  ...priceFields,
  /** The price reads "from". */
  priceVaries: z.boolean(),
  currency: z.string(),
  /** The colourway to show and open: the first that matches the filters and is in stock. */
  colourwayId: z.string(),
  colourways: z.array(cardColourwaySchema),
  isNew: z.boolean(),
  memberExclusive: z.boolean(),
  soldOut: z.boolean(),
  drop: dropSchema.nullable(),
});
export type ProductCard = z.infer<typeof productCardSchema>;

export const variantSchema = z.object({
  id: z.string(),
  productId: z.string(),
  colourwayId: z.string(),
  sku: z.string(),
  colour: z.string(),
  size: z.string(),
  /** With `size`, gives `sizeValue()` and the EU, UK and US labels of `findSizeRow()`. */
  sizeScale: z.enum(SIZE_SCALE_IDS),
  ...priceFields,
  /** Unreserved units at the best single location. */
  available: z.int(),
  warehouseStock: z.int(),
  /** By store id; a store that has none is left out. */
  storeStock: z.record(z.string(), z.int()),
  maxPerOrder: z.int(),
});
export type Variant = z.infer<typeof variantSchema>;

/** A card with everything else that its page shows. */
export const productSchema = productCardSchema.extend({
  region: z.string(),
  /** Rich text. */
  description: z.string(),
  ageBands: z.array(z.enum(AGE_BANDS)),
  category: z.string(),
  /** From the top of the tree. */
  categoryPath: z.array(z.object({ value: z.string(), label: z.string() })),
  sportTags: z.array(z.string()),
  interestIds: z.array(z.string()),
  imagePaths: z.array(z.string()),
  /** A live collection that holds it. */
  collectionId: z.string().nullable(),
  status: z.enum(PRODUCT_STATUSES),
  createdAt: instantSchema,
  materials: z.string(),
  fit: z.string(),
  manufacturer: z.string(),
  safety: z.string(),
  colourways: z.array(
    cardColourwaySchema.extend({
      family: z.enum(COLOUR_FAMILY_IDS).nullable(),
      imagePaths: z.array(z.string()),
    }),
  ),
  /** By colourway, sizes in order. */
  variants: z.array(variantSchema),
  stores: z.array(storeSchema),
  /** `YYYY-MM-DD`, for an order placed now. */
  deliveryDate: z.iso.date(),
});
export type Product = z.infer<typeof productSchema>;
