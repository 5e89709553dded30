import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radius, shadows, sizes, type Colour } from '../../theme';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: Glyph;
  /** `raised` is the top bar's white square. */
  variant?: 'raised' | 'plain';
  colour?: Colour;
  filled?: boolean;
}

export function IconButton({
  icon,
  variant = 'raised',
  colour,
  filled,
  style,
  children,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable style={[styles.button, variant === 'raised' && styles.raised, style]} {...rest}>
      <Icon icon={icon} size={22} colour={rest.disabled ? 'inactive' : colour} filled={filled} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colours.page, ...shadows.warm },
});
