import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useLayout } from '../../hooks/use-layout';
import { Backdrop } from '../../services/device/Backdrop';
import { useBrowserBack } from '../../services/device/page';
import { motion } from '../../theme';
import { useCalmMotion } from './animation';
import { SnackbarHost } from './Snackbar';

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Runs once it has left the screen. */
  onClosed?: () => void;
  children?: ReactNode;
  testID?: string;
}

const DISMISSAL_MS = motion.standard + 150;
let lastClosedAt = 0;

/** iOS drops a modal that opens while another is still leaving, so there it waits its turn. */
function useTurn(visible: boolean): boolean {
  const [hasTurn, setHasTurn] = useState(false);
  const waits = visible && Platform.OS === 'ios';
  useEffect(() => {
    if (!waits) return;
    const timer = setTimeout(
      () => setHasTurn(true),
      Math.max(0, lastClosedAt + DISMISSAL_MS - Date.now()),
    );
    return () => {
      clearTimeout(timer);
      setHasTurn(false);
      lastClosedAt = Date.now();
    };
  }, [waits]);
  return waits ? hasTurn : visible;
}

function OpenedOverlay({
  visible,
  title,
  centred,
  onClose,
  onClosed,
  children,
}: OverlayProps & { centred: boolean }): ReactElement {
  const { width, height } = useLayout();
  const shown = useTurn(visible);
  const calm = useCalmMotion();
  const navigation = use(NavigationContext);
  // A duration of 0 would be read as "use the default".
  const [enter, exit] = calm ? [1, 1] : [centred ? motion.standard : motion.slow, motion.standard];
  useBrowserBack(visible, onClose);
  useEffect(
    () => (visible ? navigation?.addListener('blur', onClose) : undefined),
    [navigation, visible, onClose],
  );
  return (
    <Modal
      isVisible={shown}
      aria-label={title}
      statusBarTranslucent
      deviceWidth={width}
      deviceHeight={height}
      animationIn={centred ? 'fadeIn' : 'slideInUp'}
      animationOut={centred ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={enter}
      animationOutTiming={exit}
      backdropTransitionInTiming={enter}
      backdropTransitionOutTiming={exit}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          style={styles.fill}
          onPress={onClose}
          tabIndex={-1}
        >
          <Backdrop />
        </Pressable>
      }
      onBackButtonPress={onClose}
      onModalHide={onClosed}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        onAccessibilityEscape={onClose}
        style={[styles.fill, centred ? styles.centred : styles.low]}
      >
        {children}
        {visible && <SnackbarHost />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** What sheets and dialogs share. It costs nothing until it is first opened. */
export function Overlay(props: OverlayProps & { centred: boolean }): ReactElement | null {
  const [opened, setOpened] = useState(props.visible);
  if (props.visible && !opened) setOpened(true);
  return opened ? <OpenedOverlay {...props} /> : null;
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  centred: { justifyContent: 'center', alignItems: 'center' },
  low: { justifyContent: 'flex-end' },
});
