import { z } from 'zod';
import { LANGUAGES, SIZE_SYSTEMS } from '../rules/locale';
import { emailSchema, idSchema, instantSchema, lineOfText, minorSchema } from './common';

export const regionSchema = z.object({
  code: z.string().regex(/^[A-Z]{2,8}$/),
  name: lineOfText(60),
  countries: z
    .array(z.string().regex(/^[A-Z]{2}$/))
    .min(1)
    .max(60),
  currency: z.string().regex(/^[A-Z]{3}$/),
  language: z.enum(LANGUAGES),
  timeZone: lineOfText(60),
  sizeSystem: z.enum(SIZE_SYSTEMS),
  /** Hundredths of a percent. Prices include it; it is shown on the receipt. */
  taxRateBps: z.int().min(0).max(10_000),
  deliveryFeeMinor: minorSchema,
  freeDeliveryFromMinor: minorSchema,
  /** Local time of day, `HH:MM`, from which an order counts as the next working day's. */
  orderCutOff: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  deliveryWorkingDays: z.int().min(0).max(60),
  guestReturnFeeMinor: minorSchema,
  /** The gateway's method ids, plus `payOnCollection` and `payOnDelivery`. */
  paymentMethods: z.array(idSchema).max(20),
  welcomeBonusPoints: z.int().min(0).max(1_000_000),
  /** EU consumer law: shoppers are offered "Withdraw from contract". */
  offersWithdrawal: z.boolean(),
  seller: z.object({
    name: lineOfText(120),
    address: lineOfText(300),
    email: emailSchema,
    taxNumber: z.string().trim().max(40),
  }),
});
export type Region = z.infer<typeof regionSchema>;

export const storeSchema = z.object({
  id: idSchema,
  region: z.string(),
  name: lineOfText(80),
  address: lineOfText(200),
  city: lineOfText(80),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  hours: lineOfText(200),
});
export type Store = z.infer<typeof storeSchema>;

export const shopInfoSchema = z.object({
  name: z.string(),
  demo: z.boolean(),
  regions: z.array(regionSchema),
  signInProviders: z.array(z.object({ id: z.string(), label: z.string() })),
  now: instantSchema,
});
export type ShopInfo = z.infer<typeof shopInfoSchema>;
