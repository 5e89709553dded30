import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { columnWidths } from '../../theme';

export type ColumnWidth = keyof typeof columnWidths;

/** Centres its children at a readable width. */
export function Column({
  width = 'text',
  style,
  ...rest
}: ViewProps & { width?: ColumnWidth }): ReactElement {
  return <View style={[styles.column, { maxWidth: columnWidths[width] }, style]} {...rest} />;
}

const styles = StyleSheet.create({ column: { width: '100%', alignSelf: 'center' } });
