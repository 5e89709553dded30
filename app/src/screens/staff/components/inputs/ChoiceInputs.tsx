import type { ReactElement } from 'react';
import { Chip, FieldFrame, Row, Select, Switch } from '../../../../components/design-system';
import { useShop } from '../../../../context/region';
import { useStaffText } from '../../../../translations/staff';
import type { FieldSpec } from '../../forms/field-spec';
import { optionLabel } from '../../forms/wording';
import { listIn, toggled, type InputProps } from './input-props';

function useOptions({ options = [] }: FieldSpec): { value: string; label: string }[] {
  const shop = useShop();
  return (typeof options === 'function' ? options(shop) : options).map(value => ({
    value,
    label: optionLabel(value),
  }));
}

export function SwitchInput({ value, frame, onChange }: InputProps): ReactElement {
  return <Switch label={frame.label} detail={frame.hint} value={!!value} onChange={onChange} />;
}

export function ChoiceInput({ spec, path, value, frame, onChange }: InputProps): ReactElement {
  const t = useStaffText();
  const none = spec.nullable ? [{ value: '', label: t('automatic') }] : [];
  const options = [...none, ...useOptions(spec)];
  return (
    <Select
      {...frame}
      options={options}
      value={String(value ?? '')}
      onChange={chosen => onChange(chosen || null)}
      testID={`staff-field-${path}`}
    />
  );
}

export function ChoicesInput({ spec, value, frame, onChange }: InputProps): ReactElement {
  const chosen = listIn(value);
  return (
    <FieldFrame {...frame}>
      <Row wrap role="group" aria-label={frame.label}>
        {useOptions(spec).map(option => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            selected={chosen.includes(option.value)}
            onPress={() => onChange(toggled(chosen, option.value))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
