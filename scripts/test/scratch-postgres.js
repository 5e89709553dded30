import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid() !== 0) return undefined;
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a cluster from the programs in `bin`, and gives its URL. It ends with this process. */
export async function startScratchPostgres(bin) {
  const folder = mkdtempSync(join(tmpdir(), 'shop-postgres-'));
  const user = unprivileged();
  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(join(bin, program), ['-D', 'cluster', ...args], {
      cwd: folder,
      env: { ...process.env, LC_ALL: 'C' },
      ...user,
    });

  const port = await freePort();
  call('initdb', '-U', 'postgres', '-A', 'scram-sha-256', '--pwfile=password', '-E', 'UTF8', '-N');
  const options = `-F -h 127.0.0.1 -p ${port} -k ${folder} -N 300`;
  call('pg_ctl', '-l', 'log', '-o', options, 'start');
  process.once('exit', () => {
    call('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true });
  });
  return `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
}
