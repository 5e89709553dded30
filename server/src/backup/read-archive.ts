import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { extract } from 'tar-stream';
import { OperatorError } from '../operator-error';

export interface ArchiveEntry {
  name: string;
  content: Buffer;
}

export function damaged(reason: string): OperatorError {
  return new OperatorError(`This is not a whole shop backup (${reason}). Nothing was changed.`);
}

export async function* readArchive(file: string): AsyncGenerator<ArchiveEntry, void> {
  const entries = extract();
  let failure: Error | null = null;
  pipeline(createReadStream(file), createGunzip(), entries, error => (failure = error));
  try {
    for await (const entry of entries) {
      yield { name: entry.header.name, content: await buffer(entry) };
    }
  } catch (error) {
    const cause = failure ?? (error as Error);
    throw 'syscall' in cause ? cause : damaged(cause.message);
  }
}
