import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space | 0;
  /** Takes the room that is left, and lets long text wrap. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  spread?: boolean;
}

export function Stack({ gap = 12, grow, style, ...rest }: StackProps): ReactElement {
  return <View style={[{ gap }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 8, wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <Stack
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
