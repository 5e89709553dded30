import {
  wordsOf,
  type FacetValue,
  type Gender,
  type Range,
  type RangePage,
  type RelatedProducts,
  type Suggestions,
} from '@shop/contract';
import { collectionHolding, describeCollection, liveCollections } from './collections';
import { everyOf } from './index/bits';
import { countReduced, tagFacets } from './index/facets';
import { readFilters, Selection, type TagFilter } from './index/filters';
import { newestOf, pageOf } from './index/paging';
import type { RegionIndex } from './index/region-index';
import { formsOf, synonymsOf } from './index/word-forms';
import { matchingColourway } from './listing';

const RAIL_LENGTH = 12;
const SUGGESTED = { products: 6, categories: 4, collections: 2 };

export function readRange(index: RegionIndex, gender: Range, now: Date): RangePage {
  const selection = new Selection(index, { gender: [gender] });
  const { matches } = selection;
  const facets = tagFacets(selection);
  const shown = new Set<number>();
  /** Gives each doorway its newest product's picture, and no two the same while there is a choice. */
  const pictured = <Value extends FacetValue>(
    name: TagFilter,
    values: Value[],
  ): (Value & { imagePath: string | null })[] =>
    values.map(value => {
      const choice = newestOf(
        index,
        matches.new_intersection(index.tags[name].get(value.value)),
        RAIL_LENGTH,
      );
      const slot = choice.find(other => !shown.has(other)) ?? choice[0];
      if (slot === undefined) return { ...value, imagePath: null };
      shown.add(slot);
      return {
        ...value,
        imagePath:
          index.card(slot).colourways.find(({ imagePath }) => imagePath)?.imagePath ?? null,
      };
    });
  return {
    total: matches.size(),
    reducedCount: countReduced(selection),
    collections: liveCollections(index, now)
      .filter(({ members }) => members.intersects(matches))
      .map(collection => describeCollection(index, collection, now)),
    newIn: newestOf(index, matches, RAIL_LENGTH).map(slot => index.card(slot)),
    categories: pictured('category', facets.category),
    sports: pictured('sport', facets.sport),
    ageBands: pictured('ageBand', facets.ageBand),
  };
}

/** Whether a name has every typed word, as a prefix, a plural or a synonym. */
function nameMatcher(
  { region: { language } }: RegionIndex,
  text: string,
): (name: string) => boolean {
  const typed = wordsOf(text).map(word => {
    const forms = formsOf(word, language);
    return { word, meanings: [...forms, ...synonymsOf(forms, language)] };
  });
  return name => {
    const own = wordsOf(name);
    return (
      typed.length > 0 &&
      typed.every(({ word, meanings }) =>
        own.some(other => other.startsWith(word) || meanings.includes(other)),
      )
    );
  };
}

export function suggest(
  index: RegionIndex,
  query: { q: string; gender?: Gender },
  now: Date,
): Suggestions {
  const filters = readFilters(index, query, now);
  if (!filters.q)
    return { products: [], total: 0, categories: [], collections: [], correctedQuery: null };
  const { tiers, correctedQuery } = filters.q;
  const { matches } = new Selection(index, filters);
  const isMeant = nameMatcher(index, correctedQuery ?? query.q);
  return {
    products: newestOf(index, matches, SUGGESTED.products, tiers).map(slot =>
      index.card(slot, matchingColourway(index, slot, filters)),
    ),
    total: matches.size(),
    categories: tagFacets(new Selection(index, { gender: filters.gender }))
      .category.filter(({ label }) => isMeant(label))
      .slice(0, SUGGESTED.categories)
      .map(({ value, label, count }) => ({ value, label, count })),
    collections: liveCollections(index, now)
      .filter(({ title, season }) => isMeant(`${title} ${season}`))
      .slice(0, SUGGESTED.collections)
      .map(collection => describeCollection(index, collection, now)),
    correctedQuery,
  };
}

/** In stock and for the same people. Similar ones share its category and sport, or else either. */
export function relatedTo(
  index: RegionIndex,
  productId: string,
  slot: number,
  now: Date,
): RelatedProducts {
  const { gender, ageBand, category, sport } = index.entryAt(slot).tags;
  const { tags } = index;
  const peers = everyOf(tags.gender.any(gender), [
    ageBand.length > 0 ? tags.ageBand.any(ageBand) : undefined,
  ]).new_difference(index.soldOut);
  peers.remove(slot);
  const sameKind = tags.category.any(category.slice(-1));
  const sameSport = tags.sport.any(sport);
  const akin = tags.category.any(category).new_union(sameSport);
  const similar = newestOf(index, peers.new_intersection(akin), RAIL_LENGTH, [
    sameKind.new_intersection(sameSport),
    sameKind,
    akin,
  ]);
  const collection = collectionHolding(index, productId, now);
  const items = collection
    ? pageOf(
        index,
        peers.intersection(collection.members),
        { name: 'curated', order: collection.order },
        RAIL_LENGTH,
      ).slots
    : [];
  return {
    collection:
      collection && items.length > 0
        ? {
            id: collection.id,
            title: collection.title,
            items: items.map(other => index.card(other)),
          }
        : null,
    similar: similar.map(other => index.card(other)),
  };
}
