import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { TestClient } from '../server/src/testing/test-client';
import { addGoods } from '../server/src/testing/test-goods';
import { startTestShop, type TestShop } from '../server/src/testing/test-shop';
import { Dice } from './support/dice';
import type { Drill } from './support/drill';
import {
  fittingCall,
  malformedCall,
  operationsOf,
  type Operation,
  type RawCall,
} from './support/openapi-calls';
import { startCluster } from './support/postgres-cluster';
import { ValueMaker } from './support/spoilt-requests';

async function send(address: string, call: RawCall, token?: string) {
  const { method, path, body = '' } = call;
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    'content-length': Buffer.byteLength(body),
    ...call.headers,
  };
  const outgoing = request(address, { method, path, headers, agent: false });
  outgoing.setTimeout(20_000, () => outgoing.destroy(new Error(`No answer to ${method} ${path}`)));
  const [answer] = (await once(outgoing.end(body), 'response')) as [IncomingMessage];
  const isJson = answer.headers['content-type']?.includes('json');
  const content = await text(answer);
  return { status: answer.statusCode ?? 0, body: isJson ? (JSON.parse(content) as unknown) : null };
}

/** Mostly someone who gets past the guard, made anew when a request has signed them out. */
function callerPicker(t: TestShop, dice: Dice) {
  const makers = {
    guest: () => t.guest(),
    member: () => t.member(),
    admin: () => t.staff('admin'),
  };
  const callers = new Map<string, TestClient>();
  return async ({ description }: Operation) => {
    const forShoppers = /public|visitor|shopper|member/.test(description);
    const kind = dice.oneIn(10) ? 'guest' : forShoppers ? 'member' : 'admin';
    const caller = callers.get(kind) ?? (await makers[kind]());
    callers.set(kind, caller);
    return { token: caller.token, forget: () => callers.delete(kind) };
  };
}

export const malformed: Drill = {
  about: 'seeded malformed requests, made from the OpenAPI document, give no 500 and no crash',
  engines: ['embedded', 'postgres'],
  size: 10_000,
  async run(trial) {
    const serverUrl = trial.engine === 'postgres' ? (await startCluster(trial)).url : '';
    const t = await startTestShop({ stocked: true, serverUrl });
    trial.defer(t.close);
    const address = await t.app.listen({ host: '127.0.0.1', port: 0 });
    const operations = operationsOf((await t.app.inject('/api/docs/json')).json());
    const dice = new Dice(trial.seed);
    const maker = new ValueMaker(dice);
    maker.learn({ region: 'GB', country: 'GB', postcode: 'N1 9GU', method: 'card' }, '');
    maker.learn(await addGoods(t, { stock: { warehouse: 5000 } }), '');
    const callerFor = callerPicker(t, dice);
    const faults = new Map<string, string>();

    async function attempt(operation: Operation, call: RawCall): Promise<number> {
      const caller = await callerFor(operation);
      const { status, body } = await send(address, call, caller.token);
      if (status === 401) caller.forget();
      if (status < 300) maker.learn(body, operation.kind);
      if (status >= 500)
        faults.set(operation.method + operation.path, JSON.stringify(call).slice(0, 900));
      return status;
    }

    // Well-formed calls between the others give them real ids, bags and orders to work on.
    const reads = operations.filter(({ method }) => method === 'GET');
    for (const read of [...reads, ...reads]) await attempt(read, fittingCall(read, maker, dice));
    const statuses: Record<number, number> = {};
    for (let sent = 0; sent < trial.size; sent++) {
      const operation = operations[sent % operations.length] as Operation;
      if (dice.oneIn(4)) await attempt(operation, fittingCall(operation, maker, dice));
      const status = await attempt(operation, malformedCall(operation, maker, dice));
      statuses[status] = (statuses[status] ?? 0) + 1;
    }
    trial.say(`${trial.size} requests to ${operations.length} routes: ${JSON.stringify(statuses)}`);
    assert.equal(faults.size, 0, `These failed:\n${[...faults.values()].join('\n')}`);
    await t.anyone.ok('GET /health');
  },
};
