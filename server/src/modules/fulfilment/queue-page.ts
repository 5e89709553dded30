export const QUEUE_PAGE_SIZE = 30;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** `rows` were read with a limit of one more than a page. */
export function queuePage<T>(rows: T[], cursorOf: (row: T) => string): Page<T> {
  const items = rows.slice(0, QUEUE_PAGE_SIZE);
  const last = rows.length > QUEUE_PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last ? cursorOf(last) : null };
}

/** The order's number in what staff typed: `100001`, `#100001` or `100001-R2`. 0 matches none. */
export function orderNumberIn(typed: string): number {
  return Number(/^#?(\d{1,15})(-?R\d+)?$/i.exec(typed.replaceAll(' ', ''))?.[1] ?? 0);
}
