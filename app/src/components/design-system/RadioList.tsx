import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioButton } from 'react-native-radio-buttons-group';
import { colours, radius, sizes, space } from '../../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface Choice<T extends string> {
  value: T;
  label: string;
  detail?: string;
  /** At the end of the row, such as a price. */
  trailing?: ReactNode;
  disabled?: boolean;
  testID?: string;
}

interface RadioListProps<T extends string> {
  label: string;
  options: readonly Choice<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  /** `cards` outlines each option; `plain` suits a sheet. */
  variant?: 'cards' | 'plain';
}

function ChoiceText({ label, detail, trailing, disabled }: Choice<string>): ReactElement {
  return (
    <Row grow>
      <Stack gap={0} grow>
        <Text weight="medium" colour={disabled ? 'muted' : 'ink'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {typeof trailing === 'string' ? (
        <Text variant="small" colour="secondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

function spoken({ label, detail, trailing }: Choice<string>): string {
  return [label, detail, trailing].filter(part => part && typeof part === 'string').join(', ');
}

export function RadioList<T extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'cards',
}: RadioListProps<T>): ReactElement {
  const cards = variant === 'cards';
  return (
    <View role="radiogroup" aria-label={label} style={cards && styles.cards}>
      {options.map(option => (
        <RadioButton
          key={option.value}
          id={option.value}
          testID={option.testID}
          accessibilityLabel={spoken(option)}
          label={<ChoiceText {...option} />}
          selected={option.value === value}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          size={22}
          borderSize={sizes.outline}
          color={option.disabled ? colours.inactive : colours.ink}
          containerStyle={[
            styles.option,
            cards && styles.card,
            cards && option.value === value && styles.chosen,
            cards && option.disabled && styles.unavailable,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space[8] },
  // The library fades a disabled option until its reason cannot be read.
  option: {
    minHeight: space[48],
    marginHorizontal: 0,
    marginVertical: 0,
    paddingVertical: space[8],
    gap: space[12],
    opacity: 1,
  },
  card: {
    minHeight: sizes.field,
    paddingHorizontal: space[16],
    borderRadius: radius.tile,
    borderWidth: sizes.outline,
    borderColor: colours.divider,
  },
  chosen: { borderColor: colours.ink },
  unavailable: { backgroundColor: colours.tile, borderColor: colours.tile },
});
