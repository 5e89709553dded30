import type { Collection } from '@shop/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Icon,
  Picture,
  Row,
  Skeleton,
  Stack,
  Tappable,
  Text,
} from '../../../components/design-system';
import { useLayout } from '../../../hooks/use-layout';
import { go } from '../../../navigation/go';
import { colours, gutter, radius, space } from '../../../theme';
import { useFeedText } from '../../../translations/feed';

const WORDS_HEIGHT = 84;

/** The current collection. Without one yet, it holds the collection's place. */
export function SeasonHero({ collection }: { collection?: Collection }): ReactElement {
  const t = useFeedText();
  const { contentWidth, isWide } = useLayout();
  const width = (contentWidth - 2 * gutter.grid) * (isWide ? 0.6 : 1);
  const height = Math.round(width / 1.6);
  if (!collection) return <Skeleton height={isWide ? height : height + WORDS_HEIGHT} />;
  const { slug, title, season, copy, heroPath } = collection;
  return (
    <Tappable
      flat
      role="link"
      label={`${title}, ${t('shopCollection')}`}
      onPress={() => go('Collection', { collectionId: slug })}
      style={[styles.hero, isWide && styles.wide]}
      testID="feed-link-collection"
    >
      {!!heroPath && (
        <Picture
          eager
          path={heroPath}
          alt=""
          fit="cover"
          width={width}
          aspectRatio={null}
          style={[styles.picture, { width, height }]}
        />
      )}
      <Stack gap={isWide ? 12 : 4} grow={isWide} style={isWide ? styles.beside : styles.beneath}>
        {isWide && (
          <Text weight="medium" colour="sand">
            {season}
          </Text>
        )}
        <Text variant={isWide ? 'display' : 'h2'} colour="page">
          {title}
        </Text>
        {isWide && (
          <Text colour="onInk" numberOfLines={5}>
            {copy}
          </Text>
        )}
        <Row gap={4}>
          <Text variant={isWide ? 'button' : 'small'} weight="medium" colour="accent">
            {t('shopCollection')}
          </Text>
          <Icon icon={ArrowRight} size={16} colour="accent" />
        </Row>
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colours.ink },
  wide: { flexDirection: 'row', alignItems: 'center' },
  picture: { borderRadius: 0 },
  beside: { padding: space[40] },
  beneath: {
    minHeight: WORDS_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space[16],
    paddingVertical: space[12],
  },
});
