import type { DropListing, StorySummary } from '@shop/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/design-system';
import { ProductRail } from '../../../components/features/ProductRail';
import { useLayout } from '../../../hooks/use-layout';
import { go } from '../../../navigation/go';
import { rememberCard } from '../../../services/products';
import { gutter, space } from '../../../theme';
import { useFeedText } from '../../../translations/feed';
import { useDropStatus } from '../../drops/use-drop-status';
import { tileId, type FeedRow } from '../feed-rows';
import { PosterCard } from './PosterCard';

function StoryTile({ story, width }: { story: StorySummary; width: number }): ReactElement {
  const t = useFeedText();
  return (
    <PosterCard
      imagePath={story.mediaPaths[0]}
      eyebrow={t(`kind.${story.kind}`)}
      title={story.title}
      summary={story.summary}
      width={width}
      onPress={() => go('Story', { storyId: story.id })}
      testID="feed-story"
    />
  );
}

function DropTile({ listing, width }: { listing: DropListing; width: number }): ReactElement {
  const t = useFeedText();
  const { status } = useDropStatus(listing);
  const { product } = listing;
  const open = (): void => {
    rememberCard(product);
    go('Product', { productId: product.id });
  };
  return (
    <PosterCard
      imagePath={product.colourways.find(({ id }) => id === product.colourwayId)?.imagePath}
      fit="contain"
      eyebrow={t('drop.label')}
      title={product.title}
      summary={status}
      width={width}
      onPress={open}
      testID="feed-drop"
    />
  );
}

export const FeedRowView = memo(function FeedRowView({ row }: { row: FeedRow }): ReactElement {
  const t = useFeedText();
  const { contentWidth } = useLayout();
  if (row.type === 'products') {
    const seeAll = { label: t('seeAll'), onPress: () => go('Listing', { sort: 'newest' }) };
    const title = row.followed ? 'forYou' : row.page === 0 ? 'newIn' : 'moreNew';
    return (
      <ProductRail
        title={t(title)}
        cards={row.products}
        action={row.followed ? undefined : seeAll}
      />
    );
  }
  const width = (contentWidth - 2 * gutter.grid + space[12]) / row.tiles.length - space[12];
  return (
    <Row gap={12} style={styles.row}>
      {row.tiles.map(tile =>
        tile.type === 'story' ? (
          <StoryTile key={tileId(tile)} story={tile.story} width={width} />
        ) : (
          <DropTile key={tileId(tile)} listing={tile} width={width} />
        ),
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
