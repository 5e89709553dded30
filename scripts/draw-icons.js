// Draws the phone apps' icons and launch marks. Run it after changing the drawing.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { fromRoot } from './project.js';

const INK = '#1D1F23';
const CREAM = '#F2EFEC';
const MINT = '#4CF4D3';

/** Two lanes of a running track that bend into a leaning S, on Android's 108 grid. */
function lanes(first, second) {
  const lane = (colour, top, bottom) =>
    `<path stroke="${colour}" d="M70 ${43 - top}H49.5a${top} ${top} 0 0 0 0 ${2 * top}h9
      a${bottom} ${bottom} 0 0 1 0 ${2 * bottom}H38"/>`;
  return `<g fill="none" stroke-width="4.4" stroke-linecap="round"
    transform="translate(54 54) scale(.92) skewX(-10) translate(-54 -54)">
    ${lane(first, 14.4, 7.6)}${lane(second, 7.6, 14.4)}</g>`;
}

const svg = (inset, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
    viewBox="${inset} ${inset} ${108 - 2 * inset} ${108 - 2 * inset}">${content}</svg>`;

const tile = radius =>
  svg(
    18,
    `<rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${INK}"/>${lanes(CREAM, MINT)}`,
  );

async function save(file, image) {
  await mkdir(dirname(fromRoot(file)), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(fromRoot(file));
}

const draw = (drawing, size) => sharp(Buffer.from(drawing)).resize(size);

const ANDROID = 'app/android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_PICTURES = [
  ['mipmap', 'ic_launcher', 48, tile(16)],
  ['mipmap', 'ic_launcher_round', 48, tile(36)],
  ['mipmap', 'ic_launcher_foreground', 108, svg(0, lanes(CREAM, MINT))],
  ['drawable', 'ic_notification', 24, svg(27, lanes('white', 'white'))],
  ['drawable', 'launch_mark', 96, tile(16)],
];
for (const [density, scale] of Object.entries(DENSITIES)) {
  for (const [kind, name, size, drawing] of ANDROID_PICTURES) {
    await save(`${ANDROID}/${kind}-${density}/${name}.png`, draw(drawing, size * scale));
  }
}

const IOS = 'app/ios/SportswearShop/Images.xcassets';
// The App Store refuses an icon with an alpha channel.
await save(`${IOS}/AppIcon.appiconset/icon.png`, draw(tile(0), 1024).removeAlpha());
for (const scale of [1, 2, 3]) {
  await save(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, draw(tile(16), 96 * scale));
}
