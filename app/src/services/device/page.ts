// What only a browser has. A phone has no tab to title, and its modal takes the Back button itself.
export const setPageTitle: (title: string) => void = () => undefined;
export const setPageLanguage: (language: string) => void = () => undefined;
export const useBrowserBack: (active: boolean, onBack: () => void) => void = () => undefined;

/** Every screen is already in a phone's bundle, so there is nothing to fetch ahead. */
export const prefetchWhenIdle: (loaders: (() => Promise<unknown>)[]) => void = () => undefined;

/** Has the browser ask before the tab is closed or reloaded. Returns what ends that. */
export const warnBeforeUnload: () => (() => void) | undefined = () => undefined;
