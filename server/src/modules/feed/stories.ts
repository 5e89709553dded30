import type { Story, StorySummary } from '@shop/contract';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../db/database';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { INTEREST_COLUMNS } from '../interests/follows';

const SUMMARY_COLUMNS = [
  'id',
  'region',
  'kind',
  'title',
  'summary',
  'mediaPaths',
  'interestIds',
  'publishedAt',
] as const;

function published(db: Db, now: Date) {
  return db
    .selectFrom('stories')
    .where('status', '=', sql.lit('published'))
    .where('publishedAt', '<=', now);
}

export interface StoryRun {
  region: string;
  interestIds: string[];
  /** Whether the run is of the stories that share one of `interestIds`, or of the others. */
  followed: boolean;
  after?: { publishedAt: string; id: string };
  limit: number;
}

export async function newestStories(db: Db, run: StoryRun, now: Date): Promise<StorySummary[]> {
  const { region, interestIds, followed, after, limit } = run;
  const sharesInterest = sql<SqlBool>`"interestIds" && ${interestIds}`;
  const rows = await published(db, now)
    .select(SUMMARY_COLUMNS)
    .where('region', '=', region)
    .where(followed ? sharesInterest : sql<SqlBool>`not (${sharesInterest})`)
    .$if(!!after, query =>
      query.where(sql<SqlBool>`("publishedAt", id) < (${after?.publishedAt}, ${after?.id})`),
    )
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(row => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
}

export async function readStory(shop: Shop, id: string): Promise<Story> {
  const story = await published(shop.db, shop.clock.now())
    .select([...SUMMARY_COLUMNS, 'body', 'productIds', 'status'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!story) refuse('not_found', 'There is no such story.');
  const interests = await shop.db
    .selectFrom('interests')
    .select(INTEREST_COLUMNS)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(story.interestIds))))
    .orderBy('name')
    .execute();
  const products = await shop.catalogue.cardsByIds(story.region, story.productIds);
  return {
    ...story,
    publishedAt: story.publishedAt.toISOString(),
    // A tagged product that is not on sale yet appears nowhere, not even as an id.
    productIds: products.map(product => product.id),
    interests,
    products,
  };
}
