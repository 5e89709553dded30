import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { productInput, saveAll } from '../../../testing/test-products';
import { countsOf, useCatalogue } from './shopping';

const shopping = useCatalogue();

const [SIZES, COLOURS, SPORTS] = [
  ['S', 'M', 'L'],
  ['red', 'blue', 'black'],
  ['running', 'yoga', 'golf'],
];
const price = fc.constantFrom(1000, 2000, 3000, 4000);
const some = values => fc.subarray(values, { minLength: 1 });
const maybe = (arbitrary, freq = 2) => fc.option(arbitrary, { nil: undefined, freq });
const day = fc
  .integer({ min: -4, max: 2 })
  .map(days => new Date(Date.UTC(2027, 2, 1 + days)).toISOString());
const listOf = arbitrary => fc.array(arbitrary, { minLength: 1, maxLength: 3 });

const variant = fc.record({
  size: fc.constantFrom(...SIZES),
  priceMinor: fc.oneof(fc.constant(null), fc.constant(null), price),
  compareAtMinor: fc.constantFrom(null, null, 2500),
  stock: fc.constantFrom({}, { warehouse: 0 }, { warehouse: 2 }, { 'gb-soho': 1 }),
});
const product = fc.record({
  gender: fc.constantFrom('women', 'men', 'kids', 'unisex'),
  category: fc.constantFrom(['Clothing', 'Tops'], ['Clothing', 'Shorts'], ['Gear']),
  sportTags: fc.subarray(SPORTS),
  priceMinor: price,
  reduction: fc.option(
    day.map(startsAt => ({ priceMinor: 800, startsAt, endsAt: '2027-03-04T00:00:00Z' })),
    { freq: 2 },
  ),
  status: fc.constantFrom('live', 'live', 'live', 'live', 'live', 'draft'),
  liveAt: day,
  colourways: listOf(fc.record({ name: fc.constantFrom(...COLOURS), variants: listOf(variant) })),
});
const query = fc.record(
  {
    gender: maybe(fc.constantFrom('women', 'men', 'kids')),
    category: maybe(some(['clothing', 'tops', 'gear'])),
    sport: maybe(some(SPORTS)),
    size: maybe(some(SIZES)),
    colour: maybe(some(COLOURS)),
    minPrice: maybe(fc.constantFrom(800, 2000)),
    maxPrice: maybe(fc.constantFrom(2000, 3000)),
    reduced: maybe(fc.constant('true')),
    sort: fc.constantFrom('newest', 'price-asc', 'price-desc'),
  },
  { requiredKeys: ['sort'] },
);

/** One row for each variant on offer that passes the filters, with no help from the index. */
function offers(filters) {
  const now = shopping.t.clock.now();
  const passes = (name, condition) =>
    filters[name] === undefined ? sql`true` : condition(filters[name]);
  return sql`(
    select * from (
      select *, min(price) over (partition by id) as lowest from (
        select *, bool_or(stocked) over (partition by id) as buyable from (
          select p.id, gender, "liveAt", "sportTags", array[k.slug, k."parentSlug"] as categories, size, c.name as colour,
            case when cut then v."reducedMinor" else regular end as price,
            case when cut then "priorMinor" > v."reducedMinor" else "compareAtMinor" > regular end as reduced,
            exists (select from stock where "variantId" = v.id and "onHand" > reserved) as stocked
          from products p join variants v on v."productId" = p.id join colourways c on c.id = v."colourwayId"
          join categories k on k.slug = p.category,
          lateral (select coalesce(v."priceMinor", p."priceMinor") as regular, "reducedFrom" <= ${now} and ${now} < "reducedUntil" as cut) as terms
          where status = 'live' and "liveAt" <= ${now} and not v.retired
        ) as every_variant
      ) as known where stocked or not buyable
    ) as offered
    where ${passes('gender', gender => sql`(gender = ${gender} or (gender = 'unisex' and ${gender} <> 'kids'))`)}
      and ${passes('category', slugs => sql`categories && ${slugs}`)}
      and ${passes('sport', tags => sql`"sportTags" && ${tags}`)}
      and ${passes('size', sizes => sql`stocked and size = any(${sizes})`)}
      and ${passes('colour', colours => sql`colour = any(${colours})`)}
      and ${passes('minPrice', min => sql`price >= ${min}`)}
      and ${passes('maxPrice', max => sql`price <= ${max}`)}
      and ${passes('reduced', () => sql`reduced`)}
  ) as offers`;
}

const ORDERS = { newest: '"liveAt" desc', 'price-asc': 'lowest', 'price-desc': 'lowest desc' };
const VALUES = {
  size: `case when stocked then array[case gender when 'kids' then 'kidsClothing:' else 'clothing:' end || size] end`,
  colour: 'array[colour]',
  sport: '"sportTags"',
  category: 'categories',
};

async function bySql(filters) {
  const run = async statement => (await statement.execute(shopping.t.shop.db)).rows;
  const items = await run(sql`
    select id, lowest as "priceMinor", coalesce(bool_or(reduced), false) as reduced from ${offers(filters)}
    group by id, lowest, buyable, "liveAt" order by buyable desc, ${sql.raw(ORDERS[filters.sort])}, id`);
  const facets = {};
  for (const [name, values] of Object.entries(VALUES)) {
    facets[name] = countsOf(
      await run(sql`
      select value, count(distinct id) from ${offers({ ...filters, [name]: undefined })}, unnest(${sql.raw(values)}) as value
      where value is not null group by value`),
    );
  }
  return {
    items: items.map(({ id, priceMinor }) => [id, priceMinor]),
    total: items.length,
    reducedCount: items.filter(item => item.reduced).length,
    facets,
  };
}

async function byIndex(filters) {
  const given = JSON.parse(JSON.stringify(filters));
  const { items, total, reducedCount, facets, ...first } = await shopping.list(given);
  for (let cursor = first.nextCursor; cursor;) {
    const page = await shopping.list({ ...given, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  const counted = Object.keys(VALUES).map(name => [
    name,
    countsOf(facets[name].filter(({ count }) => count)),
  ]);
  return {
    items: items.map(({ id, priceMinor }) => [id, priceMinor]),
    total,
    reducedCount,
    facets: Object.fromEntries(counted),
  };
}

test('the index agrees with plain SQL on items, order and counts, through edits, sales and time', async () => {
  for (const seed of [1, 2, 3]) {
    const products = fc.sample(product, { seed, numRuns: 90 - seed * 15 });
    await saveAll(
      shopping.t,
      products.map((details, at) => productInput({ ...details, handle: `p${at}` })),
      { stock: 'all' },
    );
    await shopping.list();
    await sql`update stock set reserved = "onHand" where "variantId" in (
      select v.id from variants v join products p on p.id = "productId" where handle like ${`%${seed}`})`.execute(
      shopping.t.shop.db,
    );
    shopping.t.clock.advance({ days: 1 });
    const agrees = async filters => {
      expect(await byIndex(filters)).toEqual(await bySql(filters));
    };
    await agrees({ sort: 'price-desc' });
    await fc.assert(fc.asyncProperty(query, agrees), { seed, numRuns: 30 });
  }
}, 120_000);
