import { API_PREFIX } from '@shop/contract';
import type { Dice } from './dice';
import type { Schema, ValueMaker } from './spoilt-requests';

interface Parameter {
  in: 'path' | 'query' | 'header';
  name: string;
  required?: boolean;
  schema: Schema;
}

interface Described {
  description: string;
  parameters?: Parameter[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation extends Described {
  method: string;
  path: string;
  /** What its `id` names: `orders` for `/staff/orders/{id}/move`. */
  kind: string;
}

export interface RawCall {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export function operationsOf(document: {
  paths: Record<string, Record<string, Described>>;
}): Operation[] {
  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, described]) => ({
      ...described,
      method: method.toUpperCase(),
      path,
      kind: path.split('/{')[0]?.split('/').at(-1) ?? '',
    })),
  );
}

type Parts = Record<Parameter['in'], Record<string, unknown>> & { body?: unknown };

const asText = (value: unknown): string =>
  typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
const escape = (value: unknown): string =>
  encodeURIComponent(Buffer.from(asText(value)).toString());

function fittingParts(operation: Operation, maker: ValueMaker, dice: Dice): Parts {
  const parts: Parts = { path: {}, query: {}, header: {} };
  for (const { in: place, name, required, schema } of operation.parameters ?? []) {
    const key = name === 'id' ? `${operation.kind.replace(/s$/, '')}Id` : name;
    if (required || dice.oneIn(3)) parts[place][name] = maker.fitting(schema, key);
  }
  const schema = operation.requestBody?.content['application/json']?.schema;
  return { ...parts, body: schema && maker.fitting(schema) };
}

function toCall({ method, path }: Operation, parts: Parts): RawCall {
  const query = Object.entries(parts.query).flatMap(([name, values]) =>
    [values]
      .flat()
      .slice(0, 200)
      .map(value => `${name}=${escape(value)}`),
  );
  const filled = path.replace(/\{(\w+)}/g, (_, name: string) => escape(parts.path[name]));
  const headers = Object.entries(parts.header).map(([name, value]) => [name, escape(value)]);
  const body = JSON.stringify(parts.body);
  return {
    method,
    path: `${API_PREFIX}${filled}?${query.join('&')}`,
    headers: {
      ...Object.fromEntries(headers),
      ...(body && { 'content-type': 'application/json' }),
    },
    body,
  };
}

const withBody = (call: RawCall, type: string, body: string): RawCall => ({
  ...call,
  headers: { ...call.headers, 'content-type': type },
  body,
});

const BROKEN_ENVELOPES: ((call: RawCall) => RawCall)[] = [
  call => withBody(call, 'application/json', call.body?.slice(0, -1) ?? '{'),
  call => withBody(call, 'application/json', ''),
  call => withBody(call, 'application/json', '['.repeat(50_000)),
  call => withBody(call, 'application/json', '{"__proto__":{"roles":["admin"]}}'),
  call => withBody(call, 'text/plain', call.body ?? 'text'),
  call => withBody(call, 'nonsense', call.body ?? '{}'),
  call => withBody(call, 'multipart/form-data', 'no boundary'),
  call => withBody(call, 'multipart/form-data; boundary=b', '--b\r\nbroken'),
  call =>
    withBody(
      call,
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\ncut short',
    ),
  call => ({ ...call, path: call.path.replace('?', '%E0%A4%?') }),
  call => ({ ...call, path: `${call.path}&region=%FF&cursor=%&__proto__=1` }),
  call => ({ ...call, headers: { ...call.headers, authorization: 'Bearer é' } }),
];

export function fittingCall(operation: Operation, maker: ValueMaker, dice: Dice): RawCall {
  return toCall(operation, fittingParts(operation, maker, dice));
}

export function malformedCall(operation: Operation, maker: ValueMaker, dice: Dice): RawCall {
  const parts = fittingParts(operation, maker, dice);
  const targets = [...(operation.parameters ?? []), ...(parts.body ? [null, null, null] : [])];
  if (targets.length === 0 || dice.oneIn(8)) {
    return dice.pick(BROKEN_ENVELOPES)(toCall(operation, parts));
  }
  const parameter = dice.pick(targets);
  if (parameter) parts[parameter.in][parameter.name] = maker.spoil(undefined);
  else parts.body = maker.spoil(parts.body);
  return toCall(operation, parts);
}
