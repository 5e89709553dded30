import { holdsRole, type StaffRole } from '@shop/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/design-system';
import { Screen } from '../../../components/layout';
import { useSession } from '../../../context/session';
import { goInstead } from '../../../navigation/go';
import { useCommonText } from '../../../translations/common';
import { useStaffText } from '../../../translations/staff';

/** Explains a link that the server would refuse anyway. */
export function RoleGate({
  roles,
  children,
}: {
  roles: readonly StaffRole[];
  children: ReactNode;
}): ReactNode {
  const t = useStaffText();
  const common = useCommonText();
  const { member, requireMember } = useSession();
  if (member && holdsRole(member.roles, roles)) return children;
  const action = member
    ? { label: common('notFound.action'), onPress: () => goInstead('Shop') }
    : { label: common('signIn'), onPress: () => requireMember(() => undefined) };
  return (
    <Screen title={t('title')}>
      <Notice icon={Lock} title={t('gate.title')} message={t('gate.message')} action={action} />
    </Screen>
  );
}
