import { distanceKm, frameAround, MAP_SIZE, pointOnMap } from '@shop/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestShop } from '../../../testing/test-shop';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

test("a region's stores fall on the land of its map, and the North Sea does not", async () => {
  const stores = t.shop.regions.storesIn('GB').filter(store => store.city !== 'Edinburgh');
  const frame = frameAround(t.shop.regions.storesIn('GB'));
  const { land } = await t.anyone.ok('GET /map', { query: frame });
  const { width, height } = MAP_SIZE;
  const svg = `<svg width="${width}" height="${height}"><path d="${land}"/></svg>`;
  const alpha = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const isLand = place => {
    const { x, y } = pointOnMap(frame, place);
    return alpha[Math.round(y) * width + Math.round(x)] > 0;
  };
  expect(stores.map(isLand)).toEqual([true, true, true]);
  expect(isLand({ lat: 55, lng: 3 })).toBe(false);
});

test('London to Edinburgh is 533 km', () => {
  const km = distanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 55.9533, lng: -3.1883 });
  expect(Math.floor(km)).toBe(533);
});
