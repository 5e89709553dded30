import type { CollectionPage } from '@shop/contract';
import Layers from 'lucide-react-native/icons/layers';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Notice, QueryView, Skeleton, Stack, Text } from '../../components/design-system';
import { Countdown } from '../../components/features/Countdown';
import { ShareButton } from '../../components/features/ShareButton';
import { Column, Screen } from '../../components/layout';
import { useFormat } from '../../i18n/use-format';
import { go, useParams } from '../../navigation/go';
import { pathTo } from '../../navigation/links';
import { useCollection } from '../../services/collections';
import { useServerNow } from '../../services/server-clock';
import { gutter, space } from '../../theme';
import { useShopText } from '../../translations/shop';
import { CollectionHero } from './components/CollectionHero';
import { ProductGrid } from './components/ProductGrid';
import { RangeTabs } from './components/RangeTabs';
import { useBrowsing } from './hooks/use-browsing';
import { SHOP_RANGES } from './list-filters';

function LiveCollection({ collection }: { collection: CollectionPage }): ReactElement {
  const browsing = useBrowsing({ collection: collection.id });
  const ranges = SHOP_RANGES.filter(
    range =>
      range === browsing.filters.gender || collection.genders.some(({ value }) => value === range),
  );
  const lead = (
    <>
      <View style={styles.hero}>
        <CollectionHero opened collection={collection} />
      </View>
      <RangeTabs browsing={browsing} ranges={ranges} />
    </>
  );
  return <ProductGrid browsing={browsing} lead={lead} />;
}

function Opening({ at, onDue }: { at: string; onDue: () => unknown }): ReactElement {
  const now = useServerNow();
  useEffect(() => {
    if (now >= Date.parse(at)) onDue();
  }, [at, now, onDue]);
  return <Countdown to={at} />;
}

function ClosedCollection({
  collection,
  onDue,
}: {
  collection: CollectionPage;
  onDue: () => unknown;
}): ReactElement {
  const t = useShopText();
  const { date, dateTime } = useFormat();
  const { state, startsAt, endsAt } = collection;
  const upcoming = state === 'upcoming';
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.hero} testID={`collection-${state}`}>
      <CollectionHero opened collection={collection} />
      <Column width="form" style={styles.closed}>
        <Stack gap={4}>
          <Text variant="h3" heading={2} align="center">
            {upcoming
              ? t('collections.starts', { when: dateTime(startsAt) })
              : t('collections.ended')}
          </Text>
          {!upcoming && (
            <Text colour="muted" align="center">
              {t('collections.endedHint', { when: date(Date.parse(endsAt) - 1) })}
            </Text>
          )}
        </Stack>
        {upcoming && <Opening at={startsAt} onDue={onDue} />}
        <Button label={t('collections.current')} onPress={() => go('Collections')} />
        <Button variant="outlined" label={t('list.browse')} onPress={() => go('Listing')} />
      </Column>
    </ScrollView>
  );
}

export function CollectionScreen(): ReactElement {
  const t = useShopText();
  const params = useParams<'Collection'>();
  const query = useCollection(params.collectionId);
  const title = query.data?.title ?? t('collections.one');
  const current = { label: t('collections.current'), onPress: () => go('Collections') };
  return (
    <Screen
      title={title}
      right={<ShareButton title={title} path={pathTo('Collection', params)} />}
      width="wide"
      scroll={false}
      testID="collection-screen"
    >
      <QueryView
        query={query}
        skeleton={<Skeleton height={380} style={styles.skeleton} />}
        missing={<Notice icon={Layers} title={t('collections.missing')} action={current} />}
      >
        {collection =>
          collection.state === 'live' ? (
            <LiveCollection collection={collection} />
          ) : (
            <ClosedCollection collection={collection} onDue={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: gutter.grid, paddingBottom: space[8] },
  skeleton: { marginHorizontal: gutter.grid },
  closed: { gap: space[12], paddingVertical: space[24] },
});
