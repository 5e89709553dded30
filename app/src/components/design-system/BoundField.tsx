import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface BoundFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Rewrites the text as it is typed, such as spacing a card number. */
  format?: (text: string) => string;
  /** Shown in place of the schema's message when the value is refused. */
  invalidMessage?: string;
}

/** A `Field` whose text and error live in a react-hook-form form. */
export function BoundField<Values extends FieldValues, Output = Values>({
  control,
  name,
  format,
  invalidMessage,
  onChangeText,
  onBlur,
  ...rest
}: BoundFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error && (invalidMessage ?? fieldState.error.message)}
      onChangeText={typed => {
        const text = format ? format(typed) : typed;
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        markTouched();
        onBlur?.(event);
      }}
      {...rest}
    />
  );
}
