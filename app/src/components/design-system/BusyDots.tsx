import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, motion, radius, space, type Colour } from '../../theme';
import { MotionView, useEffectStyle } from './animation';

function Dot({ index, colour }: { index: number; colour: Colour }): ReactElement {
  const pulse = useEffectStyle('pulse', index * motion.quick);
  return <MotionView style={[styles.dot, { backgroundColor: colours[colour] }, pulse]} />;
}

/** Centred over its parent. */
export function BusyDots({ colour = 'muted' }: { colour?: Colour }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.dots]}>
      {[0, 1, 2].map(index => (
        <Dot key={index} index={index} colour={colour} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space[4] },
  dot: { width: 7, height: 7, borderRadius: radius.full },
});
