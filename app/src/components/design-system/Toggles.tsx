import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, sizes, space } from '../../theme';
import { MotionView, useGlide } from './animation';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

function ToggleRow({
  role,
  mark,
  detail,
  value,
  onChange,
  ...rest
}: ToggleProps & { role: 'switch' | 'checkbox'; mark: ReactElement }): ReactElement {
  return (
    <Tappable
      flat
      role={role}
      selected={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={styles.row}
      {...rest}
    >
      {role === 'checkbox' && mark}
      <Stack gap={0} grow>
        <Text colour={rest.disabled ? 'muted' : 'ink'}>{rest.label}</Text>
        {!!detail && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {role === 'switch' && mark}
    </Tappable>
  );
}

export function Switch(props: ToggleProps): ReactElement {
  const glide = useGlide(['transform', 'backgroundColor']);
  const mark = (
    <MotionView style={[styles.track, glide, props.value && styles.on]}>
      <MotionView
        style={[styles.knob, glide, { transform: [{ translateX: props.value ? 20 : 0 }] }]}
      />
    </MotionView>
  );
  return <ToggleRow role="switch" mark={mark} {...props} />;
}

export function Checkbox(props: ToggleProps): ReactElement {
  const mark = (
    <View style={[styles.box, props.value && styles.on]}>
      {props.value && <Icon icon={Check} size={18} colour="page" />}
    </View>
  );
  return <ToggleRow role="checkbox" mark={mark} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    minHeight: sizes.touch,
    paddingVertical: space[8],
  },
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colours.inactive },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    backgroundColor: colours.page,
    ...shadows.card,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: sizes.outline,
    borderColor: colours.ink,
  },
  on: { backgroundColor: colours.ink },
});
