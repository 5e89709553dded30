// The browser runs the same transitions and keyframes as CSS, which keeps Reanimated out of the first load.
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { motion } from '../../theme';
import { EFFECTS, type Effect } from './effects';

export const MotionView = View;
export const MotionPressable = Pressable;

const calm = window.matchMedia('(prefers-reduced-motion: reduce)');
const curve = `cubic-bezier(${motion.curve.join(',')})`;

export function useCalmMotion(): boolean {
  return calm.matches;
}

export function useGlide(properties: string[], duration: number = motion.standard): ViewStyle {
  if (useCalmMotion()) return {};
  return {
    transitionProperty: properties.join(',').replace(/[A-Z]/g, '-$&').toLowerCase(),
    transitionDuration: `${duration}ms`,
    transitionTimingFunction: curve,
  } as ViewStyle;
}

const effectStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(EFFECTS).map(([name, { frames, duration, repeats }]) => [
      name,
      {
        animationKeyframes: [frames],
        animationDuration: `${duration}ms`,
        animationFillMode: 'backwards',
        animationIterationCount: repeats ? 'infinite' : 1,
        animationTimingFunction: repeats ? 'ease-in-out' : curve,
      } as ViewStyle,
    ]),
  ),
);

export function useEffectStyle(effect: Effect, delay = 0): StyleProp<ViewStyle> {
  if (useCalmMotion()) return {};
  return [effectStyles[effect], { animationDelay: `${delay}ms` } as ViewStyle];
}
