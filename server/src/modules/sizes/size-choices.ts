import { SIZE_SCALE_IDS, sizeValue, type ScaledSize, type SizeChoices } from '@shop/contract';
import type { RegionIndex } from '../catalogue/index/region-index';

/** For each scale that the region stocks, its sizes as the products label them. */
export function sizeChoices({ sizes, units }: RegionIndex): SizeChoices[] {
  const stocked: ScaledSize[] = sizes
    .inOrder()
    .filter(({ value }) => !units.holders([value]).isEmpty());
  return SIZE_SCALE_IDS.filter(scale => scale !== 'oneSize')
    .map(scale => ({
      scale,
      sizes: stocked
        .filter(({ sizeScale }) => sizeScale === scale)
        .map(size => ({ value: sizeValue(size), label: size.size })),
    }))
    .filter(choices => choices.sizes.length > 0);
}
