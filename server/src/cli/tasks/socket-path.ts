import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const LONGEST_SOCKET_PATH = 100;

/** Only its owner may enter this folder, which is how a command proves itself. */
export const controlDir = (dataDir: string): string => join(dataDir, 'control');

/** A socket's path has a small limit, so a deep folder is reached through a passing link. */
export async function withSocketPath<T>(
  dataDir: string,
  use: (path: string) => Promise<T>,
): Promise<T> {
  const path = join(controlDir(dataDir), 'socket');
  if (Buffer.byteLength(path) <= LONGEST_SOCKET_PATH) return use(path);
  const shortcut = await mkdtemp(join(tmpdir(), 'shop-'));
  try {
    await symlink(controlDir(dataDir), join(shortcut, 'to'));
    return await use(join(shortcut, 'to', 'socket'));
  } finally {
    await rm(shortcut, { recursive: true });
  }
}
