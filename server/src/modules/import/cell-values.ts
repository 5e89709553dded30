import { currencyDecimals, minorSchema } from '@shop/contract';
import memoize from 'lodash/memoize.js';
import { fold } from './columns';
import { Unreadable } from './findings';

const MOST_UNITS = 10_000_000;

const PLAIN = /^(\d+)(?:[.,](\d+))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const SIGNED_AMOUNT = /^([^\d\s.,-]*) ?(\d(?:.*\d)?) ?([^\d\s.,-]*)$/;
const CURRENCY_SIGN = /^\p{L}{0,3}\p{Sc}?$/u;

interface Decimal {
  whole: number;
  fraction: string;
}

/** Reads 1299.5, 1299,5, 1,299.50, 1.299,50 and 1 299,50. */
function parseDecimal(text: string, commaGroups: boolean): Decimal {
  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  if (plain && grouped && !(commaGroups && grouped[2] === ',')) {
    throw new Unreadable(
      `"${text}" could mean ${text.replace(/\D/, '')} or a little over ${plain[1]}. Write it without a thousands separator.`,
    );
  }
  if (grouped) return { whole: Number(grouped[1]?.replace(/\D/g, '')), fraction: grouped[3] ?? '' };
  if (plain) return { whole: Number(plain[1]), fraction: plain[2] ?? '' };
  throw new Unreadable(`"${text}" is not a number.`);
}

const signsOf = memoize((currency: string): string[] => {
  const shown = (currencyDisplay: 'symbol' | 'narrowSymbol'): string =>
    new Intl.NumberFormat('en-CA', { style: 'currency', currency, currencyDisplay })
      .format(0)
      .replace(/[\d.\s]/g, '');
  return ['', currency, shown('symbol'), shown('narrowSymbol')];
});

export function parsePrice(text: string, currency: string): number {
  const [, before = '', amount, after = ''] = SIGNED_AMOUNT.exec(text.normalize('NFKC')) ?? [];
  if (!amount || ![before, after].every(sign => CURRENCY_SIGN.test(sign))) {
    throw new Unreadable(`"${text}" is not a price. Write it like 89.95.`);
  }
  const foreign = [before, after].find(sign => !signsOf(currency).includes(sign.toUpperCase()));
  if (foreign) {
    throw new Unreadable(
      `"${text}" is not in ${currency}, this region's currency. Convert the price or import into another region.`,
    );
  }
  const decimals = currencyDecimals(currency);
  const { whole, fraction } = parseDecimal(amount, decimals === 0);
  if (decimals === 0 ? fraction : /[1-9]/.test(fraction.slice(decimals))) {
    throw new Unreadable(`"${text}" has more decimals than ${currency}, which has ${decimals}.`);
  }
  const minor = Number(`${whole}${fraction.padEnd(decimals, '0').slice(0, decimals)}`);
  if (!minorSchema.safeParse(minor).success) throw new Unreadable(`"${text}" is too large.`);
  return minor;
}

export function formatPrice(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  return (minor / 10 ** decimals).toFixed(decimals);
}

export function parseCount(text: string): number {
  const digits = text.replace(/^[-−+]/, '');
  const { whole, fraction } = parseDecimal(digits, true);
  if (/[1-9]/.test(fraction)) throw new Unreadable(`"${text}" is not a whole number.`);
  if (whole > MOST_UNITS) throw new Unreadable(`"${text}" is too large.`);
  return /^[-−]/.test(text) ? -whole : whole;
}

/** A parser for a column that takes one of a few words, each with its other spellings. */
export function oneOf<T extends string>(spellings: Record<T, string>): (text: string) => T {
  const choices = Object.keys(spellings) as T[];
  const byWord = new Map(
    choices.flatMap(choice =>
      [choice, ...spellings[choice].split(' ')].map(word => [word, choice]),
    ),
  );
  return text => {
    const choice = byWord.get(fold(text));
    if (!choice) throw new Unreadable(`"${text}" is not one of: ${choices.join(', ')}.`);
    return choice;
  };
}

const parseAnswer = oneOf({ yes: 'y true t 1 x ja wahr', no: 'n false f 0 nein falsch' });

export function parseYesNo(text: string): boolean {
  return parseAnswer(text) === 'yes';
}

export const parseStatus = oneOf({
  live: 'active published aktiv',
  draft: 'unlisted unpublished entwurf',
  archived: 'archiviert',
});

export function splitList(text: string, separator: RegExp = /[,;|]/): string[] {
  return text
    .split(separator)
    .map(item => item.trim())
    .filter(Boolean);
}
