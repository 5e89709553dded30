import type { Bag, BagLine } from '@shop/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRegion } from '../context/region';
import { api } from './api';
import { withEdits, type BagItem, type BagView } from './bag-edits';
import { BAG_KEY, editsHere, queueEdit, sendEdits, storeBag, waitingEdits } from './bag-queue';
import { isOnline } from './online';
import { queryCache } from './query-cache';
import { sessionState } from './session-state';
import { useStore } from './store';

const bagQuery = queryOptions({
  queryKey: BAG_KEY,
  queryFn: ({ signal }) => api('GET /bag', { signal }),
  meta: { persist: 'GET /bag' },
});

export interface BagState {
  query: UseQueryResult<Bag>;
  /** With the shopper's waiting edits in it. Undefined until there is something to show. */
  bag: BagView | undefined;
  /** Whether the server has taken every edit, so that the totals are its own. */
  settled: boolean;
}

export function useBag(): BagState {
  const region = useRegion();
  const { token, member } = useStore(sessionState);
  const query = useQuery({ ...bagQuery, enabled: token !== null });
  const waiting = useStore(waitingEdits);
  const { data } = query;
  const isMember = member !== null;
  const view = useMemo(() => {
    const edits = editsHere(waiting);
    const known = data || !token || edits.length > 0;
    const bag = known ? withEdits(data, edits, { region, isMember }) : undefined;
    return { bag, settled: edits.length === 0 };
  }, [data, waiting, token, region, isMember]);
  return { query, ...view };
}

export function useBagCount(): number {
  return useBag().bag?.itemCount ?? 0;
}

export function refreshBag(): Promise<void> {
  return queryCache.invalidateQueries({ queryKey: BAG_KEY });
}

/** Shows at once, and is sent now or when the device is next online. */
export function setBagLine(item: BagItem, quantity: number, replaces?: string): Promise<void> {
  return queueEdit({ region: sessionState.get().regionCode ?? '', item, quantity, replaces });
}

export type AddResult =
  | { outcome: 'added' | 'queued' | 'refused' }
  /** The bag has as many as can be had; the line's notices say why. */
  | { outcome: 'capped'; line: BagLine };

/** Adds one. A refusal is announced by the queue. */
export async function addToBag(item: BagItem): Promise<AddResult> {
  const isItem = ({ variantId }: BagItem): boolean => variantId === item.variantId;
  const sentLine = (): BagLine | undefined =>
    queryCache.getQueryData(bagQuery.queryKey)?.lines.find(isItem);
  const waitingEdit = () =>
    editsHere()
      .reverse()
      .find(edit => isItem(edit.item));

  if (isOnline() && sessionState.get().token) await queryCache.prefetchQuery(bagQuery);
  const wanted = ((waitingEdit() ?? sentLine())?.quantity ?? 0) + 1;
  await setBagLine(item, wanted);
  const line = sentLine();
  if (waitingEdit()) return { outcome: 'queued' };
  if (line && line.quantity >= wanted) return { outcome: 'added' };
  return line?.notices.length ? { outcome: 'capped', line } : { outcome: 'refused' };
}

export async function applyPromoCode(code: string): Promise<void> {
  await sendEdits();
  await storeBag(await api('PUT /bag/promo', { body: { code } }));
}

export async function removePromoCode(): Promise<void> {
  await storeBag(await api('DELETE /bag/promo'));
}
