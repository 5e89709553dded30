import { LRUCache } from 'lru-cache';
import pg from 'pg';

const MOST_STATEMENTS = 600;
const MOST_PARAMETERS = 120;
const PREPARABLE = /^\s*\(?(select|insert|update|delete|with)\b/i;

/**
 * Runs a text that it has seen before as a named statement, which the server parses and plans once.
 * Bulk statements, whose text varies with their rows, would only crowd the others out.
 */
export class PreparedClient extends pg.Client {
  private readonly names = new Map<string, string>();
  private readonly seenOnce = new LRUCache<string, true>({ max: MOST_STATEMENTS });

  override query = ((text: string, values: unknown[] = []) =>
    super.query({ text, values, name: this.nameFor(text, values) })) as pg.Client['query'];

  private nameFor(text: string, values: unknown[]): string | undefined {
    if (values.length > MOST_PARAMETERS) return undefined;
    const known = this.names.get(text);
    if (known || this.names.size >= MOST_STATEMENTS || !PREPARABLE.test(text)) return known;
    if (this.seenOnce.delete(text)) this.names.set(text, `s${this.names.size}`);
    else this.seenOnce.set(text, true);
    return this.names.get(text);
  }
}
