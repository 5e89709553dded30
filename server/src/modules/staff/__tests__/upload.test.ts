import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MOST_UPLOAD_BYTES } from '../../../media/pictures';
import { startTestShop } from '../../../testing/test-shop';
import { asUpload, photo, samples } from './samples';

let t, editor;
beforeAll(async () => {
  t = await startTestShop();
  editor = await t.staff('editor');
});
afterAll(() => t.close());

test('an uploaded picture is served without its metadata and can illustrate a story', async () => {
  const { path } = await editor.ok('POST /media', await asUpload(await photo()));
  const { rawPayload } = await t.app.inject(`/media/${path}`);
  const { width, exif } = await sharp(rawPayload).metadata();
  expect([width, exif]).toEqual([40, undefined]);
  const story = await editor.ok('POST /staff/stories', {
    body: { ...samples.stories(), mediaPaths: [path] },
  });
  expect(story.mediaPaths).toEqual([path]);
});

const cutShort = ({ headers, body }) => ({ headers, body: body.subarray(0, -200) });

test.each([
  ['text', () => asUpload('not a picture'), 'unsupported_media'],
  ['an empty file', () => asUpload(''), 'unsupported_media'],
  [
    'an SVG',
    () => asUpload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'unsupported_media',
  ],
  [
    'half a picture',
    async () => asUpload((await photo(900, 900)).subarray(0, 2000)),
    'unsupported_media',
  ],
  ['a file past the limit', () => asUpload(Buffer.alloc(MOST_UPLOAD_BYTES + 9)), 'too_large'],
  ['JSON', () => ({ body: { file: 'x' } }), 'invalid_request'],
  ['no body', () => ({}), 'invalid_request'],
  [
    'a form without a boundary',
    () => ({ body: 'x', headers: { 'content-type': 'multipart/form-data' } }),
    'invalid_request',
  ],
  [
    'a form that breaks off',
    async () => cutShort(await asUpload(await photo(900, 900))),
    'invalid_request',
  ],
])('%s is refused with its cause', async (_, request, code) => {
  expect((await editor.send('POST /media', await request())).body.code).toBe(code);
});
