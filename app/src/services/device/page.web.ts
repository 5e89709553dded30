import { useEffectEvent, useLayoutEffect } from 'react';

export function setPageTitle(title: string): void {
  document.title = title;
}

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

const backHandlers: (() => void)[] = [];
let undoing = false;

// Added before the navigator's listener, so an open sheet can take the step and undo it unseen.
window.addEventListener('popstate', event => {
  const handler = backHandlers.at(-1);
  if (!undoing && !handler) return;
  event.stopImmediatePropagation();
  undoing = !undoing;
  if (!undoing) return;
  history.forward();
  handler?.();
});

export function useBrowserBack(active: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useLayoutEffect(() => {
    if (!active) return;
    const handler = (): void => back();
    backHandlers.push(handler);
    return () => void backHandlers.splice(backHandlers.indexOf(handler), 1);
  }, [active]);
}

const AFTER_FIRST_VIEW_MS = 1200;

export function prefetchWhenIdle(loaders: (() => Promise<unknown>)[]): void {
  // One at a time, so that a tap never waits behind them. A screen that fails here loads when opened.
  const loadAll = async (): Promise<void> => {
    for (const load of loaders) await load().catch(() => undefined);
  };
  setTimeout(() => void loadAll(), AFTER_FIRST_VIEW_MS);
}

export function warnBeforeUnload(): () => void {
  const warn = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
