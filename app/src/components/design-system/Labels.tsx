import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius, space, tones, type Tone } from '../../theme';
import { Text } from './Text';

interface LabelProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function StatusPill({
  label,
  tone,
  style,
  testID,
}: LabelProps & { tone: Tone }): ReactElement {
  return (
    <View testID={testID} style={[styles.pill, { backgroundColor: tones[tone].fill }, style]}>
      <Text variant="caption" weight="medium" style={{ color: tones[tone].text }}>
        {label}
      </Text>
    </View>
  );
}

/** A word or two over a picture. */
export function Badge({
  label,
  accent,
  style,
  testID,
}: LabelProps & { accent?: boolean }): ReactElement {
  return (
    <View testID={testID} style={[styles.pill, styles.badge, accent && styles.accent, style]}>
      <Text variant="caption" weight="medium" colour={accent ? 'ink' : 'page'}>
        {label}
      </Text>
    </View>
  );
}

/** Sits on an icon's corner. The control's own label should say the number. */
export function CountBubble({
  count,
  testID,
}: {
  count: number;
  testID?: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden testID={testID} style={styles.bubble}>
      <Text variant="caption" weight="semibold" align="center" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: space[12],
    paddingVertical: space[4],
    borderRadius: radius.full,
  },
  badge: {
    backgroundColor: colours.badge,
    borderRadius: radius.small,
    paddingHorizontal: space[8],
  },
  accent: { backgroundColor: colours.accent },
  bubble: {
    position: 'absolute',
    top: -2,
    left: '70%',
    minWidth: 16,
    paddingHorizontal: space[4],
    borderRadius: radius.full,
    backgroundColor: colours.accent,
  },
  divider: { height: 1, backgroundColor: colours.divider },
});
