import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colours, space, typeScale } from '../../theme';
import { fieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';

export interface FieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: Glyph;
  /** Inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const described = {
    'aria-invalid': !!error,
    'aria-describedby': error || hint ? noteId : undefined,
  };
  const locked = input.readOnly || input.editable === false;
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, style, noteId }}>
      <Row
        style={[
          fieldBox.rest,
          locked && fieldBox.locked,
          !!error && fieldBox.invalid,
          focused && fieldBox.focused,
        ]}
      >
        {icon && <Icon icon={icon} size={20} colour="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colours.muted}
          {...described}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space[12],
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colours.ink,
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
});
