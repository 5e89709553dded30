type Key<Given, Stored> = [
  given: (item: Given) => string | undefined,
  stored: (item: Stored) => string,
];

/** Finds the stored row that each given item stands for, trying one key after another. */
export function pairUp<Given, Stored>(
  given: readonly Given[],
  stored: readonly Stored[],
  keys: Key<Given, Stored>[],
): Map<Given, Stored> {
  const pairs = new Map<Given, Stored>();
  const free = new Set(stored);
  for (const [givenKey, storedKey] of keys) {
    const queues = new Map<string, Stored[]>();
    for (const row of free)
      queues.set(storedKey(row), [...(queues.get(storedKey(row)) ?? []), row]);
    for (const item of free.size > 0 ? given : []) {
      const key = pairs.has(item) ? undefined : givenKey(item);
      const row = key ? queues.get(key)?.shift() : undefined;
      if (!row) continue;
      pairs.set(item, row);
      free.delete(row);
    }
  }
  return pairs;
}
