import { SIGN_IN_CODE_LENGTH } from '@shop/contract';
import range from 'lodash/range';
import { useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldFrame, Row, Text } from '../../../components/design-system';
import { fieldBox } from '../../../components/design-system/FieldFrame';
import { colours, typeScale } from '../../../theme';

interface CodeFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
  ref?: Ref<TextInput>;
}

/** Takes the code out of a pasted line, and the digits out of anything else. */
function digitsOf(typed: string): string {
  return typed.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** One real input lies over the boxes, so that paste, autofill and screen readers see one field. */
export function CodeField({
  label,
  value,
  error,
  onChange,
  onSubmit,
  ref,
}: CodeFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const described = { 'aria-invalid': !!error, 'aria-describedby': error ? noteId : undefined };
  const next = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);
  return (
    <FieldFrame label={label} error={error} noteId={noteId}>
      <View>
        <Row aria-hidden>
          {range(SIGN_IN_CODE_LENGTH).map(at => (
            <View
              key={at}
              style={[
                fieldBox.rest,
                styles.box,
                !!error && fieldBox.invalid,
                focused && at === next && fieldBox.focused,
              ]}
            >
              <Text variant="h2">{value[at]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error}
          {...described}
          value={value}
          onChangeText={typed => onChange(digitsOf(typed))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor={colours.clear}
          style={[StyleSheet.absoluteFill, styles.input]}
          testID="join-field-code"
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, paddingHorizontal: 0, alignItems: 'center', justifyContent: 'center' },
  // iOS sends no touches to a view that is fainter than this.
  input: { opacity: 0.02, color: colours.clear, fontSize: typeScale.body.fontSize },
});
