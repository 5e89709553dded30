import { z } from 'zod';
import { EVENT_KINDS } from '../rules/membership';
import { instantSchema, lineOfText, pageOf } from './common';
import { storeSchema } from './shop';

export const eventFieldsSchema = z.object({
  title: lineOfText(120),
  kind: z.enum(EVENT_KINDS),
  description: z.string().max(10_000),
  imagePath: z.string().max(100).nullable(),
  city: lineOfText(80),
  venue: lineOfText(200),
  lat: storeSchema.shape.lat,
  lng: storeSchema.shape.lng,
  startsAt: instantSchema,
  endsAt: instantSchema,
  capacity: z.int().min(1).max(100_000),
});

export const eventSchema = eventFieldsSchema.extend({
  id: z.string(),
  region: z.string(),
  registeredCount: z.int(),
  /** Whether the caller holds a place. */
  registered: z.boolean(),
});
export type LocalEvent = z.infer<typeof eventSchema>;

export const eventPageSchema = pageOf(eventSchema);

export const eventCitySchema = eventFieldsSchema.pick({ city: true, lat: true, lng: true });
export type EventCity = z.infer<typeof eventCitySchema>;
