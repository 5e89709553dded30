import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Button, Chip, Row, Stack, Text } from '../../../components/design-system';
import { go } from '../../../navigation/go';
import { useProductList } from '../../../services/products';
import { useShopText } from '../../../translations/shop';
import { useRecentSearches } from '../hooks/use-recent-searches';
import { fullestFirst, paramsFor } from '../list-filters';

const MOST_WAYS_IN = 12;

/** Before anything is typed: what was searched for lately, and ways in that need no typing. */
export function SearchStart({ onSearch }: { onSearch: (words: string) => void }): ReactElement {
  const t = useShopText();
  const { searches, clear } = useRecentSearches();
  const facets = useProductList({}).data?.pages[0]?.facets;
  const waysIn = [
    { facet: 'sport', title: t('landing.sports'), values: facets?.sport ?? [] },
    { facet: 'category', title: t('landing.categories'), values: facets?.category ?? [] },
  ].filter(({ values }) => values.length > 0);
  return (
    <Stack gap={24}>
      {searches.length > 0 && (
        <Stack gap={0}>
          <Row spread>
            <Text variant="title" heading={2}>
              {t('search.recent')}
            </Text>
            <Button
              variant="text"
              compact
              label={t('filter.clear')}
              aria-label={t('search.forget')}
              onPress={clear}
              testID="search-button-forget"
            />
          </Row>
          <Row wrap>
            {searches.map(words => (
              <Chip
                key={words}
                icon={History}
                label={words}
                onPress={() => onSearch(words)}
                testID="search-chip-recent"
              />
            ))}
          </Row>
        </Stack>
      )}
      {waysIn.map(({ facet, title, values }) => (
        <Stack key={facet} gap={8}>
          <Text variant="title" heading={2}>
            {title}
          </Text>
          <Row wrap style={{ rowGap: 2 }}>
            {fullestFirst(values)
              .slice(0, MOST_WAYS_IN)
              .map(({ value, label }) => (
                <Chip
                  key={value}
                  role="link"
                  label={label}
                  onPress={() => go('Listing', paramsFor({ [facet]: [value] }))}
                />
              ))}
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}
