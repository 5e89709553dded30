import type { StaffRole } from '@shop/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, Notice, Stack, TopTabs } from '../../../components/design-system';
import { Screen } from '../../../components/layout';
import { gutter, space } from '../../../theme';
import { useFulfilmentText } from '../../../translations/fulfilment';
import { RoleGate } from '../../staff/components/RoleGate';

interface QueueFrameProps<Stage extends string> {
  role: StaffRole;
  title: string;
  first: Stage;
  /** A stage without a `search` label has no search box. */
  stages: readonly { value: Stage; label: string; search?: string }[];
  children: (stage: Stage, searched: string) => ReactNode;
}

export function EmptyQueue({ searched = '' }: { searched?: string }): ReactElement {
  const t = useFulfilmentText();
  const kind = searched ? 'noMatch' : 'empty';
  return (
    <Notice
      icon={searched ? Search : Inbox}
      title={t(`${kind}.title`)}
      message={t(`${kind}.message`)}
      testID="queue-empty"
    />
  );
}

export function QueueFrame<Stage extends string>({
  role,
  title,
  first,
  stages,
  children,
}: QueueFrameProps<Stage>): ReactElement {
  const [stage, setStage] = useState(first);
  const [typed, setTyped] = useState('');
  const search = stages.find(({ value }) => value === stage)?.search;
  function open(next: Stage): void {
    setStage(next);
    setTyped('');
  }
  return (
    <RoleGate roles={[role]}>
      <Screen title={title} scroll={false} testID="queue-screen">
        <Stack style={styles.head}>
          <TopTabs
            label={title}
            tabs={stages.map(tab => ({ ...tab, testID: `queue-tab-${tab.value}` }))}
            value={stage}
            onChange={open}
          />
          {!!search && (
            <Field
              hideLabel
              icon={Search}
              label={search}
              placeholder={search}
              value={typed}
              onChangeText={setTyped}
              maxLength={20}
              autoCorrect={false}
              testID="queue-field-search"
            />
          )}
        </Stack>
        {children(stage, typed.trim())}
      </Screen>
    </RoleGate>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: gutter.sheet, paddingBottom: space[8] },
});
