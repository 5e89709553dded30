import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { report } from '../project.js';

/** A hard link appears with its content, so nobody reads a lock without its holder's id. */
async function take(file) {
  const draft = `${file}.${process.pid}`;
  await writeFile(draft, String(process.pid));
  try {
    await link(draft, file);
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    return false;
  } finally {
    await rm(draft);
  }
}

async function isAbandoned(file) {
  try {
    const holder = Number(await readFile(file, 'utf8'));
    process.kill(holder, 0);
    // In a container, each run may get the id that its killed predecessor had.
    return holder === process.pid;
  } catch (error) {
    return error.code === 'ESRCH';
  }
}

/** Runs `work` in one process at a time. It needs no package, since it guards the install too. */
export async function withLock(file, work) {
  await mkdir(dirname(file), { recursive: true });
  for (let tries = 0; !(await take(file)); tries += 1) {
    if (await isAbandoned(file)) await rm(file, { force: true });
    else if (tries === 0) report(`Waiting for the build that holds ${file}`);
    await sleep(100);
  }
  try {
    return await work();
  } finally {
    await rm(file, { force: true });
  }
}
