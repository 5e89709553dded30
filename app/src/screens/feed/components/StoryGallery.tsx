import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/design-system';
import { PageDots } from '../../../components/features/PageDots';
import { Pager } from '../../../services/device/Pager';
import { radius, space } from '../../../theme';
import { useFeedText } from '../../../translations/feed';
import { POSTER_RATIO } from './PosterCard';

export function StoryGallery({ paths }: { paths: string[] }): ReactElement {
  const t = useFeedText();
  const [page, setPage] = useState(0);
  return (
    <View style={paths.length > 1 && styles.withDots}>
      <Pager label={t('story.pictures')} page={page} onPageChange={setPage} style={styles.pager}>
        {paths.map((path, index) => (
          <Picture
            key={index}
            path={path}
            alt=""
            fit="cover"
            aspectRatio={POSTER_RATIO}
            eager={index === 0}
            style={styles.picture}
          />
        ))}
      </Pager>
      <PageDots count={paths.length} page={page} onPageChange={setPage} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The dots sit beneath the picture, on which they could be lost.
  withDots: { paddingBottom: space[32], marginBottom: -space[16] },
  pager: { aspectRatio: POSTER_RATIO, overflow: 'hidden', borderRadius: radius.tile },
  picture: { borderRadius: 0 },
});
