// Every browser has Intl.PluralRules; only Hermes needs the polyfill.
export {};
