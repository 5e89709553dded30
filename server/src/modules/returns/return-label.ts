import { buffer } from 'node:stream/consumers';
import { addressLines, type Region } from '@shop/contract';
import deburr from 'lodash/deburr.js';
import type { OrderRow } from '../orders/order-store';
import type { ReturnRow } from './return-store';
import { RETURN_WORDS } from './return-words';

const MARGIN = 56;
const FRAME = { width: 483, height: 340, padding: 24 };
const TO_FILL_IN = '_'.repeat(36);

/** What the fonts built into every PDF reader can draw. */
const DRAWABLE = /^[\x20-\x7e\xa0-\xff€ŠšŽžŒœŸ‘’“”–—]*$/;

/** Accents that the font lacks are dropped. Text in another script is left to be written by hand. */
export function printable(text: string, otherwise = TO_FILL_IN): string {
  const plain = [...text.normalize('NFKC')]
    .map(letter => (DRAWABLE.test(letter) ? letter : deburr(letter.normalize('NFD'))))
    .join('');
  return DRAWABLE.test(plain) ? plain : otherwise;
}

/** An A4 page: the label to cut out, then a packing list. It carries no postage. */
export async function drawLabel(
  region: Region,
  order: OrderRow,
  request: ReturnRow,
): Promise<Buffer> {
  const { default: Pdf } = await import('pdfkit');
  const words = RETURN_WORDS[region.language];
  const title = words.title(request.number);
  const pdf = new Pdf({
    size: 'A4',
    margin: MARGIN,
    lang: region.language,
    info: { Title: title },
  });
  const left = MARGIN + FRAME.padding;
  const width = FRAME.width - 2 * FRAME.padding;

  function block(
    heading: string,
    lines: string[],
    top: number,
    size: number,
    height: number,
  ): void {
    pdf.font('Helvetica-Bold', 9).text(heading, left, MARGIN + top);
    const text = lines.map(line => printable(line)).join('\n');
    pdf.font('Helvetica', size).text(text, left, MARGIN + top + 14, { width, height });
  }

  pdf.rect(MARGIN, MARGIN, FRAME.width, FRAME.height).dash(4, {}).stroke();
  pdf.font('Helvetica-Bold', 26).text(title, left, MARGIN + FRAME.padding);
  block(
    words.from,
    order.address ? addressLines(order.address) : Array(3).fill(TO_FILL_IN),
    72,
    11,
    80,
  );
  block(words.to, [region.seller.name, ...region.seller.address.split(/,\s*/)], 172, 17, 140);

  pdf.font('Helvetica', 10).text(words.cutOut, MARGIN, MARGIN + FRAME.height + 12);
  pdf.moveDown(3).font('Helvetica-Bold', 13).text(`${words.contents}: ${title}`);
  pdf.moveDown(0.5).font('Helvetica', 11);
  for (const { quantity, sku, title: name, colour, size } of request.lines) {
    const parts = [name, colour, size, sku].map(part => printable(part, '')).filter(Boolean);
    pdf.text(`${quantity} × ${parts.join(', ')}`, { paragraphGap: 4 });
  }
  pdf.end();
  return buffer(pdf);
}
