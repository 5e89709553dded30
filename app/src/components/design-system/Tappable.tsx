import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion } from '../../theme';
import { MotionPressable, useGlide } from './animation';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'disabled'
> {
  /** What a screen reader says. */
  label: string;
  onPress?: () => void;
  disabled?: boolean;
  /** The state of a toggle button, tab, radio, checkbox or switch. */
  selected?: boolean;
  /** Dims instead of shrinking, for rows as wide as the screen. */
  flat?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function stateFor(role: PressableProps['role'], selected?: boolean): object {
  if (role === 'radio' || role === 'checkbox' || role === 'switch')
    return { 'aria-checked': selected };
  // The web allows aria-selected on tabs but not on buttons; phones know no aria-pressed.
  return role === 'button' && Platform.OS === 'web'
    ? { 'aria-pressed': selected }
    : { 'aria-selected': selected };
}

export function Tappable({
  label,
  role = 'button',
  selected,
  disabled,
  flat,
  style,
  onPress,
  onPressIn,
  onHoverIn,
  ...rest
}: TappableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const [hovered, setHovered] = useState(false);
  const glide = useGlide(['transform', 'opacity', 'backgroundColor'], motion.quick);
  return (
    <MotionPressable
      role={role}
      aria-label={label}
      {...stateFor(role, selected)}
      disabled={disabled}
      onPress={() => onPress?.()}
      onPressIn={event => {
        setPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={() => setPressed(false)}
      onHoverIn={event => {
        setHovered(true);
        onHoverIn?.(event);
      }}
      onHoverOut={() => setHovered(false)}
      style={[
        glide,
        style,
        hovered && !disabled && !selected && styles.hovered,
        pressed && (flat ? styles.dimmed : styles.shrunk),
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  dimmed: { opacity: 0.6 },
  shrunk: { transform: [{ scale: motion.pressScale }] },
});
