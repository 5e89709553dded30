import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { unlessMissing, writeWhole } from '../files';
import { hashSecret } from '../ids';
import type { Shop } from '../shop';

const folderOf = (shop: Shop): string => join(shop.settings.dataDir, 'outbox');

/** Ends a file's name, so that one recipient's mail is found without opening any. */
const endingFor = (recipient: string): string => `-${hashSecret(recipient).slice(0, 12)}.eml`;

interface Addressed {
  id: string;
  recipient: string;
}

const pathOf = (shop: Shop, { id, recipient }: Addressed): string =>
  join(folderOf(shop), id + endingFor(recipient));

export function unfileMail(shop: Shop, letter: Addressed): Promise<void> {
  return rm(pathOf(shop, letter), { force: true });
}

export async function fileMail(shop: Shop, letter: Addressed, message: Buffer): Promise<void> {
  const write = (): Promise<void> => writeWhole(pathOf(shop, letter), message, { mode: 0o600 });
  await write().catch(async (error: NodeJS.ErrnoException) => {
    unlessMissing(error);
    await mkdir(folderOf(shop), { recursive: true });
    await write();
  });
}

/** Oldest first. */
export async function filedMailPaths(shop: Shop, recipient?: string): Promise<string[]> {
  const names = (await readdir(folderOf(shop)).catch(unlessMissing)) ?? [];
  const ending = recipient ? endingFor(recipient) : '.eml';
  return names
    .filter(name => name.endsWith(ending))
    .sort()
    .map(name => join(folderOf(shop), name));
}

export async function removeFiledMail(shop: Shop, recipient: string): Promise<void> {
  for (const path of await filedMailPaths(shop, recipient)) await rm(path, { force: true });
}
