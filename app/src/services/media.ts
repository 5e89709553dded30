import { IMAGE_WIDTHS } from '@shop/contract';
import { apiOrigin } from '../config';

const WIDEST = Math.max(...IMAGE_WIDTHS);

/** The address of the narrowest served copy that covers this many pixels. */
export function mediaUrl(path: string, pixels: number): string {
  const width = IMAGE_WIDTHS.find(offered => offered >= pixels) ?? WIDEST;
  return `${apiOrigin}/media/${path}?w=${width}`;
}
