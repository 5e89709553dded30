import { isWithin, type Collection, type CollectionPage } from '@shop/contract';
import { refuse } from '../../refusal';
import { tagFacets } from './index/facets';
import { findCollection, Selection } from './index/filters';
import type { IndexedCollection, RegionIndex } from './index/region-index';

export function describeCollection(
  index: RegionIndex,
  collection: IndexedCollection,
  now: Date,
): Collection {
  const { id, region, slug, title, season, copy, heroPath, startsAt, endsAt, members } = collection;
  const state = isWithin(collection, now) ? 'live' : now < startsAt ? 'upcoming' : 'ended';
  return {
    ...{ id, region, slug, title, season, copy, heroPath, state },
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    productCount: state === 'live' ? members.intersection_size(index.all) : 0,
  };
}

/** The one that ends first leads. */
export function liveCollections(index: RegionIndex, now: Date): IndexedCollection[] {
  return index.collections.filter(collection => isWithin(collection, now));
}

export function collectionHolding(
  index: RegionIndex,
  productId: string,
  now: Date,
): IndexedCollection | undefined {
  const slot = index.slotOf(productId);
  return slot === undefined
    ? undefined
    : liveCollections(index, now).find(({ members }) => members.has(slot));
}

export function listCollections(
  index: RegionIndex,
  now: Date,
): Record<'items' | 'upcoming', Collection[]> {
  const all = index.collections.map(collection => describeCollection(index, collection, now));
  return {
    items: all.filter(({ state }) => state === 'live'),
    upcoming: all.filter(({ state }) => state === 'upcoming'),
  };
}

export function readCollection(index: RegionIndex, idOrSlug: string, now: Date): CollectionPage {
  const collection = findCollection(index, idOrSlug) ?? refuse('not_found', 'No such collection.');
  const described = describeCollection(index, collection, now);
  if (described.state !== 'live') return { ...described, productIds: [], genders: [] };
  return {
    ...described,
    productIds: collection.productIds.filter(id => index.slotOf(id) !== undefined),
    genders: tagFacets(new Selection(index, { collection })).gender,
  };
}
