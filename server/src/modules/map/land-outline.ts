import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { MAP_SIZE, mapScale, type MapFrame } from '@shop/contract';
import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';

type Atlas = Parameters<typeof feature>[0];

const MARGIN = 4;
/** A wider map gains nothing from the finer coastline. */
const WIDEST_FINE_SPAN = 40;

/** Draws Natural Earth's countries. The atlas is read each time, to keep it out of memory. */
export function landOutline(frame: MapFrame): string {
  const detail = frame.span > WIDEST_FINE_SPAN ? '110m' : '50m';
  const file = createRequire(import.meta.url).resolve(`world-atlas/countries-${detail}.json`);
  const atlas: Atlas = JSON.parse(readFileSync(file, 'utf8'));
  const { width, height } = MAP_SIZE;
  const projection = geoMercator()
    .center([frame.lng, frame.lat])
    .scale(mapScale(frame))
    .translate([width / 2, height / 2])
    .clipExtent([
      [-MARGIN, -MARGIN],
      [width + MARGIN, height + MARGIN],
    ]);
  return geoPath(projection).digits(1)(feature(atlas, 'countries')) ?? '';
}
