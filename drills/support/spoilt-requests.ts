import type { Dice } from './dice';

export interface Schema {
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  allOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  minimum?: number;
  maximum?: number;
}

const BAD_VALUES: unknown[] = [
  ...[null, true, [], {}, [[]], [null], { length: 1 }, Array(3000).fill('a')],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53) + 1, 1e308, 999_999_999],
  ...['', ' ', '\0', 'a\0b', '\ud800', '💥'.repeat(20), 'x'.repeat(5000), 'a\r\nb', '\u202e'],
  ...[
    'NaN',
    '-1',
    '1e99',
    '9'.repeat(30),
    'null',
    '[]',
    '{"a":1}',
    'W10',
    'bnVsbA',
    'WyJ4IiwieCJd',
  ],
  ...['__proto__', 'constructor', 'toString', '%', '%00', '\\', '(', '*', '../..', "' or ''='"],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30', '2027-02-30T25:61'],
];

const BY_FORMAT: Record<string, string> = {
  email: 'sam@example.com',
  date: '2027-03-10',
  'date-time': '2027-03-10T10:00:00Z',
};

/** Makes values that fit a schema, out of real ones where it has seen some, then spoils them. */
export class ValueMaker {
  private readonly seen = new Map<string, unknown[]>();

  constructor(private readonly dice: Dice) {}

  /** Remembers each value under its key, and each `id` under `kind` too, as in `productId`. */
  learn(value: unknown, kind: string, key = ''): void {
    if (Array.isArray(value)) value.slice(0, 4).forEach(item => this.learn(item, kind, key));
    else if (value && typeof value === 'object') {
      const owner = key === '' || key === 'items' ? kind : key;
      for (const [name, inner] of Object.entries(value)) this.learn(inner, owner, name);
    } else if (value !== null) {
      const name = key === 'id' ? `${kind.replace(/s$/, '')}Id` : key;
      const known = this.seen.get(name) ?? [];
      if (known.length < 12 && !known.includes(value)) this.seen.set(name, [...known, value]);
    }
  }

  fitting(schema: Schema, key = ''): unknown {
    const { dice } = this;
    const options = schema.anyOf ?? schema.oneOf ?? schema.allOf;
    if (options) return this.fitting(dice.pick(options), key);
    if ('const' in schema) return schema.const;
    if (schema.enum) return dice.pick(schema.enum);
    const type = dice.pick([schema.type ?? 'string'].flat());
    if (type === 'object') return this.fittingObject(schema);
    if (type === 'array') {
      const length = Math.max(schema.minItems ?? 0, dice.below(3));
      return Array.from({ length }, () =>
        this.fitting(schema.items ?? {}, key.replace(/Ids$/, 'Id')),
      );
    }
    if (type === 'null') return null;
    if (type === 'boolean') return dice.oneIn(2);
    const known = (this.seen.get(key) ?? []).filter(
      value => (typeof value === 'string') === (type === 'string'),
    );
    if (known.length > 0) return dice.pick(known);
    if (type === 'string') return BY_FORMAT[schema.format ?? key] ?? `word${dice.below(1000)}`;
    return dice.oneIn(8) ? (schema.maximum ?? 1) : Math.max(schema.minimum ?? 1, 1);
  }

  /** Breaks one thing, anywhere inside, so that the rest gets as far into the server as it can. */
  spoil(value: unknown): unknown {
    const { dice } = this;
    const keys = value && typeof value === 'object' ? Object.keys(value) : [];
    if (keys.length === 0 || dice.oneIn(12)) return this.badValue();
    const key = dice.pick(keys);
    if (Array.isArray(value)) {
      if (dice.oneIn(4)) return [...value, ...value];
      return value.map((item, at) => (String(at) === key ? this.spoil(item) : item));
    }
    const { [key]: inner, ...rest } = value as Record<string, unknown>;
    return dice.oneIn(8) ? rest : { ...rest, [key]: this.spoil(inner) };
  }

  private badValue(): unknown {
    // A real value of the wrong kind passes validation, as an order's id does for a product's.
    const misplaced = this.seen.size > 0 && this.dice.oneIn(4);
    return this.dice.pick(misplaced ? this.dice.pick([...this.seen.values()]) : BAD_VALUES);
  }

  private fittingObject({ properties = {}, required = [] }: Schema): object {
    return Object.fromEntries(
      Object.entries(properties)
        .filter(([name]) => required.includes(name) || this.dice.oneIn(3))
        .map(([name, schema]) => [name, this.fitting(schema, name)]),
    );
  }
}
