import { expect, test } from 'vitest';
import { SIZE_SCALES } from '../size-scales';
import {
  compareSizes,
  findSizeRow,
  inferSizeScale,
  normaliseSize,
  sizeForMeasure,
  sizeGuide,
} from '../sizes';

test.each([
  ['shoes', ['9', '9.5', '10']],
  ['shoes', ['42', '42 2/3', '43 1/3']],
  ['kidsShoes', ['13C', '13.5C', '1Y']],
  ['kidsShoes', ['10', '13.5', '1', '5.5']],
  ['clothing', ['XS', 'S', 'M', 'L', 'XL', 'XXL', 'Roomy']],
  ['kidsClothing', ['3-6M', '18-24M', '2-3Y', '11-12Y']],
  ['waist', ['30 x 34', '32 x 32', '32 x 34']],
])('%s run %j', (sizeScale, sizes) => {
  const sorted = [...sizes]
    .reverse()
    .map(size => ({ sizeScale, size }))
    .sort(compareSizes);
  expect(sorted.map(({ size }) => size)).toEqual(sizes);
});

test.each([
  ['m', 'M'],
  ['Medium', 'M'],
  ['X Large', 'XL'],
  ['X-Large', 'XL'],
  ['XLarge', 'XL'],
  ['2XL', 'XXL'],
  ['O/S', 'One size'],
  ['', 'One size'],
  ['38 1/2', '38.5'],
  ['42⅔', '42 2/3'],
  ['3.5y', '3.5Y'],
  ['M 9 / W 10.5', 'M 9 / W 10.5'],
  ['2XLT', '2XLT'],
  ['constructor', 'constructor'],
])('%j is written %j', (typed, label) => {
  expect(normaliseSize(typed)).toBe(label);
});

test.each([
  ['32', 'Pants', 'men', 'UK', 'waist'],
  ['32', 'Running Shoes', 'kids', 'EU', 'kidsShoes'],
  ['8', 'Shoes', 'women', 'US', 'womensShoes'],
  ['8', 'Shoes', 'women', 'UK', 'shoes'],
  ['8', 'Handschuhe', 'men', 'EU', 'other'],
  ['M', 'Shorts', 'men', 'UK', 'clothing'],
  ['M', 'Shorts', 'kids', 'UK', 'kidsClothing'],
  ['Roomy', 'Tops', 'men', 'UK', 'other'],
])('%s in %s for %s (%s) is on the scale %s', (label, kind, gender, system, scale) => {
  expect(inferSizeScale(label, { kind, gender, ageBands: [] }, system)).toBe(scale);
});

test("a label is read in the region's system unless its form names another", () => {
  expect(findSizeRow(sizeGuide('shoes', 'men'), '8', 'UK')).toMatchObject({ EU: '42', US: '9' });
  expect(findSizeRow(sizeGuide('shoes', 'women'), '42', 'UK')).toMatchObject({
    UK: '8',
    US: '10.5',
  });
  expect(findSizeRow(sizeGuide('kidsShoes', 'kids'), '1Y', 'EU')).toMatchObject({ UK: '13.5' });
});

test('the measuring guide rounds up', () => {
  const { rows } = SIZE_SCALES.kidsShoes;
  expect([167, 169, 171, 400].map(mm => sizeForMeasure(rows, mm)?.mm)).toEqual([
    167,
    171,
    171,
    undefined,
  ]);
});
