import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../../hooks/use-layout';
import { gutter, type Space } from '../../../theme';

interface StripProps {
  gap?: Space;
  /** Reaches past its parent's margins to the screen's edges. */
  bleed?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row that scrolls sideways. */
export function Strip({ gap = 8, bleed, style, children }: StripProps): ReactElement {
  const { isPhone } = useLayout();
  return (
    <ScrollView
      horizontal
      // A mouse has no other way to scroll sideways.
      showsHorizontalScrollIndicator={!isPhone}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, bleed && styles.bleed, style]}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -gutter.grid },
  content: { paddingHorizontal: gutter.grid },
});
