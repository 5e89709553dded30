import { parseRichText, type TextBlock } from '@shop/contract';
import { useMemo, type ReactElement } from 'react';
import { Text as Span, StyleSheet } from 'react-native';
import { fonts, space } from '../../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

function Block({ kind, spans }: TextBlock): ReactElement {
  const words = spans.map(({ text, bold, italic }, index) => (
    <Span key={index} style={[bold && styles.bold, italic && styles.italic]}>
      {text}
    </Span>
  ));
  if (kind === 'heading')
    return (
      <Text variant="h3" heading={2} style={styles.heading}>
        {words}
      </Text>
    );
  if (kind === 'paragraph') return <Text colour="secondary">{words}</Text>;
  return (
    <Row style={styles.bullet}>
      <Text aria-hidden colour="muted">
        •
      </Text>
      <Text colour="secondary" style={styles.item}>
        {words}
      </Text>
    </Row>
  );
}

export function RichText({ source }: { source: string }): ReactElement {
  const blocks = useMemo(() => parseRichText(source), [source]);
  return (
    <Stack>
      {blocks.map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.semibold },
  italic: { fontStyle: 'italic' },
  heading: { marginTop: space[8] },
  bullet: { alignItems: 'flex-start', marginVertical: -space[4] },
  item: { flex: 1 },
});
