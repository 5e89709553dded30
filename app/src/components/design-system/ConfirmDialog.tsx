import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colours, radius, shadows, space } from '../../theme';
import { useCommonText } from '../../translations/common';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps extends OverlayProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  children,
  testID,
  ...overlay
}: ConfirmDialogProps): ReactElement {
  const t = useCommonText();
  return (
    <Overlay centred {...overlay}>
      <ScrollView
        testID={testID}
        style={styles.dialog}
        contentContainerStyle={styles.body}
        keyboardShouldPersistTaps="handled"
      >
        <Text variant="h3" heading={2}>
          {overlay.title}
        </Text>
        <Text colour="secondary">{message}</Text>
        {children}
        <Stack gap={4} style={styles.actions}>
          <Button
            variant={danger ? 'danger' : 'ink'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
            testID="dialog-button-confirm"
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('cancel')}
            onPress={overlay.onClose}
            testID="dialog-button-cancel"
          />
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.dialog,
    backgroundColor: colours.sheet,
    ...shadows.raised,
  },
  body: { padding: space[24], paddingBottom: space[12], gap: space[8] },
  actions: { marginTop: space[16] },
});
