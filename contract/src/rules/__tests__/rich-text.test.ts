import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeRichText, parseRichText, richTextToPlain } from '../rich-text';

test('reads headings, bullets, bold and italic', () => {
  const blocks = parseRichText('## Care\n\n- Wash **cold**\nDry *flat*, 2 * 3');
  expect(blocks.map(block => block.kind)).toEqual(['heading', 'bullet', 'paragraph']);
  expect(blocks[1].spans[1]).toEqual({ text: 'cold', bold: true, italic: false });
  expect(blocks[2].spans.map(span => span.text)).toEqual(['Dry ', 'flat', ', 2 * 3']);
});

test('escaped text comes back as typed', () => {
  const typed = fc.string({ unit: fc.constantFrom('a', '*', '\\', '#', ' ', '<') });
  fc.assert(
    fc.property(typed, raw => {
      const text = raw.trim();
      expect(richTextToPlain(escapeRichText(text))).toBe(text);
    }),
    { seed: 1 },
  );
});
