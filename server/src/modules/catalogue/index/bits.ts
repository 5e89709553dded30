import { TypedFastBitSet } from 'typedfastbitset';

/** A set of products, by their slots in one region's index. */
export { TypedFastBitSet as Bits };

export const NOTHING = new TypedFastBitSet();

/** Like `everyOf`, it may return one of the given sets, so its result is only to be read. */
export function anyOf(sets: TypedFastBitSet[]): TypedFastBitSet {
  if (sets.length < 2) return sets[0] ?? NOTHING;
  const longest = sets.reduce((a, b) => (b.words.length > a.words.length ? b : a));
  return sets.reduce((union, set) => (set === longest ? union : union.union(set)), longest.clone());
}

export function everyOf(
  first: TypedFastBitSet,
  others: (TypedFastBitSet | undefined)[],
): TypedFastBitSet {
  let common = first;
  for (const set of others) {
    if (set) common = common === first ? first.new_intersection(set) : common.intersection(set);
  }
  return common;
}

/** For each key, the products that have it. */
export class Postings<Key = string> {
  private readonly sets = new Map<Key, TypedFastBitSet>();

  keys(): Key[] {
    return [...this.sets.keys()];
  }

  get(key: Key): TypedFastBitSet {
    return this.sets.get(key) ?? NOTHING;
  }

  any(keys: readonly Key[]): TypedFastBitSet {
    return anyOf(keys.flatMap(key => this.sets.get(key) ?? []));
  }

  mark(key: Key, slot: number, has: boolean): void {
    const set = this.sets.get(key);
    if (!has) set?.remove(slot);
    else if (set) set.add(slot);
    else this.sets.set(key, new TypedFastBitSet([slot]));
  }
}
