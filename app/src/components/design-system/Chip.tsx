import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radius, sizes, space } from '../../theme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Omit<TappableProps, 'children'> {
  icon?: Glyph;
  trailingIcon?: Glyph;
  /** Drawn before the label, such as a swatch. */
  leading?: ReactNode;
  count?: number;
  /** For a choice already made, which a press takes back. */
  outlined?: boolean;
}

export function Chip({
  icon,
  trailingIcon,
  leading,
  count,
  outlined,
  style,
  ...rest
}: ChipProps): ReactElement {
  const { label, selected, disabled } = rest;
  const colour = selected ? 'onInk' : disabled ? 'muted' : 'ink';
  return (
    <Tappable
      style={[styles.target, style]}
      {...rest}
      label={count === undefined ? label : `${label} ${count}`}
    >
      <Row
        gap={4}
        style={[
          styles.pill,
          outlined && styles.outlined,
          disabled && styles.disabled,
          selected && styles.selected,
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} size={16} colour={colour} />}
        <Text variant="small" weight="medium" colour={colour} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" colour={selected ? 'onInk' : 'secondary'}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={16} colour={colour} />}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pill: {
    minHeight: 38,
    paddingHorizontal: space[16],
    paddingVertical: space[4],
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colours.sand,
  },
  outlined: { backgroundColor: colours.page, borderWidth: sizes.outline, borderColor: colours.ink },
  selected: { backgroundColor: colours.muted },
  disabled: { backgroundColor: colours.tile },
  label: { flexShrink: 1 },
});
