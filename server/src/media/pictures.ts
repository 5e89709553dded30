import once from 'lodash/once.js';
import { refuse } from '../refusal';
import { renderApart } from './renderer';

export const MOST_UPLOAD_BYTES = 15 * 1024 * 1024;
const MOST_UPLOAD_PIXELS = 64_000_000;
const LONGEST_STORED_SIDE = 3200;
const UPLOAD_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff']);

const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  // Results are cached on disk, so the library's own cache and threads would only hold memory.
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
});

function notAPicture(): never {
  refuse('unsupported_media', 'This is not a whole JPEG, PNG, WebP, AVIF, GIF or TIFF picture.');
}

/** Decodes and encodes again, so that only the pixels are kept: no location, no hidden payload. */
export async function cleanUpload(bytes: Uint8Array): Promise<Buffer> {
  if (bytes.length === 0) notAPicture();
  const sharp = await loadSharp();
  const picture = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height, hasAlpha } = await picture.metadata().catch(notAPicture);
  if (!UPLOAD_FORMATS.has(format)) notAPicture();
  if (width * height > MOST_UPLOAD_PIXELS) {
    refuse('too_large', `A picture may have ${MOST_UPLOAD_PIXELS / 1e6} megapixels at most.`);
  }
  picture
    .autoOrient()
    .resize(LONGEST_STORED_SIDE, LONGEST_STORED_SIDE, { fit: 'inside', withoutEnlargement: true });
  const encoded = hasAlpha ? picture.png() : picture.jpeg({ quality: 92 });
  return encoded.toBuffer().catch(notAPicture);
}

/** A drawing scales to any width; a photograph is never made larger than it is. */
export function renderWebp(original: Buffer, width: number): Promise<Buffer> {
  const isDrawing = original.toString('latin1', 0, 64).trimStart().startsWith('<');
  return renderApart({
    original,
    resize: { width, withoutEnlargement: !isDrawing },
    webp: { quality: isDrawing ? 88 : 80, effort: 2, smartSubsample: isDrawing },
  });
}
