import SearchableMap from 'minisearch/SearchableMap';
import { Bits } from './bits';
import { KNOWN_WORDS, transpositionsOf } from './word-forms';

/** A product's folded words, each field's joined by spaces. Facts are its category, colours and the like. */
export type Wording = readonly [title: string, facts: string, description: string];
export type Field = 0 | 1 | 2;

/** A short list while few products use the word: most words are rare, and a bitset is never small. */
type Users = number[] | Bits;
const MOST_LISTED = 48;
const MOST_COMPLETIONS = 400;

export class Vocabulary {
  private readonly words = new SearchableMap<(Users | undefined)[]>();
  private readonly exact = new Map<string, (Users | undefined)[]>();

  constructor() {
    for (const word of KNOWN_WORDS) this.entryFor(word);
  }

  replace(slot: number, before: Wording | undefined, after: Wording | undefined): void {
    for (const field of [0, 1, 2] as const) {
      if (before?.[field] === after?.[field]) continue;
      for (const word of before?.[field].match(/\S+/g) ?? []) this.remove(word, field, slot);
      for (const word of after?.[field].match(/\S+/g) ?? []) this.add(word, field, slot);
    }
  }

  /** Adds to `found` the products that have one of these words in this field. */
  collect(words: readonly string[], field: Field, found: Bits): Bits {
    for (const word of words) {
      const users = this.exact.get(word)?.[field];
      if (Array.isArray(users)) for (const slot of users) found.add(slot);
      else if (users) found.union(users);
    }
    return found;
  }

  completions(prefix: string): string[] {
    const found: string[] = [];
    for (const word of this.words.atPrefix(prefix).keys()) {
      if (found.push(word) === MOST_COMPLETIONS) break;
    }
    return found;
  }

  /** The words one typo or one transposition away. */
  neighbours(word: string): string[] {
    const swapped = transpositionsOf(word).filter(other => this.exact.has(other));
    return [...swapped, ...this.words.fuzzyGet(word, 1).keys()].filter(other => other !== word);
  }

  private entryFor(word: string): (Users | undefined)[] {
    let entry = this.exact.get(word);
    if (!entry) {
      entry = [undefined, undefined, undefined];
      this.exact.set(word, entry);
      this.words.set(word, entry);
    }
    return entry;
  }

  private add(word: string, field: Field, slot: number): void {
    const entry = this.entryFor(word);
    const users = entry[field] ?? [];
    if (!Array.isArray(users)) users.add(slot);
    else
      entry[field] = users.length < MOST_LISTED ? users.concat(slot) : new Bits([...users, slot]);
  }

  private remove(word: string, field: Field, slot: number): void {
    const entry = this.entryFor(word);
    const users = entry[field];
    if (Array.isArray(users)) entry[field] = users.filter(user => user !== slot);
    else users?.remove(slot);
  }
}
