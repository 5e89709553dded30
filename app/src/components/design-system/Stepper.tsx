import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radius, space } from '../../theme';
import { useCommonText } from '../../translations/common';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  disabled?: boolean;
  /** Its parts add `-less`, `-value` and `-more`. */
  testID?: string;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 1,
  max = Infinity,
  disabled,
  testID = 'stepper',
}: StepperProps): ReactElement {
  const t = useCommonText();
  return (
    <Row gap={0} role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="plain"
        label={t('decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
        testID={`${testID}-less`}
      />
      <Text
        aria-live="polite"
        weight="medium"
        align="center"
        style={styles.value}
        testID={`${testID}-value`}
      >
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
        testID={`${testID}-more`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'flex-start', borderRadius: radius.tile, backgroundColor: colours.tile },
  value: { minWidth: space[20], fontVariant: ['tabular-nums'] },
});
