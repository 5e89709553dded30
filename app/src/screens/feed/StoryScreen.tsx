import type { Story } from '@shop/contract';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Notice,
  OfflineBanner,
  QueryView,
  RichText,
  Row,
  Skeleton,
  SkeletonRows,
  Stack,
  Text,
} from '../../components/design-system';
import { ProductRail } from '../../components/features/ProductRail';
import { ShareButton } from '../../components/features/ShareButton';
import { Column, Screen } from '../../components/layout';
import { useRegion } from '../../context/region';
import { useFormat } from '../../i18n/use-format';
import { goInstead, useParams } from '../../navigation/go';
import { pathTo } from '../../navigation/links';
import { useStory } from '../../services/feed';
import { space } from '../../theme';
import { useFeedText } from '../../translations/feed';
import { FollowChip } from './components/FollowChip';
import { POSTER_RATIO } from './components/PosterCard';
import { StoryGallery } from './components/StoryGallery';

function StoryPage({ story }: { story: Story }): ReactElement {
  const t = useFeedText();
  const { date } = useFormat();
  // A shared link may lead to another region's story, whose topics and products are not on offer here.
  const isLocal = useRegion().code === story.region;
  return (
    <Stack gap={32}>
      <Column style={styles.article}>
        {story.mediaPaths.length > 0 && <StoryGallery paths={story.mediaPaths} />}
        <Stack gap={20} style={styles.words}>
          <Stack gap={8}>
            <Text
              variant="small"
              weight="medium"
              colour="muted"
            >{`${t(`kind.${story.kind}`)} · ${date(story.publishedAt)}`}</Text>
            <Text variant="h1" heading={1}>
              {story.title}
            </Text>
            {!!story.summary && (
              <Text variant="h3" weight="regular" colour="secondary">
                {story.summary}
              </Text>
            )}
          </Stack>
          {!!story.body && <RichText source={story.body} />}
          {isLocal && story.interests.length > 0 && (
            <Stack gap={4}>
              <Text variant="title" heading={2}>
                {t('story.topics')}
              </Text>
              <Row wrap>
                {story.interests.map(interest => (
                  <FollowChip key={interest.id} interest={interest} />
                ))}
              </Row>
            </Stack>
          )}
        </Stack>
      </Column>
      {isLocal && <ProductRail title={t('story.products')} cards={story.products} />}
    </Stack>
  );
}

export function StoryScreen(): ReactElement {
  const { storyId } = useParams<'Story'>();
  const t = useFeedText();
  const query = useStory(storyId);
  const title = query.data?.title ?? t('story.title');
  return (
    <Screen
      title={title}
      hideTitle
      width="wide"
      right={query.data && <ShareButton title={title} path={pathTo('Story', { storyId })} />}
      testID="story-screen"
    >
      {query.data && <OfflineBanner />}
      <QueryView
        query={query}
        skeleton={
          <Column style={styles.article}>
            <Skeleton aspectRatio={POSTER_RATIO} />
            <SkeletonRows count={4} height={24} />
          </Column>
        }
        missing={
          <Notice
            icon={Newspaper}
            title={t('story.missing')}
            action={{ label: t('story.home'), onPress: () => goInstead('Feed') }}
          />
        }
      >
        {story => <StoryPage story={story} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: { gap: space[16] },
  words: { paddingHorizontal: space[4] },
});
