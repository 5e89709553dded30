import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button, Chip } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { useShopText } from '../../../translations/shop';
import { priceLabel, valueLabel } from '../filter-labels';
import type { Browsing } from '../hooks/use-browsing';
import { FACET_NAMES, hasPriceBounds, toggled, UNFILTERED, without } from '../list-filters';
import { Strip } from './Strip';

export function AppliedFilters({ browsing }: { browsing: Browsing }): ReactElement | null {
  const t = useShopText();
  const { money } = useFormat();
  const { filters, change, summary, wearers } = browsing;
  // A person's own chip already stands for their sizes.
  const applied = FACET_NAMES.filter(name => name !== 'size' || wearers.length === 0).flatMap(
    name =>
      filters[name].map(value => ({
        key: `${name}:${value}`,
        label: valueLabel(name, value, summary?.facets),
        removal: { [name]: toggled(filters[name], value) } as Parameters<typeof change>[0],
      })),
  );
  if (hasPriceBounds(filters))
    applied.push({ key: 'price', label: priceLabel(filters, money), removal: without(['price']) });
  if (filters.reduced)
    applied.push({ key: 'reduced', label: t('filter.reduced'), removal: without(['reduced']) });
  if (applied.length === 0) return null;
  return (
    <Strip>
      {applied.map(({ key, label, removal }) => (
        <Chip
          key={key}
          outlined
          label={label}
          aria-label={t('filter.remove', { label })}
          trailingIcon={X}
          onPress={() => change(removal)}
          testID="list-chip-applied"
        />
      ))}
      {applied.length > 1 && (
        <Button
          variant="text"
          compact
          label={t('filter.clearAll')}
          onPress={() => change(UNFILTERED)}
          testID="list-button-clear"
        />
      )}
    </Strip>
  );
}
