import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../../components/design-system';
import { colours, radius, space } from '../../../theme';

interface CardProps {
  title: string;
  /** Beside the title, such as a status. */
  aside?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Card({ title, aside, children, testID }: CardProps): ReactElement {
  return (
    <Stack style={styles.card} testID={testID}>
      <Row spread wrap>
        <Text variant="title">{title}</Text>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space[16],
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colours.sand,
  },
});
