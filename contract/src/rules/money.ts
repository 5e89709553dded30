import { localeOf, type RegionLocale } from './locale';

// Building a formatter costs far more than using one, and a grid formats a price for every card.
const formatters = new Map<string, Intl.NumberFormat>();
const knownDecimals = new Map<string, number>();

function formatterFor(locale: string, currency: string): Intl.NumberFormat {
  const key = `${locale} ${currency}`;
  const formatter =
    formatters.get(key) ?? new Intl.NumberFormat(locale, { style: 'currency', currency });
  formatters.set(key, formatter);
  return formatter;
}

/** 2 for pounds, 0 for yen. */
export function currencyDecimals(currency: string): number {
  const decimals =
    knownDecimals.get(currency) ??
    formatterFor('en', currency).resolvedOptions().maximumFractionDigits ??
    2;
  knownDecimals.set(currency, decimals);
  return decimals;
}

/** 100 for pounds, 1 for yen. */
export function minorPerUnit(currency: string): number {
  return 10 ** currencyDecimals(currency);
}

export function formatMoney(minor: number, region: RegionLocale & { currency: string }): string {
  const { currency } = region;
  return formatterFor(localeOf(region), currency).format(minor / minorPerUnit(currency));
}
