import { z } from 'zod';
import { SIZE_SCALE_IDS } from '../rules/size-scales';
import { cursorSchema, instantSchema, regionCodeSchema, repeated } from './common';
import { AGE_BANDS, GENDERS } from '../rules/catalogue-terms';
import { productCardSchema } from './product';

export const PAGE_SIZE = 24;
export const LONGEST_SEARCH = 200;
export const SORTS = ['newest', 'price-asc', 'price-desc'] as const;
export type Sort = (typeof SORTS)[number];

/** What an empty list can suggest dropping, the least essential first. `price` is both bounds. */
export const FILTER_NAMES = [
  'price',
  'reduced',
  'colour',
  'sport',
  'ageBand',
  'category',
  'size',
  'gender',
  'collection',
  'q',
] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export const regionQuery = z.object({ region: regionCodeSchema });

const filterValue = z.string().max(200);
const priceBound = z.coerce.number<number | string>().int().min(0).optional();
const searchText = z.string().max(LONGEST_SEARCH);

export const listQuerySchema = regionQuery
  .extend({
    gender: z.enum(GENDERS).optional(),
    q: searchText.optional(),
    /** An id or a slug. */
    collection: filterValue.optional(),
    category: repeated(filterValue).optional(),
    sport: repeated(filterValue).optional(),
    /** A facet's value, or a bare label for that size in any scale. */
    size: repeated(filterValue).optional(),
    colour: repeated(filterValue).optional(),
    ageBand: repeated(z.enum(AGE_BANDS)).optional(),
    reduced: z.enum(['true', 'false']).optional(),
    minPrice: priceBound,
    maxPrice: priceBound,
    /** Without one: best match for a search, the curated order for a collection, else newest. */
    sort: z.enum(SORTS).optional(),
    cursor: cursorSchema.optional(),
  })
  .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
    path: ['minPrice'],
    message: 'Must not be above maxPrice',
  });
export type ListQuery = z.output<typeof listQuerySchema>;

const facetValueSchema = z.object({ value: z.string(), label: z.string(), count: z.int() });
export type FacetValue = z.infer<typeof facetValueSchema>;

/** Counts ignore their own filter. A value that gives nothing is listed only while it is chosen. */
export const facetsSchema = z.object({
  /** In order, scale by scale. `SIZE_SCALES[scale].name` heads a group. */
  size: z.array(facetValueSchema.extend({ scale: z.enum(SIZE_SCALE_IDS) })),
  colour: z.array(facetValueSchema.extend({ swatch: z.string() })),
  sport: z.array(facetValueSchema),
  /** Each parent before its children. */
  category: z.array(facetValueSchema.extend({ parent: z.string().nullable() })),
  ageBand: z.array(facetValueSchema),
  gender: z.array(facetValueSchema),
});
export type Facets = z.infer<typeof facetsSchema>;

export const productListSchema = z.object({
  items: z.array(productCardSchema),
  total: z.int(),
  nextCursor: z.string().nullable(),
  facets: facetsSchema,
  /** What `reduced=true` gives. */
  reducedCount: z.int(),
  /** Of the results without their price bounds. */
  priceRange: z.object({ minMinor: z.int(), maxMinor: z.int() }).nullable(),
  /** "Showing results for", when a word was corrected. */
  correctedQuery: z.string().nullable(),
  /** For an empty list: the filters to drop, usually one, and how many products that gives. */
  widen: z.object({ drop: z.array(z.enum(FILTER_NAMES)), total: z.int() }).nullable(),
});
export type ProductList = z.infer<typeof productListSchema>;

export const collectionSchema = z.object({
  id: z.string(),
  region: z.string(),
  slug: z.string(),
  title: z.string(),
  season: z.string(),
  copy: z.string(),
  heroPath: z.string().nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  state: z.enum(['upcoming', 'live', 'ended']),
  /** 0 unless it is live. */
  productCount: z.int(),
});
export type Collection = z.infer<typeof collectionSchema>;

export const collectionPageSchema = collectionSchema.extend({
  /** In the curated order. `GET /products?collection=` lists them as cards. */
  productIds: z.array(z.string()),
  /** The tabs that have something. */
  genders: z.array(facetValueSchema),
});
export type CollectionPage = z.infer<typeof collectionPageSchema>;

const doorwaySchema = facetValueSchema.extend({ imagePath: z.string().nullable() });
export type Doorway = z.infer<typeof doorwaySchema>;

export const rangePageSchema = z.object({
  total: z.int(),
  reducedCount: z.int(),
  /** Live, with something for this range, the one that ends first leading. */
  collections: z.array(collectionSchema),
  newIn: z.array(productCardSchema),
  categories: z.array(doorwaySchema.extend({ parent: z.string().nullable() })),
  sports: z.array(doorwaySchema),
  ageBands: z.array(doorwaySchema),
});
export type RangePage = z.infer<typeof rangePageSchema>;

export const suggestionQuerySchema = regionQuery.extend({
  q: searchText,
  gender: z.enum(GENDERS).optional(),
});

export const suggestionsSchema = z.object({
  products: z.array(productCardSchema),
  /** How many products the search itself gives. */
  total: z.int(),
  categories: z.array(facetValueSchema),
  collections: z.array(collectionSchema),
  correctedQuery: z.string().nullable(),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;

export const relatedProductsSchema = z.object({
  collection: z
    .object({ id: z.string(), title: z.string(), items: z.array(productCardSchema) })
    .nullable(),
  similar: z.array(productCardSchema),
});
export type RelatedProducts = z.infer<typeof relatedProductsSchema>;
