import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { colours, radius, sizes, space } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** The label is still spoken. For search boxes and table cells. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its hint or error beneath. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  style,
  noteId,
  children,
}: FieldFrameProps & { noteId?: string; children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const note = error || hint;
  return (
    <Stack gap={4} style={style}>
      {!hideLabel && (
        <Text variant="small" weight="medium" colour="secondary">
          {label}
        </Text>
      )}
      {children}
      {!!note && (
        <Text
          key={note}
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          colour={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      )}
    </Stack>
  );
}

export const fieldBox = StyleSheet.create({
  rest: {
    minHeight: sizes.field,
    paddingHorizontal: space[16],
    borderRadius: radius.tile,
    borderWidth: sizes.outline,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.page,
  },
  focused: { borderColor: colours.ink },
  invalid: { borderColor: colours.danger },
  locked: { backgroundColor: colours.tile },
});
