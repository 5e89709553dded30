import { isRemovable, type RecordKind, type RemovableKind, type SavedRecord } from '@shop/contract';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  ConfirmDialog,
  OfflineBanner,
  showProblem,
  showSnackbar,
} from '../../../components/design-system';
import { Screen } from '../../../components/layout';
import { describeProblem } from '../../../i18n/describe-problem';
import { goBack, goInstead, stackRoutes } from '../../../navigation/go';
import { hasProblem } from '../../../services/api-failure';
import { removeRecord, UPLOADS } from '../../../services/staff';
import { useCommonText } from '../../../translations/common';
import { useStaffText } from '../../../translations/staff';
import { FORMS } from '../forms';
import { faultWithin } from '../forms/faults';
import { useRecordForm } from '../hooks/use-record-form';
import { FieldList } from './FieldList';
import { LeaveGuard } from './LeaveGuard';
import { Preview } from './Preview';

function RemoveButton({
  kind,
  id,
  onRemoved,
}: {
  kind: RemovableKind;
  id: string;
  onRemoved(): void;
}): ReactElement {
  const t = useStaffText();
  const label = useCommonText()('remove');
  const [asking, setAsking] = useState(false);
  const removal = useMutation({
    mutationFn: () => removeRecord(kind, id),
    onSuccess: onRemoved,
    onError: error => showProblem(error),
  });
  const confirm = (): void => {
    setAsking(false);
    removal.mutate();
  };
  return (
    <>
      <Button
        variant="outlined"
        compact
        label={label}
        busy={removal.isPending}
        onPress={() => setAsking(true)}
        testID="staff-button-remove"
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('removeTitle')}
        message={t(`kinds.${kind}.removal`)}
        confirmLabel={label}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

interface RecordEditorProps {
  kind: RecordKind;
  title: string;
  /** Null for one that is being added. */
  record: SavedRecord | null;
  reload(): void;
}

/** The one form. A kind differs only by its list of fields. */
export function RecordEditor({ kind, title, record, reload }: RecordEditorProps): ReactElement {
  const t = useStaffText();
  const common = useCommonText();
  const { fields, previewed } = FORMS[kind];
  const { draft, isChanged, submit, saving } = useRecordForm(kind, record);
  const isUploading = useIsMutating({ mutationKey: UPLOADS }) > 0;
  const [isRemoved, setRemoved] = useState(false);
  // The shop keeps a product without a price off sale, whatever its form said.
  const keptAsDraft = saving.data?.status === 'draft' && saving.variables?.status === 'live';
  const outcome = isRemoved
    ? t('removed')
    : saving.isSuccess && t(keptAsDraft ? 'keptAsDraft' : 'saved');
  useEffect(() => {
    if (!outcome) return;
    showSnackbar(outcome);
    // A form opened by its link has no list beneath it.
    if (stackRoutes().at(-2)?.name === 'StaffList') goBack();
    else goInstead('StaffList', { kind });
  }, [outcome, kind]);

  const faulty = fields
    .filter(({ name, path = name }) => faultWithin(draft.faults, path))
    .map(({ name }) => t(`fields.${name}`));
  const failure =
    saving.error &&
    !(hasProblem(saving.error, 'invalid_request') && saving.error.fields.length > 0) &&
    describeProblem(saving.error);
  const message =
    faulty.length > 0
      ? t('check', { fields: faulty.join(', ') })
      : failure || Object.values(draft.faults)[0];
  const action = hasProblem(saving.error, 'stale_version')
    ? { label: t('reload'), onPress: reload }
    : undefined;
  const footer = (
    <>
      {!!message && (
        <Banner tone="error" message={message} action={action} testID="staff-banner-problem" />
      )}
      <Button
        label={common('save')}
        busy={saving.isPending || isUploading}
        onPress={submit}
        testID="staff-button-save"
      />
    </>
  );
  return (
    <Screen
      title={title}
      width="form"
      footer={footer}
      right={previewed && <Preview values={draft.values} />}
    >
      <OfflineBanner />
      <FieldList fields={fields} draft={draft} values={draft.values} />
      {record && isRemovable(kind) && (
        <RemoveButton kind={kind} id={record.id} onRemoved={() => setRemoved(true)} />
      )}
      <LeaveGuard active={isChanged && !outcome} />
    </Screen>
  );
}
