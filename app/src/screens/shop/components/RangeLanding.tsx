import type { Doorway, Range, RangePage } from '@shop/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Layers from 'lucide-react-native/icons/layers';
import Shirt from 'lucide-react-native/icons/shirt';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Chip,
  MenuRow,
  Notice,
  OfflineBanner,
  QueryView,
  Skeleton,
  Stack,
} from '../../../components/design-system';
import { ProductRail } from '../../../components/features/ProductRail';
import { useLayout } from '../../../hooks/use-layout';
import { go } from '../../../navigation/go';
import { useRangePage } from '../../../services/products';
import { usePeople } from '../../../services/sizes';
import { gutter, sizes, space } from '../../../theme';
import { useShopText } from '../../../translations/shop';
import { fullestFirst, paramsFor, type FacetName, type Filters } from '../list-filters';
import { FeaturedCollection } from './CollectionHero';
import { CollectionTile } from './CollectionTile';
import { DoorwayTile } from './DoorwayTile';
import { GridSkeleton } from './GridSkeleton';
import { Section } from './Section';
import { Strip } from './Strip';
import { Tiles } from './Tiles';

interface PageProps {
  range: Range;
  page: RangePage;
}

const MOST_CATEGORIES = 12;
const NARROWEST_TILE = 120;

/** The fullest categories that have none beneath them, in the tree's order. */
function leafCategories({ categories }: RangePage): Doorway[] {
  const leaves = categories.filter(({ value }) => !categories.some(c => c.parent === value));
  const fullest = fullestFirst(leaves).slice(0, MOST_CATEGORIES);
  return leaves.filter(leaf => fullest.includes(leaf));
}

function Shortcuts({ range, page }: PageProps): ReactElement {
  const t = useShopText();
  const shortcut = (key: string, label: string, filters: Partial<Filters>): ReactElement => (
    <Chip
      key={key}
      role="link"
      label={label}
      onPress={() => go('Listing', paramsFor({ gender: range, ...filters }))}
      testID={`shop-chip-${key}`}
    />
  );
  return (
    <Strip bleed>
      {shortcut('all', t('landing.shopAll'), {})}
      {page.categories
        .filter(({ parent }) => parent === null)
        .map(({ value, label }) => shortcut(value, label, { category: [value] }))}
      {page.reducedCount > 0 && shortcut('reduced', t('filter.reduced'), { reduced: true })}
    </Strip>
  );
}

function Sections({ range, page }: PageProps): ReactElement {
  const t = useShopText();
  const { isPhone, isWide, contentWidth } = useLayout();
  const [featured, ...others] = page.collections;
  const columns = Math.min(isWide ? 6 : 4, Math.floor(contentWidth / NARROWEST_TILE));
  const tiles = (title: string, facet: FacetName, items: Doorway[]): ReactNode =>
    items.length > 0 && (
      <Section title={title}>
        <Tiles items={items} columns={columns} rowGap={16}>
          {(doorway, width) => <DoorwayTile {...{ doorway, facet, width }} gender={range} />}
        </Tiles>
      </Section>
    );
  const seeAll = {
    label: t('landing.seeAll'),
    onPress: () => go('Listing', { gender: range }),
    testID: 'shop-button-new-in',
  };
  return (
    <Stack gap={32}>
      <Stack gap={8}>
        <Shortcuts range={range} page={page} />
        {featured && <FeaturedCollection collection={featured} range={range} />}
      </Stack>
      {tiles(t('landing.ages'), 'ageBand', page.ageBands)}
      <ProductRail title={t('landing.newIn')} cards={page.newIn} action={seeAll} />
      {tiles(t('landing.categories'), 'category', leafCategories(page))}
      {page.sports.length > 0 && (
        <Section title={t('landing.sports')}>
          <Strip bleed gap={12}>
            {fullestFirst(page.sports).map(doorway => (
              <DoorwayTile
                key={doorway.value}
                round
                doorway={doorway}
                facet="sport"
                gender={range}
                width={isPhone ? 100 : 132}
              />
            ))}
          </Strip>
        </Section>
      )}
      {others.length > 0 && (
        <Section title={t('landing.moreCollections')}>
          <Strip bleed>
            {others.map(collection => (
              <CollectionTile
                key={collection.id}
                collection={collection}
                range={range}
                width={Math.min(
                  412,
                  contentWidth - (others.length > 1 ? space[48] : 2 * gutter.grid),
                )}
              />
            ))}
          </Strip>
        </Section>
      )}
    </Stack>
  );
}

function Elsewhere(): ReactElement {
  const t = useShopText();
  return (
    <View style={styles.elsewhere}>
      <MenuRow
        icon={Layers}
        label={t('collections.title')}
        detail={t('landing.collectionsDetail')}
        onPress={() => go('Collections')}
        testID="shop-row-collections"
      />
      <MenuRow
        icon={Timer}
        label={t('landing.drops')}
        detail={t('landing.dropsDetail')}
        onPress={() => go('Drops')}
        testID="shop-row-drops"
      />
      <MenuRow
        icon={CalendarDays}
        label={t('landing.events')}
        detail={t('landing.eventsDetail')}
        onPress={() => go('Events')}
        testID="shop-row-events"
      />
    </View>
  );
}

export function RangeLanding({ range }: { range: Range }): ReactElement {
  const t = useShopText();
  const query = useRangePage(range);
  // Asked for here, so that a list opens with everyone's chip already in place.
  usePeople();
  const skeleton = (
    <Stack gap={16}>
      <Skeleton width="80%" height={sizes.touch} />
      <Skeleton height={380} />
      <GridSkeleton rows={1} />
    </Stack>
  );
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page} testID={`shop-landing-${range}`}>
      {query.data && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
      <QueryView
        query={query}
        skeleton={skeleton}
        isEmpty={({ total }) => total === 0}
        empty={
          <Notice
            icon={Shirt}
            title={t('landing.empty')}
            message={t('landing.emptyHint')}
            action={{ label: t('list.browse'), onPress: () => go('Listing') }}
          />
        }
      >
        {page => <Sections range={range} page={page} />}
      </QueryView>
      {query.data && <Elsewhere />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space[8], paddingHorizontal: gutter.grid, paddingVertical: space[8] },
  elsewhere: { paddingHorizontal: space[4], paddingVertical: space[16] },
});
