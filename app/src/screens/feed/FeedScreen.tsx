import { useScrollToTop } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  IconButton,
  Notice,
  OfflineBanner,
  QueryView,
  Skeleton,
  Stack,
} from '../../components/design-system';
import { PageEnd, readOn } from '../../components/features/PageEnd';
import { Screen } from '../../components/layout';
import { useShop } from '../../context/region';
import { useSession } from '../../context/session';
import { useLayout } from '../../hooks/use-layout';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { go } from '../../navigation/go';
import { useCollections } from '../../services/collections';
import { restartFeed, useFeed } from '../../services/feed';
import { gutter, space } from '../../theme';
import { useFeedText } from '../../translations/feed';
import { FeedRowView } from './components/FeedRowView';
import { FeedWelcome } from './components/FeedWelcome';
import { feedRows, type FeedRow } from './feed-rows';

export function FeedScreen(): ReactElement {
  const t = useFeedText();
  const { name } = useShop();
  const { member } = useSession();
  const { columns } = useLayout();
  const feed = useFeed();
  const collections = useCollections();
  const refresh = usePullToRefresh(() => Promise.all([restartFeed(), collections.refetch()]));
  const list = useRef<FlatList<FeedRow>>(null);
  useScrollToTop(list);
  const pages = feed.data?.pages;
  const rows = useMemo(() => feedRows(pages ?? [], columns - 1), [pages, columns]);
  return (
    <Screen
      title={name}
      width="wide"
      scroll={false}
      right={
        <IconButton
          icon={Search}
          label={t('search')}
          onPress={() => go('Search')}
          testID="feed-button-search"
        />
      }
      testID="feed-screen"
    >
      <FlatList
        ref={list}
        data={rows}
        renderItem={({ item }) => <FeedRowView row={item} />}
        ListHeaderComponent={
          <Stack>
            {!!pages && <OfflineBanner updatedAt={feed.dataUpdatedAt} />}
            <FeedWelcome
              collection={collections.isLoading ? undefined : (collections.data?.items[0] ?? null)}
              followsNothing={pages?.[0]?.followsNothing ?? !member?.interestIds.length}
            />
          </Stack>
        }
        ListEmptyComponent={
          <QueryView query={feed} skeleton={<Skeleton height={320} />}>
            {() => (
              <Notice
                icon={Newspaper}
                title={t('empty.title')}
                message={t('empty.message')}
                testID="feed-empty"
              />
            )}
          </QueryView>
        }
        ListFooterComponent={<PageEnd query={feed} />}
        onEndReached={() => readOn(feed)}
        onEndReachedThreshold={1.5}
        initialNumToRender={2}
        windowSize={7}
        contentContainerStyle={styles.feed}
        testID="feed-list"
        {...refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ feed: { paddingHorizontal: gutter.grid, gap: space[24] } });
