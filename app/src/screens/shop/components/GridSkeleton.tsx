import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Skeleton, Stack } from '../../../components/design-system';
import { useLayout } from '../../../hooks/use-layout';
import { space } from '../../../theme';

export function GridSkeleton({ rows = 2 }: { rows?: number }): ReactElement {
  const { columns } = useLayout();
  return (
    <Stack gap={48}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap={4}>
          {Array.from({ length: columns }, (__, column) => (
            <Stack key={column} gap={8} grow>
              <Skeleton aspectRatio={3 / 4} />
              <Skeleton width="70%" style={styles.line} />
              <Skeleton width="40%" style={styles.line} />
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { marginLeft: space[4] } });
