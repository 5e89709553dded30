import type { Collection, Range } from '@shop/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Picture, Row, Stack, Tappable, Text } from '../../../components/design-system';
import { useLayout } from '../../../hooks/use-layout';
import { go } from '../../../navigation/go';
import { colours, radius, space } from '../../../theme';
import { useShopText } from '../../../translations/shop';

interface HeroProps {
  collection: Collection;
  /** On the collection's own page: its whole copy, and no call to open it. */
  opened?: boolean;
}

export const HERO_RATIO = 3 / 2;
const PICTURE_SHARE = 0.6;

/** The words have a panel of their own, so that they read over any picture that staff upload. */
export function CollectionHero({ collection, opened }: HeroProps): ReactElement {
  const t = useShopText();
  const { isPhone, isWide, contentWidth } = useLayout();
  const { heroPath, season, title, copy } = collection;
  return (
    <View style={[styles.hero, !isPhone && styles.sideBySide]}>
      {!!heroPath && (
        <Picture
          path={heroPath}
          alt=""
          eager
          fit="cover"
          width={isPhone ? contentWidth : contentWidth * PICTURE_SHARE}
          aspectRatio={isPhone ? HERO_RATIO : null}
          style={[styles.picture, !isPhone && styles.beside, isWide && !opened && styles.tall]}
        />
      )}
      <Stack gap={8} style={[styles.panel, !isPhone && styles.panelBeside, isWide && styles.roomy]}>
        <Row gap={16}>
          <Stack gap={4} grow>
            {!!season && (
              <Text variant="small" weight="medium" colour="accent">
                {season}
              </Text>
            )}
            <Text variant={isWide ? 'display' : 'h1'} colour="page">
              {title}
            </Text>
          </Stack>
          {!opened && isPhone && <Arrow />}
        </Row>
        {!!copy && (
          <Text
            variant={isPhone ? 'small' : 'body'}
            colour="onInk"
            numberOfLines={opened ? undefined : isPhone ? 2 : 4}
          >
            {copy}
          </Text>
        )}
        {!opened && !isPhone && (
          <Row gap={12} style={styles.call}>
            <Arrow />
            <Text variant="button" colour="page">
              {t('collections.shop')}
            </Text>
          </Row>
        )}
      </Stack>
    </View>
  );
}

function Arrow(): ReactElement {
  return (
    <View style={styles.arrow}>
      <Icon icon={ArrowRight} size={20} />
    </View>
  );
}

export function FeaturedCollection({
  collection,
  range,
}: {
  collection: Collection;
  range?: Range;
}): ReactElement {
  const t = useShopText();
  return (
    <Tappable
      flat
      role="link"
      label={`${collection.title}, ${t('collections.shop')}`}
      onPress={() => go('Collection', { collectionId: collection.slug, gender: range })}
      testID="collection-link-featured"
    >
      <CollectionHero collection={collection} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: radius.button, backgroundColor: colours.ink },
  sideBySide: { flexDirection: 'row-reverse' },
  picture: { borderRadius: 0 },
  beside: { width: `${PICTURE_SHARE * 100}%`, minHeight: 300 },
  tall: { minHeight: 420 },
  panel: { padding: space[20] },
  panelBeside: { flex: 1, justifyContent: 'flex-end' },
  roomy: { padding: space[40] },
  call: { marginTop: space[16] },
  arrow: { padding: space[12], borderRadius: radius.full, backgroundColor: colours.accent },
});
