import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colours, radius, sizes, space } from '../../theme';
import { MotionView, useGlide } from './animation';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface TopTabsProps<T extends string> {
  label: string;
  tabs: readonly { value: T; label: string; testID?: string }[];
  value: T;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
}

export function TopTabs<T extends string>({
  label,
  tabs,
  value,
  onChange,
  style,
}: TopTabsProps<T>): ReactElement {
  const [boxes, setBoxes] = useState<Partial<Record<T, LayoutRectangle>>>({});
  const glide = useGlide(['transform', 'width']);
  const box = boxes[value];
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={[styles.strip, style]}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {tabs.map(tab => (
          <Tappable
            key={tab.value}
            flat
            role="tab"
            label={tab.label}
            testID={tab.testID}
            selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setBoxes(known => ({ ...known, [tab.value]: layout }))
            }
            style={styles.tab}
          >
            {/* Holds the bold width, so that choosing a tab moves none of the others. */}
            <Text aria-hidden variant="small" weight="semibold" style={styles.sizer}>
              {tab.label}
            </Text>
            <Text
              variant="small"
              weight={tab.value === value ? 'semibold' : 'regular'}
              colour={tab.value === value ? 'ink' : 'muted'}
            >
              {tab.label}
            </Text>
          </Tappable>
        ))}
        {box && (
          <MotionView
            style={[
              styles.underline,
              glide,
              { width: box.width, transform: [{ translateX: box.x }] },
            ]}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexDirection: 'row', gap: space[20] },
  tab: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sizer: { height: 0, opacity: 0, overflow: 'hidden' },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 2.5,
    borderRadius: radius.full,
    backgroundColor: colours.ink,
  },
});
