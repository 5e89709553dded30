import { offsetsIn } from '../../i18n/zone-offset';

/** Turns typed text into a field's value and back. `read` gives `undefined` for text it cannot take. */
export interface Notation {
  read(text: string): unknown;
  write(value: never): string;
}

/** What was typed, standing in for the value that it does not spell. */
export class Unread {
  constructor(readonly text: string) {}
}

/** A number kept in units of its last decimal, such as pence. A comma or a point marks the decimals. */
export function scaledNumber(decimals: number, mark: string): Notation {
  return {
    read(text) {
      const [, whole, fraction = ''] = /^(\d{1,12})(?:[.,](\d*))?$/.exec(text) ?? [];
      return whole && fraction.length <= decimals
        ? Number(whole + fraction.padEnd(decimals, '0'))
        : undefined;
    },
    write: (value: number) => (value / 10 ** decimals).toFixed(decimals).replace('.', mark),
  };
}

export const coordinate: Notation = {
  read: text => (/^-?\d+([.,]\d*)?$/.test(text) ? Number(text.replace(',', '.')) : undefined),
  write: String,
};

export function wordList(separator: string): Notation {
  return {
    read: text => text.split(separator.trim()).flatMap(word => word.trim() || []),
    write: (words: string[]) => words.join(separator),
  };
}

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const DAY_AND_TIME = /^(\d{4})-(\d\d?)-(\d\d?)(?:[ T,]+(\d\d?):(\d\d))?$/;

const clockFace = (utc: number): string =>
  new Date(utc).toISOString().slice(0, 16).replace('T', ' ');

/**
 * An instant as `2027-06-30 18:00` on the region's clocks. A day alone is its start, or for an end
 * the whole of that day. A time that the clocks skip is not taken.
 */
export function wallClock(timeZone: string, isEnd = false): Notation {
  const offsetAt = offsetsIn(timeZone);
  return {
    read(text) {
      const parts = DAY_AND_TIME.exec(text.replace(/^(\d\d?)\.(\d\d?)\.(\d{4})/, '$3-$2-$1'));
      if (!parts) return undefined;
      const [, year, month, day, hour, minute] = parts.map((part = '0') => part.padStart(2, '0'));
      const face = `${year}-${month}-${day} ${hour}:${minute}`;
      const typed = Date.parse(`${face.replace(' ', 'T')}:00Z`);
      if (Number.isNaN(typed) || clockFace(typed) !== face) return undefined;
      const wall = typed + (isEnd && !parts[4] ? DAY : 0);
      const instant = [wall - DAY, wall + DAY]
        .map(near => wall - offsetAt(near))
        .find(guess => guess + offsetAt(guess) === wall);
      return instant === undefined ? undefined : new Date(instant).toISOString();
    },
    write(value: string) {
      const wall = Date.parse(value) + offsetAt(Date.parse(value));
      return isEnd && wall % DAY === 0 ? clockFace(wall - DAY).slice(0, 10) : clockFace(wall);
    },
  };
}
