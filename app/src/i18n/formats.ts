import { formatMoney, localeOf, type Region } from '@shop/contract';

type Moment = string | number | Date;

export interface Formats {
  money: (minor: number) => string;
  number: (value: number) => string;
  /** 6 Jan 2027 */
  date: (moment: Moment) => string;
  /** Wed 6 Jan */
  day: (moment: Moment) => string;
  /** 14:00 */
  time: (moment: Moment) => string;
  /** Wed 6 Jan, 14:00 */
  dateTime: (moment: Moment) => string;
  custom: (moment: Moment, options: Intl.DateTimeFormatOptions) => string;
}

const DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const CALENDAR_DATE = /^\d{4}-\d\d-\d\d$/;

const dateFormatters = new Map<string, Intl.DateTimeFormat>();

export function formatsFor(
  region: Pick<Region, 'language' | 'countries' | 'currency' | 'timeZone'>,
): Formats {
  const locale = localeOf(region);
  const custom: Formats['custom'] = (moment, options) => {
    // A bare date parses as midnight UTC, which is the day before in New York.
    const timeZone =
      typeof moment === 'string' && CALENDAR_DATE.test(moment) ? 'UTC' : region.timeZone;
    const key = JSON.stringify([locale, timeZone, options]);
    const formatter =
      dateFormatters.get(key) ?? new Intl.DateTimeFormat(locale, { timeZone, ...options });
    dateFormatters.set(key, formatter);
    return formatter.format(new Date(moment));
  };
  return {
    money: minor => formatMoney(minor, region),
    number: value => value.toLocaleString(locale),
    date: moment => custom(moment, { day: 'numeric', month: 'short', year: 'numeric' }),
    day: moment => custom(moment, DAY),
    time: moment => custom(moment, TIME),
    dateTime: moment => custom(moment, { ...DAY, ...TIME }),
    custom,
  };
}
