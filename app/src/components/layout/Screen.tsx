import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type ScrollView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShop } from '../../context/region';
import { useLayout } from '../../hooks/use-layout';
import { FormScroll } from '../../services/device/FormScroll';
import { setPageTitle } from '../../services/device/page';
import { colours, gutter, space } from '../../theme';
import { Column, type ColumnWidth } from './Column';
import { TopBar, type TopBarProps } from './TopBar';

interface ScreenProps extends TopBarProps {
  width?: ColumnWidth;
  /** `false` for a screen with its own list: the body then fills the height and has no margins. */
  scroll?: boolean;
  /** Replaces the top bar; `null` removes it. */
  header?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
  testID?: string;
}

const MARGINS = { form: gutter.form, text: gutter.sheet, wide: gutter.grid };
const NARROW_PHONE = 360;

export function Screen({
  width = 'text',
  scroll = true,
  header,
  footer,
  refresh,
  contentStyle,
  scrollRef,
  children,
  testID,
  ...bar
}: ScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { name } = useShop();
  const isNarrow = useLayout().width < NARROW_PHONE;
  const margins = {
    paddingHorizontal: Math.min(MARGINS[width], isNarrow ? gutter.sheet : gutter.form),
  };
  useFocusEffect(
    useCallback(
      () => setPageTitle(bar.title === name ? name : `${bar.title} · ${name}`),
      [bar.title, name],
    ),
  );
  return (
    // The keyboard covers the home bar, so the room kept for that is taken back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      testID={testID}
      style={styles.screen}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header === undefined ? <TopBar {...bar} /> : header}
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
            refreshControl={refresh && <RefreshControl {...refresh} />}
          >
            <Column width={width} style={[styles.grow, styles.content, margins, contentStyle]}>
              {children}
            </Column>
          </FormScroll>
        ) : (
          <Column width={width} style={[styles.fill, contentStyle]}>
            {children}
          </Column>
        )}
        {!!footer && (
          <View style={styles.footer}>
            <Column width={width} style={[styles.footerContent, margins]}>
              {footer}
            </Column>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { paddingTop: space[8], paddingBottom: space[24], gap: space[16] },
  footer: { borderTopWidth: 1, borderTopColor: colours.hairline },
  footerContent: { paddingVertical: space[12], gap: space[8] },
});
