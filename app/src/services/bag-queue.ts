import type { Bag } from '@shop/contract';
import { onlineManager } from '@tanstack/react-query';
import { api } from './api';
import { ApiFailure } from './api-failure';
import type { BagEdit } from './bag-edits';
import { isOnline } from './online';
import { queryCache } from './query-cache';
import { onAccountChange, sessionState } from './session-state';
import { accountStorage } from './storage';
import { createStore } from './store';

export const BAG_KEY = ['bag'];

const STORAGE_KEY = 'bag-edits:1';
const RETRY_MS = 5000;

/** Edits that the server has not taken yet, oldest first. */
export const waitingEdits = createStore<BagEdit[]>([]);
/** The last edit that the server refused, for whoever tells the shopper. */
export const refusedEdit = createStore<unknown>(null);

function keep(edits: BagEdit[]): void {
  waitingEdits.set(edits);
  void accountStorage.write(STORAGE_KEY, edits);
}

export function editsHere(edits = waitingEdits.get()): BagEdit[] {
  return edits.filter(edit => edit.region === sessionState.get().regionCode);
}

export async function storeBag(bag: Bag): Promise<void> {
  // A read that began before the change would otherwise land on top of it.
  await queryCache.cancelQueries({ queryKey: BAG_KEY });
  queryCache.setQueryData(BAG_KEY, bag);
}

async function sendAll(): Promise<void> {
  for (let [edit] = editsHere(); edit && isOnline(); [edit] = editsHere()) {
    const { item, quantity, replaces } = edit;
    try {
      const params = { variantId: item.variantId };
      const bag = await api('PUT /bag/lines/:variantId', { params, body: { quantity, replaces } });
      // Signing out meanwhile empties the queue, and that account's bag must not come back.
      if (waitingEdits.get().length > 0) await storeBag(bag);
    } catch (error) {
      if (error instanceof ApiFailure && (error.isPassing || error.code === 'rate_limited')) return;
      refusedEdit.set(error);
      void queryCache.invalidateQueries({ queryKey: BAG_KEY });
    }
    keep(waitingEdits.get().filter(waiting => waiting !== edit));
  }
}

let sending = Promise.resolve();

/** Resolves when the queue is empty, or the server cannot be reached. */
export function sendEdits(): Promise<void> {
  sending = sending.then(sendAll);
  return sending;
}

/** Of several quick changes to one line, only the last is sent. */
export function queueEdit(edit: BagEdit): Promise<void> {
  const isSuperseded = ({ item, replaces }: BagEdit): boolean =>
    item.variantId === edit.item.variantId && !replaces;
  keep([...waitingEdits.get().filter(waiting => !isSuperseded(waiting)), edit]);
  return sendEdits();
}

/** Takes up the edits of an earlier run, and keeps sending until stopped. */
export function startBagQueue(): () => void {
  void accountStorage.read<BagEdit[]>(STORAGE_KEY).then(stored => {
    waitingEdits.set([...(stored ?? []), ...waitingEdits.get()]);
    return sendEdits();
  });
  const retries = setInterval(sendEdits, RETRY_MS);
  const stops = [
    onlineManager.subscribe(() => void sendEdits()),
    onAccountChange(change => change === 'signedOut' && waitingEdits.set([])),
  ];
  return () => {
    clearInterval(retries);
    stops.forEach(stop => stop());
    waitingEdits.set([]);
  };
}
