import { RECORD_FIELDS, type RecordKind, type SavedRecord } from '@shop/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { serverNow } from '../../../services/server-clock';
import { saveRecord } from '../../../services/staff';
import { FORMS } from '../forms';
import { faultsOfIssues, faultsOfRefusal, isWithin, type Faults } from '../forms/faults';
import type { Values } from '../forms/field-spec';
import { useStaffRegion } from './use-staff-region';

export interface Draft {
  values: Values;
  faults: Faults;
  isNew: boolean;
  /** Takes the new value, or a function of the current one. */
  change(path: string, value: unknown): void;
}

interface RecordFormState {
  draft: Draft;
  isChanged: boolean;
  submit(): void;
  saving: UseMutationResult<SavedRecord, Error, Values>;
}

function withValue(holder: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return typeof value === 'function' ? value(holder) : value;
  const copy = Object.assign(Array.isArray(holder) ? [] : {}, holder) as Values;
  copy[key] = withValue(copy[key], rest, value);
  return copy;
}

export function useRecordForm(kind: RecordKind, record: SavedRecord | null): RecordFormState {
  const form = FORMS[kind];
  const region = useStaffRegion();
  const [opened] = useState<Values>(
    () => record ?? form.blank({ now: new Date(serverNow()).toISOString(), region }),
  );
  const [values, setValues] = useState(opened);
  const [faults, setFaults] = useState<Faults>({});
  const saving = useMutation({
    mutationFn: (body: Values) => saveRecord(kind, body, record?.id),
    onError: error => setFaults(faultsOfRefusal(error)),
  });

  function change(path: string, value: unknown): void {
    setValues(current => withValue(current, path.split('.'), value) as Values);
    setFaults(current =>
      Object.fromEntries(Object.entries(current).filter(([at]) => !isWithin(at, path))),
    );
  }

  function submit(): void {
    const body = form.complete?.(values) ?? values;
    const { error } = RECORD_FIELDS[kind].safeParse(body, { reportInput: true });
    setFaults(faultsOfIssues(error?.issues ?? []));
    if (error) saving.reset();
    else saving.mutate(body);
  }

  const isChanged = values !== opened && JSON.stringify(values) !== JSON.stringify(opened);
  return { draft: { values, faults, isNew: !record, change }, isChanged, submit, saving };
}
