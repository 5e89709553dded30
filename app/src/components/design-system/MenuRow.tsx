import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, sizes, space } from '../../theme';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface MenuRowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Replaces the chevron. Not a control, if the row itself can be pressed. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** A row of a settings page or a plain list. */
export function MenuRow({
  label,
  detail,
  value,
  icon,
  leading,
  trailing,
  danger,
  onPress,
  testID,
}: MenuRowProps): ReactElement {
  const colour = danger ? 'danger' : 'ink';
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} size={22} colour={colour} />}
      <Stack gap={0} grow>
        <Text colour={colour}>{label}</Text>
        {!!detail && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {!!value && (
        <Text variant="small" colour="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && !danger && <Icon icon={ChevronRight} size={20} colour="muted" />)}
    </>
  );
  if (!onPress)
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Tappable
      flat
      label={[label, detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
      testID={testID}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    minHeight: sizes.button,
    paddingVertical: space[12],
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
  },
  value: { maxWidth: '45%' },
});
