import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/use-layout';
import { FormScroll } from '../../services/device/FormScroll';
import { colours, columnWidths, gutter, radius, shadows, space } from '../../theme';
import { useCommonText } from '../../translations/common';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SheetProps extends OverlayProps {
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
  /** Beside the close button, such as "Clear all". */
  action?: ReactNode;
}

export function Sheet({ footer, action, children, testID, ...overlay }: SheetProps): ReactElement {
  const t = useCommonText();
  const { isPhone } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay centred={!isPhone} {...overlay}>
      <View
        testID={testID}
        style={[styles.sheet, isPhone ? { paddingBottom: bottom } : styles.panel]}
      >
        <Row style={styles.head}>
          <Text variant="h3" heading={2} style={styles.title}>
            {overlay.title}
          </Text>
          {action}
          <IconButton
            icon={X}
            variant="plain"
            label={t('close')}
            onPress={overlay.onClose}
            testID="sheet-button-close"
          />
        </Row>
        <FormScroll
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </FormScroll>
        {!!footer && (
          <Stack gap={8} style={styles.footer}>
            {footer}
          </Stack>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '90%',
    borderTopLeftRadius: radius.button,
    borderTopRightRadius: radius.button,
    backgroundColor: colours.sheet,
    ...shadows.sheet,
  },
  panel: {
    width: columnWidths.form,
    maxHeight: '85%',
    padding: space[8],
    borderRadius: radius.dialog,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  head: {
    paddingLeft: gutter.sheet,
    paddingRight: space[8],
    paddingTop: space[12],
    paddingBottom: space[4],
  },
  title: { flex: 1 },
  body: { padding: gutter.sheet, paddingTop: space[8], gap: space[16] },
  footer: { padding: gutter.sheet, borderTopWidth: 1, borderTopColor: colours.hairline },
});
