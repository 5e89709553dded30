import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendProblem } from '../../http/problems';
import { scratchFolder } from '../../testing/shop-process';
import { registerMediaRoutes } from '../media-routes';
import { openMediaStore } from '../media-store';
import { MOST_UPLOAD_BYTES } from '../pictures';

const DOT = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 40"><circle cx="15" cy="20" r="9"/></svg>`;
const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

let folder;
let media;
const app = Fastify().setErrorHandler(sendProblem);
beforeAll(async () => {
  folder = await scratchFolder();
  media = await openMediaStore(folder.path);
  registerMediaRoutes(app, media);
});
afterAll(() => folder.remove());

test('a drawing is served as transparent WebP at the width asked for, and kept', async () => {
  const path = await media.saveDrawing(DOT);
  const { headers, rawPayload } = await app.inject(`/media/${path}?w=240`);
  expect(headers).toMatchObject({ 'content-type': 'image/webp', 'cache-control': /immutable/ });
  expect(await sharp(rawPayload).metadata()).toMatchObject({
    format: 'webp',
    width: 240,
    height: 320,
    hasAlpha: true,
  });
  expect(await readFile(join(folder.path, 'cache', `240-${path}`))).toEqual(rawPayload);
});

test('those who ask at once share one rendering', async () => {
  const path = await media.saveDrawing(DOT);
  const answers = await Promise.all([1, 2, 3].map(() => media.render(path, 400)));
  expect(new Set(answers).size).toBe(1);
});

test('an upload is turned upright, loses its location and is never enlarged', async () => {
  const photo = await plain(300, 200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const path = await media.saveUpload(photo);
  expect((await sharp(join(media.originalsDir, path)).metadata()).exif).toBeUndefined();
  expect(await sharp(await media.render(path, 800)).metadata()).toMatchObject({
    width: 200,
    height: 300,
  });
  expect(await media.saveUpload(photo)).toBe(path);
});

test.each([
  ['nothing', 'unsupported_media', () => Buffer.alloc(0)],
  ['text', 'unsupported_media', () => Buffer.from('not a picture')],
  ['SVG', 'unsupported_media', () => Buffer.from(DOT)],
  [
    'half a PNG',
    'unsupported_media',
    async () => (await plain(900, 900).png().toBuffer()).subarray(0, 2000),
  ],
  ['too many bytes', 'too_large', () => Buffer.alloc(MOST_UPLOAD_BYTES + 1)],
  [
    'too many pixels',
    'too_large',
    () => plain(8100, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])('an upload of %s is refused and leaves no file', async (_, code, bytes) => {
  const before = await readdir(media.originalsDir);
  await expect(media.saveUpload(await bytes())).rejects.toMatchObject({ code });
  expect(await readdir(media.originalsDir)).toEqual(before);
});

test('only stored pictures at the listed widths are served', async () => {
  const path = await media.saveDrawing(DOT);
  const status = async url => (await app.inject(url)).statusCode;
  expect(await status(`/media/${path}?w=241`)).toBe(400);
  expect(await status(`/media/${path}?w=240&w=400`)).toBe(400);
  expect(await status(`/media/${'0'.repeat(32)}.webp?w=240`)).toBe(404);
  expect(await status(`/media/..%2Foriginals%2F${path}?w=240`)).toBe(404);
});
