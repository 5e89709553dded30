import { idSchema, instantSchema } from '@shop/contract';
import { z } from 'zod';
import { refuse } from '../../refusal';

const SEPARATOR = '~';

export interface FeedPlace {
  page: number;
  /** Whether the stories that the shopper follows are still being read. */
  followed: boolean;
  after?: { publishedAt: string; id: string };
}

const partsSchema = z.union([
  z.tuple([z.string().regex(/^\d{1,5}$/), z.stringbool()]),
  z.tuple([z.string().regex(/^\d{1,5}$/), z.stringbool(), instantSchema, idSchema]),
]);

export function writeFeedCursor({ page, followed, after }: FeedPlace): string {
  return [page, followed, ...(after ? [after.publishedAt, after.id] : [])].join(SEPARATOR);
}

export function readFeedCursor(cursor: string | undefined): FeedPlace {
  if (!cursor) return { page: 0, followed: true };
  const parts =
    partsSchema.safeParse(cursor.split(SEPARATOR)).data ??
    refuse('invalid_request', 'cursor: Not from this feed.');
  const [page, followed, publishedAt, id] = parts;
  return {
    page: Number(page),
    followed,
    after: publishedAt && id ? { publishedAt, id } : undefined,
  };
}
