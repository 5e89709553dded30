import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../components/design-system';
import { space } from '../../../theme';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack>
      <Text variant="h3" heading={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: space[4] } });
