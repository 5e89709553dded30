import chunk from 'lodash/chunk';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../../components/design-system';
import { useLayout } from '../../../hooks/use-layout';
import { gutter, type Space } from '../../../theme';

interface TilesProps<T> {
  items: readonly T[];
  columns: number;
  gap?: Space;
  rowGap?: Space;
  children: (item: T, width: number) => ReactNode;
}

/** A short grid across the page. */
export function Tiles<T>({
  items,
  columns,
  gap = 4,
  rowGap = gap,
  children,
}: TilesProps<T>): ReactElement {
  const width = (useLayout().contentWidth - 2 * gutter.grid - gap * (columns - 1)) / columns;
  return (
    <Stack gap={rowGap}>
      {chunk(items, columns).map((row, index) => (
        <Row key={index} gap={gap} style={styles.row}>
          {row.map((item, column) => (
            <Fragment key={column}>{children(item, width)}</Fragment>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
