import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/use-layout';
import { colours, radius, space } from '../../theme';
import { Stack } from '../design-system';

// React Native's types know only the positions that phones have.
const STAYS_IN_VIEW = Platform.select({ web: { position: 'sticky', top: space[8] } }) as
  ViewStyle | undefined;

/** A summary beside the main content in a wide window, and beneath it in a narrow one. */
export function SideBySide({
  children,
  summary,
}: {
  children: ReactNode;
  summary: ReactNode;
}): ReactElement {
  const { isWide } = useLayout();
  return (
    <View style={[styles.page, isWide && styles.wide]}>
      <Stack gap={24} grow={isWide}>
        {children}
      </Stack>
      <Stack gap={16} style={isWide && [styles.summary, STAYS_IN_VIEW]}>
        {summary}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 1040, alignSelf: 'center', gap: space[24] },
  wide: { flexDirection: 'row', alignItems: 'flex-start', gap: space[48] },
  summary: {
    width: 400,
    padding: space[24],
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.sheet,
  },
});
