import { Pressable, type ViewStyle } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../theme';
import { EFFECTS, type Effect } from './effects';

export const MotionView = Animated.View;
export const MotionPressable = Animated.createAnimatedComponent(Pressable);
export const useCalmMotion = useReducedMotion;

const curve = cubicBezier(...motion.curve);

/** A style under which a `MotionView` glides to new values of these properties. */
export function useGlide(properties: string[], duration: number = motion.standard): ViewStyle {
  if (useCalmMotion()) return {};
  return {
    transitionProperty: properties,
    transitionDuration: duration,
    transitionTimingFunction: curve,
  } as ViewStyle;
}

/** A style that plays one of the kit's effects on a `MotionView`. */
export function useEffectStyle(effect: Effect, delay = 0): ViewStyle {
  if (useCalmMotion()) return {};
  const { frames, duration, repeats } = EFFECTS[effect];
  return {
    animationName: frames,
    animationDuration: duration,
    animationDelay: delay,
    animationFillMode: 'backwards',
    animationIterationCount: repeats ? 'infinite' : 1,
    animationTimingFunction: repeats ? 'ease-in-out' : curve,
  } as ViewStyle;
}
