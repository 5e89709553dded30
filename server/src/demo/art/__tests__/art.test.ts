import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawProduct, SILHOUETTES, type SilhouetteName } from '..';
import { drawLookbook, drawScene, SCENES, type SceneName } from '../scenes';

const PALE = { main: '#f6f5f1', trim: '#1f3a5f', accent: '#ff6a3d', sole: '#faf8f2' };
const DARK = { main: '#1c1d21', trim: '#44474f', accent: '#4cf4d3', sole: '#f1efe9' };
const WIDTH = 96;

const pixelsOf = (svg: string) =>
  sharp(Buffer.from(svg)).resize(WIDTH).ensureAlpha().raw().toBuffer();
const alphasOf = (pixels: Buffer) => [...pixels].filter((_, at) => at % 4 === 3);

describe('the demo pictures', () => {
  it.each(Object.keys(SILHOUETTES) as SilhouetteName[])(
    'draws %s in distinct views that fit the canvas and take the palette',
    async name => {
      const views = await Promise.all(drawProduct(name, PALE).map(pixelsOf));
      const recoloured = await Promise.all(drawProduct(name, DARK).map(pixelsOf));
      expect(views.length).toBeGreaterThanOrEqual(2);
      expect(new Set([...views, ...recoloured].map(view => view.toString('base64'))).size).toBe(
        views.length * 2,
      );
      for (const alphas of views.map(alphasOf)) {
        const border = alphas.filter(
          (_, at) => at < WIDTH || at >= alphas.length - WIDTH || (at + 1) % WIDTH < 2,
        );
        expect(alphas.filter(alpha => alpha > 200).length / alphas.length).toBeGreaterThan(0.03);
        expect(Math.max(...border)).toBeLessThan(32);
      }
    },
  );

  it.each(Object.keys(SCENES) as SceneName[])(
    'paints %s edge to edge, in a light that follows the variant',
    async name => {
      const [noon, dusk] = await Promise.all([
        pixelsOf(drawScene(name)),
        pixelsOf(drawScene(name, 2)),
      ]);
      expect(Math.min(...alphasOf(noon))).toBe(255);
      expect(noon.equals(dusk)).toBe(false);
    },
  );

  it('keeps two colourways of one garment apart in a lookbook', () => {
    const svg = drawLookbook(
      [PALE, DARK].map(palette => ({ silhouette: 'hoodie', palette })),
      '#e0d2c4',
    );
    expect(svg).toContain('href="#item0');
    expect(svg).toContain('href="#item1');
    expect(svg).not.toMatch(/href="#(?!item)/);
  });
});
