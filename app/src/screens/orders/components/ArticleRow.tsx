import type { Article } from '@shop/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, Row, Stack, Text } from '../../../components/design-system';
import { space } from '../../../theme';

const PICTURE_WIDTH = 60;

interface ArticleRowProps {
  article: Article;
  quantity?: number;
  /** Lines of small print under the colour and size. */
  notes?: (string | false | null)[];
  children?: ReactNode;
}

export function ArticleRow({
  article,
  quantity,
  notes = [],
  children,
}: ArticleRowProps): ReactElement {
  const { imagePath, title, colour, size } = article;
  return (
    <Row gap={12}>
      <Picture path={imagePath} alt="" width={PICTURE_WIDTH} style={styles.picture} />
      <Stack gap={0} grow>
        <Text variant="small" weight="medium">
          {quantity ? `${quantity} × ${title}` : title}
        </Text>
        <Text variant="small" colour="muted">
          {[[colour, size].filter(Boolean).join(' · '), ...notes].filter(Boolean).join('\n')}
        </Text>
        {!!children && <View style={styles.control}>{children}</View>}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_WIDTH },
  control: { alignSelf: 'flex-start', marginTop: space[8] },
});
