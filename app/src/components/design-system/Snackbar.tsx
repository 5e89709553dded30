import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/use-announcement';
import { describeProblem } from '../../i18n/describe-problem';
import { createStore, useStore } from '../../services/store';
import { colours, columnWidths, gutter, radius, shadows, sizes, space } from '../../theme';
import { MotionView, useEffectStyle } from './animation';
import type { Action } from './Banner';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Snack {
  message: string;
  action?: Action;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
const ABOVE_DOCK_OR_FOOTER = 96;

const current = createStore<Snack | null>(null);
/** The hosts on screen. The last one is in front, and shows the message. */
const hosts = createStore<string[]>([]);

/** Replaces the message on show, if there is one. */
export function showSnackbar(message: string, action?: Action): void {
  current.set({ message, action });
}

function SnackCard({ message, action }: Snack): ReactElement {
  const rise = useEffectStyle('rise');
  useAnnouncement(message);
  const act = (): void => {
    current.set(null);
    action?.onPress();
  };
  return (
    <MotionView testID="snackbar" style={[styles.card, rise]}>
      <Text variant="small" colour="onInk" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tappable testID="snackbar-button-action" {...action} onPress={act} style={styles.action}>
          <Text variant="small" weight="semibold" colour="accent">
            {action.label}
          </Text>
        </Tappable>
      )}
    </MotionView>
  );
}

/** Says why a call failed. */
export function showProblem(error: unknown): void {
  showSnackbar(describeProblem(error));
}

/** The app has one, and so has each modal, which would cover the app's. */
export function SnackbarHost(): ReactElement {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter(host => host !== id));
  }, [id]);
  const latest = useStore(current);
  const snack = useStore(hosts).at(-1) === id ? latest : null;
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!snack) return;
    const timer = setTimeout(
      () => current.set(null),
      snack.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [snack]);
  return (
    <View role="status" style={[styles.host, { bottom: bottom + ABOVE_DOCK_OR_FOOTER }]}>
      {snack && <SnackCard key={snack.message} {...snack} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: gutter.grid,
    right: gutter.grid,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: columnWidths.form,
    minHeight: space[48],
    borderRadius: radius.small,
    backgroundColor: colours.ink,
    pointerEvents: 'box-none',
    ...shadows.raised,
  },
  message: {
    flex: 1,
    paddingHorizontal: space[16],
    paddingVertical: space[12],
    pointerEvents: 'none',
  },
  action: { minHeight: sizes.touch, paddingHorizontal: space[16], justifyContent: 'center' },
});
