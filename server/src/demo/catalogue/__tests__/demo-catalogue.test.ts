import { WAREHOUSE } from '@shop/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestShop, type TestShop } from '../../../testing/test-shop';
import { DEMO_REGIONS, DEMO_STORES } from '../../regions';
import { ticketPrice } from '../prices';
import { designRange } from '../range';
import { seasonsAround } from '../seasons';

const distinct = (values: unknown[]) => new Set(values).size;

describe('a stocked demo shop', () => {
  let t: TestShop;
  beforeAll(async () => {
    t = await startTestShop({ stocked: true });
  }, 120_000);
  afterAll(() => t.close());

  describe.each(DEMO_REGIONS.map(({ code }) => code))('in %s', region => {
    const products = () => t.shop.db.selectFrom('products').where('products.region', '=', region);

    it('sells at least 240 products, for everyone and for eight sports or more', async () => {
      const live = await products()
        .selectAll()
        .where('status', '=', 'live')
        .where('liveAt', '<=', t.clock.now())
        .execute();
      expect(live.length).toBeGreaterThanOrEqual(240);
      expect(distinct(live.map(each => each.title))).toBe(live.length);
      expect(distinct(live.map(each => each.gender))).toBe(4);
      expect(distinct(live.flatMap(each => each.ageBands))).toBe(3);
      expect(distinct(live.flatMap(each => each.sportTags))).toBeGreaterThanOrEqual(8);
      expect(live.filter(each => each.memberExclusive).length).toBeGreaterThan(5);
      expect(live.filter(each => each.reducedMinor).length).toBeGreaterThan(15);
      const departments = await t.shop.db
        .selectFrom('categories')
        .select('name')
        .where('region', '=', region)
        .where('parentSlug', 'is', null)
        .orderBy('position')
        .execute();
      expect(departments.map(({ name }) => name)).toEqual(
        region === 'DE'
          ? ['Schuhe', 'Bekleidung', 'Ausrüstung', 'Accessoires']
          : ['Shoes', 'Clothing', 'Training gear', 'Accessories'],
      );
    });

    it('pictures every colourway in two views or more', async () => {
      const colourways = await products()
        .innerJoin('colourways', 'productId', 'products.id')
        .select('imagePaths')
        .execute();
      expect(colourways.length).toBeGreaterThanOrEqual(480);
      expect(colourways.filter(({ imagePaths }) => imagePaths.length < 2)).toEqual([]);
      expect(
        colourways.flatMap(each => each.imagePaths).filter(path => !t.shop.media.has(path)),
      ).toEqual([]);
    });

    it('has low, sold-out and pickup-only products, and stock in every store', async () => {
      const holdings = await products()
        .innerJoin('variants', 'variants.productId', 'products.id')
        .leftJoin('stock', 'variantId', 'variants.id')
        .select([
          sql<number>`coalesce(max("onHand"), 0)`.as('most'),
          sql<
            string[]
          >`coalesce(array_agg(distinct "locationId"::text) filter (where "onHand" > 0), '{}')`.as(
            'places',
          ),
        ])
        .groupBy('products.id')
        .execute();
      const stores = DEMO_STORES.filter(store => store.region === region).map(({ id }) => id);
      expect(holdings.some(({ most }) => most === 0)).toBe(true);
      expect(holdings.some(({ most }) => most > 0 && most <= 3)).toBe(true);
      expect(holdings.some(({ most, places }) => most > 0 && !places.includes(WAREHOUSE))).toBe(
        true,
      );
      expect(new Set(holdings.flatMap(({ places }) => places))).toEqual(
        new Set([WAREHOUSE, ...stores]),
      );
    });

    it('has open, members-only, early-access and upcoming drops, and four collections', async () => {
      const now = t.clock.now();
      const drops = await products()
        .innerJoin('drops', 'productId', 'products.id')
        .selectAll('drops')
        .execute();
      const states = drops.map(
        ({ access, startsAt, memberEarlyAt }) =>
          `${access} ${(memberEarlyAt ?? startsAt) <= now ? 'open' : 'upcoming'}`,
      );
      expect(states).toEqual(
        expect.arrayContaining(['all open', 'members open', 'membersEarly open', 'all upcoming']),
      );
      const collections = await t.shop.db
        .selectFrom('collections')
        .selectAll()
        .where('region', '=', region)
        .execute();
      expect(
        collections.filter(each => each.heroPath && each.productIds.length >= 24),
      ).toHaveLength(4);
    });
  });
});

describe('the demo range', () => {
  it('has two live collections, one upcoming and one ended on every day of a leap year', () => {
    for (let day = 1; day <= 366; day++) {
      const now = new Date(Date.UTC(2028, 0, day));
      const states = seasonsAround(now).map(({ startsAt, endsAt }) => {
        if (now < startsAt) return 'upcoming';
        return now < endsAt ? 'live' : 'ended';
      });
      expect(states).toEqual(['live', 'live', 'upcoming', 'ended']);
    }
  });

  it.each([
    ['2027-01-06', 'winter 2027'],
    ['2027-03-01', 'spring 2027'],
    ['2027-11-30', 'autumn 2027'],
    ['2027-12-01', 'winter 2028'],
  ])('leads on %s with %s', (day, expected) => {
    const [{ scene, year }] = seasonsAround(new Date(day));
    expect(`${scene} ${year}`).toBe(expected);
  });

  it.each(['women', 'men', 'kids'])('never puts one colour twice in a row under %s', tab => {
    const shown = designRange().filter(
      ({ audience: { gender } }) => gender === tab || (gender === 'unisex' && tab !== 'kids'),
    );
    expect(
      shown.filter((style, index) => style.schemes[0] === shown[index + 1]?.schemes[0]),
    ).toEqual([]);
  });

  it('prices to the points of each currency', () => {
    expect(['GBP', 'USD', 'EUR', 'JPY'].map(currency => ticketPrice(120, currency))).toEqual([
      12000, 14500, 13995, 19800,
    ]);
  });
});
