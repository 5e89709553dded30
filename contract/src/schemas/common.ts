import { z } from 'zod';

export const idSchema = z.string().min(1).max(64);
export const idParams = z.object({ id: idSchema });
export const regionCodeSchema = z.string().trim().toUpperCase().min(2).max(8);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const instantSchema = z.iso.datetime({ offset: true });
export const cursorSchema = z.string().max(500);

/** An amount in the currency's smallest unit. The cap keeps every sum a safe integer. */
export const minorSchema = z.int().min(0).max(1_000_000_000);

/** One trimmed line of text, which may be empty. */
export const optionalLine = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(max)
    .regex(/^[^\p{Cc}]*$/u, 'Must be one line of text');

/** One trimmed, non-empty line of text. */
export const lineOfText = (max: number): z.ZodString => optionalLine(max).min(1);

/** A query key that may repeat, read as a list. */
export const repeated = <T extends string>(
  item: z.ZodType<T, T>,
): z.ZodType<T[], T | T[] | undefined> =>
  z
    .union([z.array(item).max(100), item.transform(value => [value])])
    .optional()
    .transform(values => values ?? []);

export const listOf = <T extends z.ZodType>(item: T): z.ZodObject<{ items: z.ZodArray<T> }> =>
  z.object({ items: z.array(item) });

export const pageOf = <T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
