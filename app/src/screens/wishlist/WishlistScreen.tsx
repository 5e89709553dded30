import { useFocusEffect } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Notice, OfflineBanner, QueryView, Row, Skeleton } from '../../components/design-system';
import { Screen } from '../../components/layout';
import { useSession } from '../../context/session';
import { useLayout } from '../../hooks/use-layout';
import { go } from '../../navigation/go';
import { refreshWishlist, useUnheartedIds, useWishlist } from '../../services/wishlist';
import { gutter, space } from '../../theme';
import { useWishlistText } from '../../translations/wishlist';
import { WishlistTile } from './components/WishlistTile';

export function WishlistScreen(): ReactElement {
  const t = useWishlistText();
  const { hasToken } = useSession();
  const { columns, contentWidth } = useLayout();
  const query = useWishlist();
  const leaving = useUnheartedIds();
  useFocusEffect(useCallback(() => void refreshWishlist(), []));
  const items = hasToken
    ? query.data?.items.filter(({ productId }) => !leaving.includes(productId))
    : [];
  const width = (contentWidth - 2 * gutter.grid - space[4] * (columns - 1)) / columns;
  return (
    <Screen title={t('title')} width="wide" scroll={false} testID="wishlist-screen">
      <QueryView
        query={{ ...query, data: items }}
        isEmpty={({ length }) => length === 0}
        empty={
          <Notice
            icon={Heart}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => go('Shop') }}
            testID="wishlist-empty"
          />
        }
        skeleton={
          <Row gap={4} style={styles.grid}>
            {Array.from({ length: columns }, (_, index) => (
              <Skeleton key={index} width={width} aspectRatio={3 / 4} />
            ))}
          </Row>
        }
      >
        {shown => (
          <FlatList
            key={columns}
            data={shown}
            numColumns={columns}
            keyExtractor={item => item.productId}
            renderItem={({ item }) => <WishlistTile item={item} width={width} />}
            ListHeaderComponent={
              <OfflineBanner updatedAt={query.dataUpdatedAt} style={styles.banner} />
            }
            columnWrapperStyle={styles.row}
            contentContainerStyle={styles.grid}
            initialNumToRender={3}
            windowSize={5}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: gutter.grid },
  row: { gap: space[4] },
  banner: { marginBottom: space[12] },
});
