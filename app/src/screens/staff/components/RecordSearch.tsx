import type { RecordKind, StaffRow } from '@shop/contract';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Button, Field, Notice, QueryView } from '../../../components/design-system';
import { useRows } from '../../../services/staff';
import { useStaffText } from '../../../translations/staff';

const TYPING_PAUSE_MS = 200;

interface RecordSearchProps {
  kind: RecordKind;
  /** Draws the rows found so far, with the button that loads more. */
  children: (rows: StaffRow[], more: ReactElement | null) => ReactNode;
}

/** The one list: a search box over a kind's rows, for its own screen and for pickers. */
export function RecordSearch({ kind, children }: RecordSearchProps): ReactElement {
  const t = useStaffText();
  const [text, setText] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const query = useRows(kind, q);
  const more = query.hasNextPage ? (
    <Button
      variant="text"
      label={t('showMore')}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  ) : null;
  const empty = (
    <Notice
      icon={Search}
      title={t(q ? 'list.noMatch' : 'list.empty')}
      message={t(q ? 'list.noMatchHint' : 'list.emptyHint')}
    />
  );
  return (
    <>
      <Field
        hideLabel
        icon={Search}
        label={t('list.search')}
        placeholder={t('list.search')}
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        testID="staff-field-search"
      />
      <QueryView query={query} isEmpty={rows => rows.length === 0} empty={empty}>
        {rows => children(rows, more)}
      </QueryView>
    </>
  );
}
