import type { Collection, Range } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Picture, Tappable, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { go } from '../../../navigation/go';
import { space } from '../../../theme';
import { useShopText } from '../../../translations/shop';
import { useCountText } from '../hooks/use-count-text';
import { HERO_RATIO } from './CollectionHero';

interface CollectionTileProps {
  collection: Collection;
  width: number;
  range?: Range;
}

export function CollectionTile({ collection, width, range }: CollectionTileProps): ReactElement {
  const t = useShopText();
  const counted = useCountText();
  const { day } = useFormat();
  const { slug, title, season, heroPath, state, startsAt, productCount } = collection;
  const starts = state === 'upcoming' && t('collections.starts', { when: day(startsAt) });
  // The count is of the whole collection, and would overstate one range of it.
  const detail = [season, !starts && !range && counted('list.products', productCount)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Tappable
      role="link"
      label={[title, detail, starts].filter(Boolean).join(', ')}
      onPress={() => go('Collection', { collectionId: slug, gender: range })}
      style={[styles.tile, { width }]}
      testID="collection-link-tile"
    >
      <View>
        <Picture path={heroPath} alt="" fit="cover" width={width} aspectRatio={HERO_RATIO} />
        {!!starts && <Badge label={starts} style={styles.badge} />}
      </View>
      <View style={styles.words}>
        <Text variant="title">{title}</Text>
        <Text variant="small" colour="muted">
          {detail}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexShrink: 1 },
  badge: { position: 'absolute', bottom: space[8], left: space[8] },
  words: { paddingHorizontal: space[4], paddingTop: space[8] },
});
