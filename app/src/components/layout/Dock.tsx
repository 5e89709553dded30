import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/use-layout';
import { colours, columnWidths, gutter, radius, shadows, sizes, space } from '../../theme';
import { useCommonText } from '../../translations/common';
import {
  CountBubble,
  Icon,
  MotionView,
  Tappable,
  Text,
  useGlide,
  type Glyph,
} from '../design-system';

export interface DockItem {
  label: string;
  icon: Glyph;
  active: boolean;
  onPress: () => void;
  useCount?: () => number;
  testID: string;
}

const INSET = 4;
/** The tab widths below which its label shrinks, and then gives way to the icon alone. */
const TAB_WIDTHS = { roomy: 64, labelled: 56 };
const useNoCount = (): number => 0;

/** The room that the dock takes at the foot of the window. */
export function useDockHeight(): number {
  return space[4] + sizes.dock + INSET + Math.max(useSafeAreaInsets().bottom, space[8]);
}

function DockTab({
  label,
  icon,
  active,
  onPress,
  useCount = useNoCount,
  testID,
  width,
}: DockItem & { width: number }): ReactElement {
  const t = useCommonText();
  const count = useCount();
  const colour = active ? 'ink' : 'muted';
  return (
    <Tappable
      role="tab"
      label={count ? t('dock.counted', { label, count }) : label}
      selected={active}
      onPress={onPress}
      testID={testID}
      style={styles.tab}
    >
      <View>
        <Icon icon={icon} size={22} colour={colour} />
        <CountBubble count={count} testID={`${testID}-count`} />
      </View>
      {width >= TAB_WIDTHS.labelled && (
        <Text
          variant="caption"
          weight={active ? 'semibold' : 'medium'}
          colour={colour}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[styles.label, width < TAB_WIDTHS.roomy && styles.tight]}
        >
          {label}
        </Text>
      )}
    </Tappable>
  );
}

export function Dock({ items }: { items: DockItem[] }): ReactElement {
  const t = useCommonText();
  const glide = useGlide(['transform']);
  const tabWidth = (useLayout().width - 2 * (gutter.grid + INSET)) / items.length;
  const index = items.findIndex(item => item.active);
  return (
    <View
      role="navigation"
      aria-label={t('dock.label')}
      style={[styles.shelf, { height: useDockHeight() }]}
    >
      <View style={styles.track}>
        <View role="tablist" style={styles.tabs}>
          {index >= 0 && (
            <MotionView
              style={[
                styles.thumb,
                glide,
                { width: `${100 / items.length}%`, transform: [{ translateX: `${index * 100}%` }] },
              ]}
            />
          )}
          {items.map(item => (
            <DockTab key={item.testID} {...item} width={tabWidth} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: space[4],
    paddingHorizontal: gutter.grid,
    backgroundColor: colours.page,
  },
  track: {
    width: '100%',
    maxWidth: columnWidths.form,
    height: sizes.dock + INSET,
    padding: INSET,
    borderRadius: radius.button,
    backgroundColor: colours.hairline,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.tile,
    backgroundColor: colours.page,
    ...shadows.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  label: { fontSize: 11, letterSpacing: -0.2 },
  tight: { fontSize: 10 },
});
