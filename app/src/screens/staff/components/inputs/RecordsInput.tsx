import { STAFF_PAGE_SIZE, type RecordKind } from '@shop/contract';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import {
  Button,
  FieldFrame,
  Icon,
  IconButton,
  QueryView,
  Row,
  Sheet,
  Stack,
} from '../../../../components/design-system';
import { useRowsById } from '../../../../services/staff';
import { useCommonText } from '../../../../translations/common';
import { useStaffText } from '../../../../translations/staff';
import { wordIfAny } from '../../forms/wording';
import { RecordRow } from '../RecordRow';
import { RecordSearch } from '../RecordSearch';
import { isLocked, listIn, movedTo, toggled, type InputProps } from './input-props';

interface ChosenProps {
  kind: RecordKind;
  ids: string[];
  /** Left out when the choice cannot change. */
  onChange?: (ids: string[]) => void;
}

function Chosen({ kind, ids, onChange }: ChosenProps): ReactElement {
  const t = useStaffText();
  const [count, setCount] = useState(STAFF_PAGE_SIZE);
  const shown = ids.slice(0, count);
  const query = useRowsById(kind, shown);
  const isOrdered = kind === 'products' && ids.length > 1;
  return (
    <QueryView query={query}>
      {rows => (
        <Stack gap={0}>
          {shown.map((id, at) => {
            const row = rows.get(id);
            if (!row) return null;
            const moves = [
              ['first', ChevronsUp, movedTo(ids, id, 0), at === 0],
              ['up', ChevronUp, movedTo(ids, id, at - 1), at === 0],
              ['down', ChevronDown, movedTo(ids, id, at + 1), at === ids.length - 1],
              ['remove', X, toggled(ids, id), false],
            ] as const;
            const controls = onChange && (
              <Row gap={0}>
                {moves.slice(isOrdered ? 0 : -1).map(([name, icon, next, disabled]) => (
                  <IconButton
                    key={name}
                    variant="plain"
                    {...{ icon, disabled }}
                    label={t(`order.${name}`, { title: row.title })}
                    onPress={() => onChange(next)}
                  />
                ))}
              </Row>
            );
            return <RecordRow key={id} row={row} trailing={controls} />;
          })}
          {ids.length > count && (
            <Button
              variant="text"
              label={t('showMore')}
              onPress={() => setCount(count + STAFF_PAGE_SIZE)}
            />
          )}
        </Stack>
      )}
    </QueryView>
  );
}

/** Refers to one record or to several, picked from their list. */
export function RecordsInput(props: InputProps): ReactElement {
  const { spec, path, value, frame, onChange } = props;
  const t = useStaffText();
  const common = useCommonText();
  const [picking, setPicking] = useState(false);
  const kind = spec.of as RecordKind;
  const ids = listIn(value);
  const several = spec.type === 'records';
  const locked = isLocked(props);
  const close = (): void => setPicking(false);
  const set = (next: string[]): void => onChange(several ? next : (next.at(-1) ?? null));
  const pick = (id: string): void => {
    set(toggled(ids, id));
    if (!several) close();
  };
  return (
    <FieldFrame {...frame}>
      {!locked && (
        <Button
          variant="outlined"
          compact
          icon={Plus}
          label={wordIfAny(`choose.${spec.name}`, common('choose'))}
          onPress={() => setPicking(true)}
          testID={`staff-field-${path}`}
        />
      )}
      {ids.length > 0 && <Chosen kind={kind} ids={ids} onChange={locked ? undefined : set} />}
      <Sheet
        visible={picking}
        title={frame.label}
        onClose={close}
        footer={
          several && (
            <Button
              label={`${common('done')} (${ids.length})`}
              onPress={close}
              testID="staff-picker-done"
            />
          )
        }
      >
        <RecordSearch kind={kind}>
          {(rows, more) => (
            <Stack gap={0}>
              {several && (
                <Button
                  variant="text"
                  compact
                  label={t('order.addAll', { shown: rows.length })}
                  onPress={() => set([...new Set([...ids, ...rows.map(({ id }) => id)])])}
                  testID="staff-picker-all"
                />
              )}
              {rows.map(row => {
                const selected = ids.includes(row.id);
                return (
                  <RecordRow
                    key={row.id}
                    {...{ row, selected }}
                    role="checkbox"
                    onPress={() => pick(row.id)}
                    trailing={
                      <Icon icon={selected ? Check : Plus} colour={selected ? 'ink' : 'muted'} />
                    }
                  />
                );
              })}
              {more}
            </Stack>
          )}
        </RecordSearch>
      </Sheet>
    </FieldFrame>
  );
}
