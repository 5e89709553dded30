import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Picture, Stack, Tappable, Text } from '../../../components/design-system';
import { colours, radius, space } from '../../../theme';

export const POSTER_RATIO = 3 / 2;

/** From this width the words go beside the picture. */
const BESIDE_FROM = 570;

interface PosterCardProps {
  imagePath: string | null | undefined;
  fit?: 'contain' | 'cover';
  eyebrow: string;
  title: string;
  summary: string;
  width: number;
  onPress: () => void;
  testID: string;
}

export function PosterCard({
  imagePath,
  fit = 'cover',
  eyebrow,
  title,
  summary,
  width,
  ...link
}: PosterCardProps): ReactElement {
  const beside = width >= BESIDE_FROM;
  const pictureWidth = beside ? width / 2 : width;
  return (
    <Tappable
      flat
      role="link"
      label={[title, eyebrow, summary].filter(Boolean).join(', ')}
      style={[{ width }, beside && styles.panel]}
      {...link}
    >
      {!!imagePath && (
        <Picture
          path={imagePath}
          alt=""
          fit={fit}
          width={pictureWidth}
          aspectRatio={POSTER_RATIO}
          style={[{ width: pictureWidth }, beside && styles.square]}
        />
      )}
      <Stack gap={4} grow={beside} style={beside ? styles.beside : styles.beneath}>
        <Text variant="small" weight="medium" colour="muted">
          {eyebrow}
        </Text>
        <Text variant={beside ? 'h2' : 'h3'} testID={`${link.testID}-title`}>
          {title}
        </Text>
        {!!summary && (
          <Text variant={beside ? 'body' : 'small'} colour="secondary" numberOfLines={3}>
            {summary}
          </Text>
        )}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colours.tile,
  },
  square: { borderRadius: 0 },
  beside: { paddingHorizontal: space[40], paddingVertical: space[16] },
  beneath: { paddingHorizontal: space[4], paddingTop: space[12] },
});
