import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { runCommand, scratchFolder, ShopProcess } from '../../testing/shop-process';

const INIT = [
  ...['init', '--name', 'Fell & Field', '--admin', 'Owner@Example.com', '--region', 'ie'],
  ...['--currency', 'EUR', '--time-zone', 'Europe/Dublin', '--address', '1 Quay Street, Galway'],
];
const LIVE = {
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'shop@example.com',
  PUBLIC_URL: 'https://shop.example.com',
};

let folder;
let env;
beforeAll(async () => {
  folder = await scratchFolder();
  // Too deep for a socket's path.
  env = { DATA_DIR: join(folder.path, 'deep'.repeat(30)) };
});
afterAll(() => folder.remove());

test('init names each wrong option and creates nothing', async () => {
  const ended = await runCommand([...INIT, '--currency', 'euros', '--time-zone', 'Mars'], env);
  expect(ended).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/--currency.*\n--time-zone/),
  });
  await expect(stat(env.DATA_DIR)).rejects.toThrow(/ENOENT/);
});

test('a live shop is created once, is no demo, and names what it lacks', async () => {
  expect((await runCommand(INIT, env)).status).toBe(0);
  for (const [args, message] of [
    [INIT, /here already/],
    [['demo'], /is a live shop/],
    [['serve'], /SMTP_URL[^]*MAIL_FROM[^]*PUBLIC_URL/],
  ]) {
    expect(await runCommand(args, env)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(message),
    });
  }
}, 180_000);

describe('while it is served', () => {
  let server;
  let address;
  async function serve() {
    server = new ShopProcess(['serve'], { ...env, ...LIVE });
    address = await server.address();
  }
  beforeAll(serve);
  afterAll(() => server.stop('SIGKILL'));

  test('it has its one region and takes payment without a gateway', async () => {
    expect(await (await fetch(`${address}/api/v1/shop`)).json()).toMatchObject({
      name: 'Fell & Field',
      demo: false,
      regions: [
        { code: 'IE', name: 'Ireland', paymentMethods: ['payOnCollection', 'payOnDelivery'] },
      ],
    });
  });

  test('a second server on its folder is refused', async () => {
    const second = await runCommand(['serve'], { ...env, ...LIVE });
    expect(second).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('in use by another process'),
    });
  });

  test('a command works through it, and by itself once it is killed', async () => {
    expect((await stat(join(env.DATA_DIR, 'control'))).mode & 0o777).toBe(0o700);
    const [served, alone] = [join(folder.path, 'served'), join(folder.path, 'alone')];
    expect((await runCommand(['backup', served], env)).status).toBe(0);
    const failed = await runCommand(['backup', join(folder.path, 'no/folder')], env);
    expect(failed).toMatchObject({ status: 1, stderr: expect.stringContaining('no such file') });

    await server.stop('SIGKILL');
    expect((await runCommand(['backup', alone], env)).status).toBe(0);
    expect(await readFile(alone)).toEqual(await readFile(served));
    await serve();
  }, 180_000);

  test('on SIGTERM it answers the request under way, then exits cleanly', async () => {
    const call = request(`${address}/api/v1/auth/guest`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(call, 'continue');
    const ended = server.stop();
    await vi.waitFor(() => expect(server.output.stdout).toContain('"stopping"'), 20_000);
    const [answer] = await once(call.end('{"region":"IE"}'), 'response');
    expect(JSON.parse(await text(answer))).toHaveProperty('token');
    expect((await ended).status).toBe(0);
  });
});
