import { z } from 'zod';
import { idParams, idSchema, listOf, regionCodeSchema } from '../schemas/common';
import {
  collectionPageSchema,
  collectionSchema,
  listQuerySchema,
  productListSchema,
  rangePageSchema,
  regionQuery,
  relatedProductsSchema,
  suggestionQuerySchema,
  suggestionsSchema,
} from '../schemas/listing';
import { RANGES } from '../rules/catalogue-terms';
import { productSchema } from '../schemas/product';
import { personFieldsSchema, personSchema, sizeChoicesSchema } from '../schemas/saved-sizes';
import { heartSchema, wishlistItemSchema } from '../schemas/wishlist';
import type { RouteTable } from './route-spec';

const productIdParams = z.object({ productId: idSchema });

export const catalogueRoutes = {
  'GET /products': {
    summary: 'List, filter and search products, with counts for every filter',
    access: 'public',
    query: listQuerySchema,
    response: productListSchema,
  },
  'GET /products/:id': {
    summary: "A product with today's prices and live stock. With `region`, only that region's",
    access: 'public',
    params: idParams,
    query: z.object({ region: regionCodeSchema.optional() }),
    response: productSchema,
  },
  'GET /products/:id/related': {
    summary: "Others from a product's collection, and similar ones",
    access: 'public',
    params: idParams,
    response: relatedProductsSchema,
  },
  'GET /suggestions': {
    summary: 'Products, categories and collections for a search being typed',
    access: 'public',
    query: suggestionQuerySchema,
    response: suggestionsSchema,
  },
  'GET /ranges/:gender': {
    summary: 'The landing page of Women, Men or Kids',
    access: 'public',
    params: z.object({ gender: z.enum(RANGES) }),
    query: regionQuery,
    response: rangePageSchema,
  },
  'GET /collections': {
    summary: 'Live collections, and those to come',
    access: 'public',
    query: regionQuery,
    response: listOf(collectionSchema).extend({ upcoming: z.array(collectionSchema) }),
  },
  'GET /collections/:id': {
    summary: 'A collection by id or slug, also when it is upcoming or has ended',
    access: 'public',
    params: idParams,
    query: regionQuery,
    response: collectionPageSchema,
  },
  'GET /sizes': {
    summary: 'The sizes that can be saved for a person, by scale',
    access: 'public',
    query: regionQuery,
    response: listOf(sizeChoicesSchema),
  },
  'GET /me/sizes': {
    summary: 'The people whose sizes the shopper has saved in this region',
    access: 'shopper',
    response: listOf(personSchema),
  },
  'POST /me/sizes': {
    summary: "Save a person's sizes",
    access: 'shopper',
    body: personFieldsSchema,
    response: personSchema,
    status: 201,
  },
  'PUT /me/sizes/:id': {
    summary: "Change a person's nickname or sizes",
    access: 'shopper',
    params: idParams,
    body: personFieldsSchema,
    response: personSchema,
  },
  'DELETE /me/sizes/:id': { summary: 'Forget a person', access: 'shopper', params: idParams },
  'GET /wishlist': {
    summary: "Hearted products in this region, newest first, with today's price and stock",
    access: 'shopper',
    response: listOf(wishlistItemSchema),
  },
  'PUT /wishlist/:productId': {
    summary: 'Heart a product, or change the colourway or size kept with it',
    access: 'shopper',
    params: productIdParams,
    body: heartSchema,
  },
  'DELETE /wishlist/:productId': {
    summary: 'Remove a heart',
    access: 'shopper',
    params: productIdParams,
  },
} as const satisfies RouteTable;
