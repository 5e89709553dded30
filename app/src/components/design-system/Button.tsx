import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radius, sizes, space } from '../../theme';
import { BusyDots } from './BusyDots';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  ink: { ground: 'ink', line: 'ink', text: 'onInk' },
  outlined: { ground: 'clear', line: 'ink', text: 'ink' },
  text: { ground: 'clear', line: 'clear', text: 'ink' },
  danger: { ground: 'clear', line: 'danger', text: 'danger' },
  accent: { ground: 'accent', line: 'accent', text: 'ink' },
} as const;
const DISABLED = { ground: 'hairline', line: 'hairline', text: 'muted' } as const;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  variant?: keyof typeof LOOKS;
  compact?: boolean;
  /** Shows dots and ignores presses, but keeps its size and the focus. */
  busy?: boolean;
  icon?: Glyph;
}

export function Button({
  variant = 'ink',
  compact,
  busy,
  icon,
  style,
  onPress,
  ...rest
}: ButtonProps): ReactElement {
  const isText = variant === 'text';
  const look = rest.disabled && !isText ? DISABLED : LOOKS[variant];
  const colour = rest.disabled ? DISABLED.text : look.text;
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        compact && styles.compact,
        isText && styles.text,
        { backgroundColor: colours[look.ground], borderColor: colours[look.line] },
        style,
      ]}
      {...rest}
    >
      <Row style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon icon={icon} size={20} colour={colour} />}
        <Text
          variant={compact ? 'small' : 'button'}
          weight="medium"
          colour={colour}
          align="center"
          style={[styles.label, isText && !icon && styles.underlined]}
        >
          {rest.label}
        </Text>
      </Row>
      {busy && <BusyDots colour={colour} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touch,
    paddingHorizontal: space[20],
    paddingVertical: space[4],
    borderRadius: radius.button,
    borderWidth: sizes.outline,
    justifyContent: 'center',
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space[16], borderRadius: radius.tile },
  text: { paddingHorizontal: space[4] },
  content: { justifyContent: 'center' },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
