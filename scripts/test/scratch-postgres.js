import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function freePort() {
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

/** Starts a cluster from the programs in `bin`. At the latest it ends with this process. */
export async function startScratchPostgres(bin, { parent = tmpdir(), durable = false } = {}) {
  const folder = mkdtempSync(join(parent, 'shop-postgres-'));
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
  const options = `${durable ? '' : '-F'} -h 127.0.0.1 -p ${port} -k ${folder} -N 300`;
  const start = () => call('pg_ctl', '-l', 'log', '-o', options, 'start');
  const stop = mode => call('pg_ctl', '-m', mode, 'stop');
  function remove() {
    process.off('exit', remove);
    if (existsSync(join(folder, 'cluster/postmaster.pid'))) stop('immediate');
    rmSync(folder, { recursive: true });
  }
  start();
  process.on('exit', remove);
  return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, start, stop, remove };
}
