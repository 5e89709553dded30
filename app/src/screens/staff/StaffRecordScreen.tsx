import { KEPT_BY, RECORD_KINDS, type RecordKind } from '@shop/contract';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/design-system';
import { Screen } from '../../components/layout';
import { useParams } from '../../navigation/go';
import { showStaffChange, useRecord } from '../../services/staff';
import { useStaffText } from '../../translations/staff';
import { NotFoundScreen } from '../not-found/NotFoundScreen';
import { RecordEditor } from './components/RecordEditor';
import { RoleGate } from './components/RoleGate';

function LoadedRecord({ kind, id }: { kind: RecordKind; id?: string }): ReactElement {
  const t = useStaffText();
  const query = useRecord(kind, id);
  const title = t(`kinds.${kind}.${id ? 'edit' : 'add'}`);
  if (query.data !== undefined) {
    const reload = (): void => {
      showStaffChange();
      void query.refetch();
    };
    return (
      <RecordEditor key={query.dataUpdatedAt} {...{ kind, title, reload }} record={query.data} />
    );
  }
  return (
    <Screen title={title} width="form">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function StaffRecordScreen(): ReactElement {
  const { kind, id } = useParams<'StaffRecord'>();
  if (!RECORD_KINDS.includes(kind)) return <NotFoundScreen />;
  return (
    <RoleGate roles={[KEPT_BY[kind]]}>
      <LoadedRecord key={`${kind} ${id}`} kind={kind} id={id} />
    </RoleGate>
  );
}
