import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { unlessMissing, writeWhole } from '../files';
import { refuse } from '../refusal';
import { cleanUpload, MOST_UPLOAD_BYTES, renderWebp } from './pictures';

/** Pictures, named by their content. A path is served at `/media/<path>?w=<width>`. */
export interface MediaStore {
  /** Holds one file for each path, and is all that a backup needs. */
  originalsDir: string;
  /** Refuses what is too large or no picture. Saving the same bytes again costs only their hash. */
  saveUpload(bytes: Uint8Array): Promise<string>;
  /** For the shop's own SVG, which is only ever served as pixels. */
  saveDrawing(svg: string): Promise<string>;
  has(path: string): boolean;
  /** The picture as WebP, or `undefined` for an unknown path. */
  render(path: string, width: number): Promise<Buffer | undefined>;
}

export const MEDIA_PATH = /^[0-9a-f]{32}\.webp$/;
const HOT_BYTES = 16 * 1024 * 1024;
// Node has four threads for pictures and files together; one stays free for files.
const decoding = pLimit(3);

function pathFor(kind: string, content: Uint8Array | string): string {
  return `${createHash('sha256').update(kind).update(content).digest('hex').slice(0, 32)}.webp`;
}

/** Where `saveUpload` would keep these bytes. */
export function uploadPath(bytes: Uint8Array): string {
  return pathFor('upload', bytes);
}

export async function openMediaStore(dir: string): Promise<MediaStore> {
  const originalsDir = join(dir, 'originals');
  const cacheDir = join(dir, 'cache');
  await mkdir(originalsDir, { recursive: true });
  const has = (path: string): boolean =>
    MEDIA_PATH.test(path) && existsSync(join(originalsDir, path));

  async function renderAndKeep(path: string, width: number, file: string): Promise<Buffer> {
    const webp = await decoding(async () =>
      renderWebp(await readFile(join(originalsDir, path)), width),
    );
    // A full disk costs the cache, not the picture.
    await mkdir(cacheDir, { recursive: true })
      .then(() => writeWhole(file, webp))
      .catch(() => undefined);
    return webp;
  }

  // `fetch` shares one load between everyone who asks while it runs.
  const hot = new LRUCache<string, Buffer, { path: string; width: number }>({
    maxSize: HOT_BYTES,
    sizeCalculation: webp => webp.length,
    ignoreFetchAbort: true,
    async fetchMethod(name, _stale, { context: { path, width } }) {
      if (!has(path)) return undefined;
      const file = join(cacheDir, name);
      const kept = await readFile(file).catch(unlessMissing);
      return kept?.length ? kept : renderAndKeep(path, width, file);
    },
  });

  return {
    originalsDir,
    has,
    render: (path, width) => hot.fetch(`${width}-${path}`, { context: { path, width } }),
    async saveUpload(bytes) {
      if (bytes.length > MOST_UPLOAD_BYTES) {
        refuse('too_large', `A picture may be ${MOST_UPLOAD_BYTES / 2 ** 20} MB at most.`);
      }
      const path = uploadPath(bytes);
      if (has(path)) return path;
      const clean = await decoding(() => cleanUpload(bytes));
      await writeWhole(join(originalsDir, path), clean, { durable: true });
      return path;
    },
    async saveDrawing(svg) {
      const path = pathFor('drawing', svg);
      if (!has(path)) await writeWhole(join(originalsDir, path), svg);
      return path;
    },
  };
}
