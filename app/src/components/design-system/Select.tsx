import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { useCommonText } from '../../translations/common';
import { fieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { RadioList, type Choice } from './RadioList';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SelectProps<T extends string> extends FieldFrameProps {
  options: readonly Choice<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  placeholder?: string;
  disabled?: boolean;
  testID?: string;
}

export function Select<T extends string>({
  options,
  value,
  onChange,
  placeholder,
  disabled,
  testID,
  ...frame
}: SelectProps<T>): ReactElement {
  const t = useCommonText();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  const choose = (next: T): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <FieldFrame {...frame}>
      <Tappable
        flat
        label={`${frame.label}: ${shown}`}
        aria-expanded={open}
        testID={testID}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[
          fieldBox.rest,
          styles.box,
          disabled && fieldBox.locked,
          !!frame.error && fieldBox.invalid,
        ]}
      >
        <Text colour={chosen ? 'ink' : 'muted'} style={styles.value}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} size={20} />
      </Tappable>
      <Sheet visible={open} title={frame.label} onClose={() => setOpen(false)}>
        <RadioList
          variant="plain"
          label={frame.label}
          options={options}
          value={value}
          onChange={choose}
        />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space[8] },
  value: { flex: 1 },
});
