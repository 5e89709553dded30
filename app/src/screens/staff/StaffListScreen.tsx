import { KEPT_BY, RECORD_KINDS } from '@shop/contract';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, OfflineBanner } from '../../components/design-system';
import { Screen } from '../../components/layout';
import { go, useParams } from '../../navigation/go';
import { gutter, space } from '../../theme';
import { useStaffText } from '../../translations/staff';
import { NotFoundScreen } from '../not-found/NotFoundScreen';
import { RecordRow } from './components/RecordRow';
import { RecordSearch } from './components/RecordSearch';
import { RoleGate } from './components/RoleGate';

export function StaffListScreen(): ReactElement {
  const { kind } = useParams<'StaffList'>();
  const t = useStaffText();
  if (!RECORD_KINDS.includes(kind)) return <NotFoundScreen />;
  const add = (
    <IconButton
      icon={Plus}
      label={t(`kinds.${kind}.add`)}
      onPress={() => go('StaffRecord', { kind })}
      testID="staff-button-add"
    />
  );
  return (
    <RoleGate roles={[KEPT_BY[kind]]}>
      <Screen title={t(`kinds.${kind}.all`)} right={add} scroll={false} contentStyle={styles.page}>
        <OfflineBanner />
        <RecordSearch kind={kind}>
          {(rows, more) => (
            <FlashList
              data={rows}
              keyExtractor={row => row.id}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => (
                <RecordRow row={item} onPress={() => go('StaffRecord', { kind, id: item.id })} />
              )}
              ListFooterComponent={more}
            />
          )}
        </RecordSearch>
      </Screen>
    </RoleGate>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: gutter.sheet, gap: space[8] } });
