import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { colours, fonts, typeScale, type Colour } from '../../theme';

export interface TextProps extends NativeProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
  /** Marks a heading for screen readers. The top bar's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  colour = 'ink',
  weight,
  align,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        variants[variant],
        { color: colours[colour], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typeScale);
