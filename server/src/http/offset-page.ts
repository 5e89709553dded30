import { refuse } from '../refusal';

/** Paging by position, for lists that are short or that staff narrow by search. */
export async function offsetPage<T>(
  cursor: string | undefined,
  size: number,
  read: (offset: number, limit: number) => Promise<T[]>,
): Promise<{ items: T[]; nextCursor: string | null }> {
  if (!/^\d{0,7}$/.test(cursor ?? '')) refuse('invalid_request', 'cursor: Not from this list.');
  const offset = Number(cursor ?? 0);
  const rows = await read(offset, size + 1);
  return {
    items: rows.slice(0, size),
    nextCursor: rows.length > size ? String(offset + size) : null,
  };
}
