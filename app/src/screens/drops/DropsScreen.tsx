import type { DropListing } from '@shop/contract';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Notice,
  OfflineBanner,
  QueryView,
  SkeletonRows,
  Stack,
  Text,
} from '../../components/design-system';
import { Screen } from '../../components/layout';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { go } from '../../navigation/go';
import { useDrops } from '../../services/drops';
import { gutter, space } from '../../theme';
import { useDropsText } from '../../translations/drops';
import { AlertsBanner } from './components/AlertsBanner';
import { DropRow } from './components/DropRow';

const groupOf = (listing: DropListing): 'upcoming' | 'released' =>
  listing.drop.state === 'upcoming' ? 'upcoming' : 'released';

export function DropsScreen(): ReactElement {
  const t = useDropsText();
  const drops = useDrops();
  const refresh = usePullToRefresh(drops.refetch);
  const items = drops.data?.items ?? [];
  const opensGroup = (listing: DropListing): boolean =>
    items.find(other => groupOf(other) === groupOf(listing)) === listing;
  return (
    <Screen title={t('title')} scroll={false} testID="drops-screen">
      <Stack gap={8} style={styles.banners}>
        {drops.data && <OfflineBanner updatedAt={drops.dataUpdatedAt} />}
        <AlertsBanner />
      </Stack>
      <FlatList
        data={items}
        keyExtractor={({ drop }) => drop.id}
        renderItem={({ item }) => (
          <Stack>
            {opensGroup(item) && (
              <Text variant="h3" heading={2}>
                {t(groupOf(item))}
              </Text>
            )}
            <DropRow listing={item} />
          </Stack>
        )}
        ListEmptyComponent={
          <QueryView query={drops} skeleton={<SkeletonRows count={3} height={200} />}>
            {() => (
              <Notice
                icon={Zap}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('empty.action'), onPress: () => go('Shop') }}
              />
            )}
          </QueryView>
        }
        contentContainerStyle={styles.list}
        {...refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: gutter.sheet },
  list: { flexGrow: 1, gap: space[16], paddingHorizontal: gutter.sheet, paddingVertical: space[8] },
});
