import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  FieldFrame,
  Icon,
  Stack,
  Switch,
  Tappable,
  Text,
} from '../../../components/design-system';
import { colours, radius, sizes, space } from '../../../theme';
import { useCommonText } from '../../../translations/common';
import { useStaffText } from '../../../translations/staff';
import { faultWithin } from '../forms/faults';
import type { FieldSpec, Values } from '../forms/field-spec';
import { wordIfAny } from '../forms/wording';
import type { Draft } from '../hooks/use-record-form';
import { ChoiceInput, ChoicesInput, SwitchInput } from './inputs/ChoiceInputs';
import type { InputProps } from './inputs/input-props';
import { PicturesInput } from './inputs/PicturesInput';
import { RecordsInput } from './inputs/RecordsInput';
import { StockInput, TypedInput } from './inputs/TypedInput';

function Heading({ frame }: InputProps): ReactElement {
  return (
    <Text variant="h3" heading={2} style={styles.heading}>
      {frame.label}
    </Text>
  );
}

/** Fields that are switched on or off together, such as a reduction. */
function Section({ spec, path, value, frame, draft, onChange }: InputProps): ReactElement {
  return (
    <>
      <Switch
        label={frame.label}
        detail={frame.hint}
        value={!!value}
        onChange={on => onChange(on ? {} : null)}
      />
      {!!value && (
        <FieldList
          fields={spec.fields}
          draft={draft}
          values={value as Values}
          prefix={`${path}.`}
        />
      )}
    </>
  );
}

function unitsIn({ stock = {}, variants = [] }: { stock?: Values; variants?: Values[] }): number {
  const counts = [
    ...Object.values(stock).map(count => Number(count) || 0),
    ...variants.map(unitsIn),
  ];
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Colourways or sizes. One entry is open at a time, so a large product stays short and quick. */
function Group({ spec, path, value, frame, draft, onChange }: InputProps): ReactElement {
  const t = useStaffText();
  const common = useCommonText();
  const entries = value as Values[];
  const name = spec.name as 'colourways' | 'variants';
  const [open, setOpen] = useState(entries.length === 1 ? 0 : -1);
  const replace = (next: Values[], opened: number): void => {
    onChange(next);
    setOpen(opened);
  };
  return (
    <FieldFrame label={frame.label} error={draft.faults[path]}>
      {entries.map((entry, at) => {
        const fault = faultWithin(draft.faults, `${path}.${at}`);
        const title = String(entry.name || entry.size || t(`groups.${name}.unnamed`));
        const units = t('units', { count: unitsIn(entry) });
        const isOpen = at === open;
        return (
          <Stack key={at} gap={16} style={[styles.entry, isOpen && styles.open]}>
            <Tappable
              flat
              label={`${title}, ${units}`}
              aria-expanded={isOpen}
              onPress={() => setOpen(isOpen ? -1 : at)}
              style={styles.summary}
            >
              <Stack gap={0} grow>
                <Text weight="medium">{title}</Text>
                {!!fault && !isOpen && (
                  <Text variant="small" colour="danger">
                    {fault}
                  </Text>
                )}
              </Stack>
              <Text variant="small" colour="muted">
                {units}
              </Text>
              <Icon icon={isOpen ? ChevronUp : ChevronDown} size={20} />
            </Tappable>
            {isOpen && (
              <FieldList
                fields={spec.fields}
                draft={draft}
                values={entry}
                prefix={`${path}.${at}.`}
              />
            )}
            {isOpen && entries.length > 1 && (
              <Button
                variant="text"
                compact
                label={`${common('remove')}: ${title}`}
                onPress={() =>
                  replace(
                    entries.filter(other => other !== entry),
                    -1,
                  )
                }
              />
            )}
          </Stack>
        );
      })}
      <Button
        variant="text"
        compact
        icon={Plus}
        label={t(`groups.${name}.add`)}
        onPress={() => replace([...entries, spec.blank?.(entries.at(-1)) ?? {}], entries.length)}
      />
    </FieldFrame>
  );
}

const INPUTS: Partial<Record<FieldSpec['type'], ComponentType<InputProps>>> = {
  heading: Heading,
  section: Section,
  group: Group,
  switch: SwitchInput,
  choice: ChoiceInput,
  choices: ChoicesInput,
  picture: PicturesInput,
  pictures: PicturesInput,
  record: RecordsInput,
  records: RecordsInput,
  stock: StockInput,
};

interface FieldListProps {
  fields?: FieldSpec[];
  draft: Draft;
  /** The part of the draft that these fields belong to, which lies at `prefix`. */
  values: Values;
  prefix?: string;
}

export function FieldList({
  fields = [],
  draft,
  values,
  prefix = '',
}: FieldListProps): ReactElement[] {
  const t = useStaffText();
  return fields
    .filter(({ shown }) => shown?.(values) ?? true)
    .map(spec => {
      const { name, path: key = name } = spec;
      const path = prefix + key;
      const Input = INPUTS[spec.type] ?? TypedInput;
      const label = t(`fields.${name}`);
      const frame = {
        label: spec.nullable ? t('optional', { label }) : label,
        hint: wordIfAny(`hints.${name}`),
        error: faultWithin(draft.faults, path),
      };
      const value = key
        .split('.')
        .reduce<unknown>((holder, part) => (holder as Values | undefined)?.[part], values);
      return (
        <Input
          key={path}
          {...{ spec, path, value, frame, draft }}
          onChange={next => draft.change(path, next)}
        />
      );
    });
}

const styles = StyleSheet.create({
  heading: { marginTop: space[16] },
  entry: {
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radius.tile,
    paddingHorizontal: space[12],
  },
  open: { paddingBottom: space[12], borderColor: colours.inactive },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space[8], minHeight: sizes.field },
});
