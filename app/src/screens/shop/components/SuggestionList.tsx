import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MenuRow, OfflineBanner, Picture } from '../../../components/design-system';
import { spokenPrice } from '../../../components/features/Price';
import { useFormat } from '../../../i18n/use-format';
import { go, type Destination } from '../../../navigation/go';
import { rememberCard, useSuggestions } from '../../../services/products';
import { radius, space } from '../../../theme';
import { useShopText } from '../../../translations/shop';
import { useCountText } from '../hooks/use-count-text';
import { useRecentSearches } from '../hooks/use-recent-searches';
import { paramsFor } from '../list-filters';

interface SuggestionListProps {
  words: string;
  onSearch: (words: string) => void;
}

export function SuggestionList({ words, onSearch }: SuggestionListProps): ReactElement {
  const t = useShopText();
  const counted = useCountText();
  const { money } = useFormat();
  const { add } = useRecentSearches();
  const { data, isPaused } = useSuggestions(words);
  const found = isPaused ? undefined : data;
  const follow = (...destination: Destination): void => {
    add(words);
    go(...destination);
  };
  return (
    <View testID="search-suggestions">
      <OfflineBanner />
      <MenuRow
        icon={Search}
        label={t('search.for', { words })}
        value={found && counted('list.products', found.total)}
        onPress={() => onSearch(words)}
        testID="search-row-all"
      />
      {found?.categories.map(({ value, label }) => (
        <MenuRow
          key={value}
          icon={Tag}
          label={label}
          value={t('search.category')}
          onPress={() => follow('Listing', paramsFor({ category: [value] }))}
          testID="search-row-category"
        />
      ))}
      {found?.collections.map(({ slug, title }) => (
        <MenuRow
          key={slug}
          icon={Layers}
          label={title}
          value={t('collections.one')}
          onPress={() => follow('Collection', { collectionId: slug })}
          testID="search-row-collection"
        />
      ))}
      {found?.products.map(card => (
        <MenuRow
          key={card.id}
          leading={
            <Picture
              path={card.colourways.find(({ id }) => id === card.colourwayId)?.imagePath}
              alt=""
              width={space[48]}
              style={styles.thumbnail}
            />
          }
          label={card.title}
          detail={[card.kind, spokenPrice(card, money)].filter(Boolean).join(' · ')}
          onPress={() => {
            rememberCard(card);
            follow('Product', { productId: card.id, colourwayId: card.colourwayId });
          }}
          testID="search-row-product"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: space[48], marginVertical: -space[4], borderRadius: radius.small },
});
