import { currencyDecimals, WAREHOUSE, type Region } from '@shop/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Field,
  QueryView,
  Row,
  Text,
  type FieldProps,
} from '../../../../components/design-system';
import { useRegion } from '../../../../context/region';
import { useRows } from '../../../../services/staff';
import { useStaffText } from '../../../../translations/staff';
import { field, type TypedKind, type Values } from '../../forms/field-spec';
import { useStaffRegion } from '../../hooks/use-staff-region';
import {
  coordinate,
  scaledNumber,
  Unread,
  wallClock,
  wordList,
  type Notation,
} from '../../typed-values';
import { isLocked, type InputProps } from './input-props';

interface Manner extends Partial<FieldProps> {
  notation?: Notation;
  unit?: string;
}

function mannerOf(type: TypedKind, { currency, timeZone }: Region, mark: string): Manner {
  switch (type) {
    case 'line':
      return {};
    case 'prose':
      return { multiline: true };
    case 'email':
      return { inputMode: 'email', autoCapitalize: 'none' };
    case 'count':
      return { notation: scaledNumber(0, mark), inputMode: 'numeric' };
    case 'money':
      return {
        notation: scaledNumber(currencyDecimals(currency), mark),
        inputMode: 'decimal',
        unit: currency,
      };
    case 'percent':
      return { notation: scaledNumber(2, mark), inputMode: 'decimal', unit: '%' };
    case 'coordinate':
      return { notation: coordinate, keyboardType: 'numbers-and-punctuation' };
    case 'words':
    case 'trail':
      return { notation: wordList(type === 'words' ? ', ' : ' > ') };
    case 'start':
    case 'end':
      return {
        notation: wallClock(timeZone, type === 'end'),
        keyboardType: 'numbers-and-punctuation',
        hint: useStaffText.t(`timeHint.${type}`, { timeZone }),
      };
  }
}

/** Anything typed. Text that cannot be read goes into the draft as `Unread`, which the contract refuses. */
export function TypedInput(props: InputProps & Pick<FieldProps, 'style'>): ReactElement {
  const { spec, path, value, frame, draft, onChange, style } = props;
  const region = useStaffRegion();
  const mark = useRegion().language === 'de' ? ',' : '.';
  // A region's own form holds amounts in the currency that is typed on it.
  const typedCurrency = String(draft.values.currency);
  const currency = /^[A-Z]{3}$/.test(typedCurrency) ? typedCurrency : region.currency;
  const { notation, unit, hint, ...input } = mannerOf(
    spec.type as TypedKind,
    { ...region, currency },
    mark,
  );
  const [typed, setTyped] = useState<{ text: string; value: unknown }>();

  function type(text: string): void {
    const isEmpty = text.trim() === '';
    const next =
      isEmpty && spec.nullable
        ? null
        : notation
          ? (notation.read(text.trim()) ?? new Unread(text))
          : text;
    setTyped({ text, value: next });
    onChange(next);
  }

  const written =
    value instanceof Unread
      ? value.text
      : value == null
        ? ''
        : (notation?.write ?? String)(value as never);
  return (
    <Field
      {...frame}
      {...input}
      style={style}
      error={frame.error && hint ? `${frame.error}. ${hint}` : frame.error}
      hint={[frame.hint, hint].filter(Boolean).join(' ')}
      value={typed && typed.value === value ? typed.text : written}
      onChangeText={type}
      readOnly={isLocked(props)}
      trailing={
        unit && (
          <Text variant="small" colour="muted">
            {unit}
          </Text>
        )
      }
      testID={`staff-field-${path}`}
    />
  );
}

const COUNT = field('stock', 'count');

export function StockInput({ path, value, frame, draft }: InputProps): ReactElement {
  const t = useStaffText();
  const stores = useRows('stores', '');
  return (
    <QueryView query={stores}>
      {rows => (
        <Row wrap style={styles.counts}>
          {[
            { id: WAREHOUSE, title: t('warehouse') },
            ...rows.filter(({ state }) => state !== 'closed'),
          ].map(({ id, title }) => (
            <TypedInput
              key={id}
              {...{ spec: COUNT, draft, path: `${path}.${id}`, style: styles.count }}
              value={(value as Values)[id] ?? 0}
              frame={{ label: `${frame.label}: ${title}`, error: draft.faults[`${path}.${id}`] }}
              onChange={count => draft.change(`${path}.${id}`, count)}
            />
          ))}
          {stores.hasNextPage && (
            <Button
              variant="text"
              label={t('showMore')}
              onPress={() => void stores.fetchNextPage()}
            />
          )}
        </Row>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  counts: { alignItems: 'flex-start' },
  count: { flexBasis: 190, flexGrow: 1 },
});
