// Loaded on demand: the route table brings zod and every schema with it.
import { routes, type RouteSpec } from '@shop/contract';
import { isPaged, type StoredQuery } from './stored-cache';

/** An older version of the app may have stored shapes that today's screens cannot draw. */
export function fitsContract({ meta, state: { data } }: StoredQuery): boolean {
  const route: RouteSpec | undefined = meta?.persist && routes[meta.persist];
  const answers = isPaged(data) ? data.pages : [data];
  return answers.every(answer => route?.response?.safeParse(answer).success);
}
