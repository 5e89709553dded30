import { afterAll, beforeAll, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { startTestShop } from '../../../testing/test-shop';
import { parseCount, parsePrice } from '../cell-values';
import { htmlToRichText } from '../html-text';
import { importSheet, stored } from './sheets';

const ROWS = [
  ['Title', 'Colour', 'Size', 'Price', 'Stock', 'Gender'],
  ['Café Tee', 'Navy', 'S', '89.95', '4', 'women'],
  ['Café Tee', 'Navy', 'M', '89.95', '0', 'women'],
];
const joined = (separator, rows = ROWS) => rows.map(row => row.join(separator)).join('\n');
const CLEAN = joined(',');

let t;
beforeAll(async () => {
  t = await startTestShop();
  await importSheet(t, CLEAN);
});
afterAll(() => t.close());

test.each([
  ['semicolons and decimal commas', joined(';').replaceAll('89.95', '89,95')],
  ['tabs', joined('\t')],
  ['a byte-order mark and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['a currency sign', CLEAN.replaceAll('89.95', '£89.95')],
  ['capitals', CLEAN.replace(/^.*/, header => header.toUpperCase()).replaceAll('women', 'WOMEN')],
  ['sizes in words', CLEAN.replace(',S,', ',small,').replace(',M,', ',Medium,')],
  ['a title and empty rows', `Spring prices\n\n${CLEAN.replaceAll('\n', '\n,,,,,\n')}\n\n`],
  ['padding', joined(' , ')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  ['the header repeated', joined(',', [ROWS[0], ROWS[1], ROWS[0], ROWS[2]])],
])('a file with %s reads like the clean one', async (_, sheet) => {
  const report = await importSheet(t, sheet, { stock: true });
  expect(report).toMatchObject({ variants: 2, unchanged: 1, errors: [], warnings: [] });
});

test('a workbook reads like the clean file', async () => {
  const cells = ROWS.map(row =>
    row.map(cell => (Number.isNaN(Number(cell)) ? cell : Number(cell))),
  );
  const report = await importSheet(t, await writeXlsx(cells).toBuffer(), { stock: true });
  expect(report).toMatchObject({ variants: 2, unchanged: 1, errors: [] });
});

test.each([
  ['an ambiguous price', CLEAN.replace('89.95', '"1,299"'), 2, /1299.*thousands separator/],
  ["another region's currency", CLEAN.replace('89.95', '€89.95'), 2, /not in GBP/],
  ['an unquoted decimal comma', CLEAN.replace('89.95', '89,95'), 2, /more cells than the header/],
  ['a quote that never closes', CLEAN.replace(',M,', ',"M,'), 3, /quotation mark/],
  ['text that is not UTF-8', Buffer.from(CLEAN, 'latin1'), 0, /not UTF-8.*CSV UTF-8/],
  ['no header', joined(',', ROWS.slice(1)), 0, /No header row/],
  ['no price column', 'Title,Size\nTee,S', 1, /no Price column/],
  ['a repeated size', joined(',', [...ROWS, ROWS[1]]), 4, /Row 2 has the same/],
  ['rows that disagree', CLEAN.replace(/women$/, 'men'), 3, /Row 2 says otherwise/],
  ['a broken workbook', 'PK\x03\x04 and no more', 0, /not a readable XLSX/],
])('%s is an error that names its cause, and nothing changes', async (_, sheet, row, message) => {
  const withNew = typeof sheet === 'string' ? `${sheet}\nNew Cap,Red,S,5.00,1,men` : sheet;
  const { errors, created } = await importSheet(t, withNew);
  expect(errors).toContainEqual(
    expect.objectContaining({ row, message: expect.stringMatching(message) }),
  );
  expect(created).toBe(0);
  expect(await stored(t, 'new-cap')).toBeUndefined();
  expect((await stored(t, 'cafe-tee')).version).toBe(1);
});

test.each([
  ['89.9', 'GBP', 8990],
  ['1,299.50', 'GBP', 129950],
  ['1.299,50 €', 'EUR', 129950],
  ['1 299,50', 'EUR', 129950],
  ['US$5', 'USD', 500],
  ['¥13,200', 'JPY', 13200],
])('%s in %s is %i minor units', (text, currency, minor) => {
  expect(parsePrice(text, currency)).toBe(minor);
});

test.each([
  ['132.50', 'JPY', /decimals/],
  ['52.00', 'JPY', /decimals/],
  ['0.125', 'GBP', /decimals/],
  ['about 5', 'GBP', /not a price/],
  ['-5', 'GBP', /not a price/],
  ['1e3', 'GBP', /not a number/],
])('%s is no price in %s', (text, currency, message) => {
  expect(() => parsePrice(text, currency)).toThrow(message);
});

test('a count may be grouped or end in zero decimals, but is whole', () => {
  expect(['1,200', '12.0', '-3'].map(parseCount)).toEqual([1200, 12, -3]);
  expect(() => parseCount('2.5')).toThrow(/whole number/);
});

test('HTML keeps its structure and loses its code', () => {
  const html =
    '<h2>Care</h2><p>Wash <b>cold </b>&amp; dry*<script>steal()</script></p><ul><li><p>Light</p></li></ul><p>&bull; Warm<br>Soft</p>';
  expect(htmlToRichText(html)).toBe('## Care\nWash **cold** & dry\\*\n- Light\n- Warm\nSoft');
});
