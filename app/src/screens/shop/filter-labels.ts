import { parseSizeValue, type Facets } from '@shop/contract';
import { useShopText } from '../../translations/shop';
import type { FacetName, Filters } from './list-filters';

/** A value that the shop does not know, as from an old link, is shown as it came. */
export function valueLabel(name: FacetName, value: string, facets: Facets | undefined): string {
  const known = facets?.[name].find(entry => entry.value === value)?.label;
  if (name !== 'size') return known ?? value;
  return useShopText.t('filter.sizeOf', { size: known ?? parseSizeValue(value).size });
}

export function priceLabel(
  { minPrice, maxPrice }: Filters,
  money: (minor: number) => string,
): string {
  const { t } = useShopText;
  if (minPrice === undefined) return t('filter.upTo', { max: money(maxPrice ?? 0) });
  if (maxPrice === undefined) return t('filter.from', { min: money(minPrice) });
  return `${money(minPrice)} – ${money(maxPrice)}`;
}

/** Names a list after its range and the one thing that it is most plainly about. */
export function listTitle(filters: Filters, facets: Facets | undefined): string {
  const { t } = useShopText;
  const subject = (['category', 'sport', 'ageBand'] as const)
    .filter(name => filters[name].length === 1)
    .map(name => facets?.[name].find(({ value }) => value === filters[name][0])?.label)
    .find(Boolean);
  const parts = [
    filters.gender && t(`range.${filters.gender}`),
    subject ?? (filters.reduced && t('filter.reduced')),
  ];
  return parts.filter(Boolean).join(' · ') || t('list.everything');
}
