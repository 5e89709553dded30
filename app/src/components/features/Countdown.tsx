import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../services/server-clock';
import { colours, radius, space } from '../../theme';
import { useProductText } from '../../translations/product';
import { MotionView, Row, Stack, Text, useEffectStyle } from '../design-system';

const UNITS = [
  { unit: 'days', seconds: 86_400, wrap: Infinity },
  { unit: 'hours', seconds: 3600, wrap: 24 },
  { unit: 'minutes', seconds: 60, wrap: 60 },
  { unit: 'seconds', seconds: 1, wrap: 60 },
] as const;

/** Counts down on the server's clock. */
export function Countdown({ to }: { to: string }): ReactElement {
  const t = useProductText();
  const tick = useEffectStyle('tick');
  const left = Math.max(0, Math.ceil((Date.parse(to) - useServerNow()) / 1000));
  return (
    <Row gap={4} role="timer" testID="drop-countdown">
      {UNITS.map(({ unit, seconds, wrap }) => {
        const value = Math.floor(left / seconds) % wrap;
        return (
          <Stack key={unit} gap={0} style={styles.cell}>
            <MotionView key={value} style={tick}>
              <Text variant="title" align="center" style={styles.figure}>
                {String(value).padStart(2, '0')}
              </Text>
            </MotionView>
            <Text variant="caption" colour="muted" align="center">
              {t(`countdown.${unit}`)}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    paddingVertical: space[4],
    borderRadius: radius.small,
    backgroundColor: colours.tile,
  },
  figure: { fontVariant: ['tabular-nums'] },
});
