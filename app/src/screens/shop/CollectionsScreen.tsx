import type { Collection } from '@shop/contract';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import {
  Notice,
  OfflineBanner,
  QueryView,
  SkeletonRows,
  Stack,
} from '../../components/design-system';
import { Screen } from '../../components/layout';
import { useLayout } from '../../hooks/use-layout';
import { go } from '../../navigation/go';
import { useCollections } from '../../services/collections';
import { useShopText } from '../../translations/shop';
import { FeaturedCollection } from './components/CollectionHero';
import { CollectionTile } from './components/CollectionTile';
import { Section } from './components/Section';
import { Tiles } from './components/Tiles';

function CollectionTiles({ collections }: { collections: Collection[] }): ReactElement {
  const { columns } = useLayout();
  return (
    <Tiles items={collections} columns={columns - 1} gap={8} rowGap={24}>
      {(collection, width) => <CollectionTile collection={collection} width={width} />}
    </Tiles>
  );
}

export function CollectionsScreen(): ReactElement {
  const t = useShopText();
  const query = useCollections();
  const browse = { label: t('list.browse'), onPress: () => go('Listing') };
  return (
    <Screen title={t('collections.title')} width="wide" testID="collections-screen">
      {query.data && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
      <QueryView
        query={query}
        skeleton={<SkeletonRows count={2} height={380} />}
        isEmpty={({ items, upcoming }) => items.length + upcoming.length === 0}
        empty={<Notice icon={Layers} title={t('collections.empty')} action={browse} />}
      >
        {({ items: [featured, ...others], upcoming }) => (
          <Stack gap={24}>
            {featured && <FeaturedCollection collection={featured} />}
            {others.length > 0 && <CollectionTiles collections={others} />}
            {upcoming.length > 0 && (
              <Section title={t('collections.upcoming')}>
                <CollectionTiles collections={upcoming} />
              </Section>
            )}
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
