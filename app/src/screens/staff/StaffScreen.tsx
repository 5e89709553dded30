import {
  holdsRole,
  KEPT_BY,
  RECORD_KINDS,
  STAFF_ROLES,
  type Member,
  type StaffRole,
} from '@shop/contract';
import type { ReactElement } from 'react';
import {
  MenuRow,
  OfflineBanner,
  Select,
  showProblem,
  Stack,
  Text,
} from '../../components/design-system';
import { Screen } from '../../components/layout';
import { useShop } from '../../context/region';
import { useSession } from '../../context/session';
import { go } from '../../navigation/go';
import { workIn } from '../../services/staff';
import { useStaffText } from '../../translations/staff';
import { RoleGate } from './components/RoleGate';
import { useStaffRegion } from './hooks/use-staff-region';

const SECTIONS = ['orders', 'merchandiser', 'editor', 'admin'] as const;

const TOOLS = [
  { section: 'orders', name: 'pickups', role: 'associate', screen: 'StaffPickups' },
  { section: 'orders', name: 'warehouse', role: 'fulfilment', screen: 'StaffWarehouse' },
  { section: 'merchandiser', name: 'import', role: 'merchandiser', screen: 'StaffImport' },
] as const;

function WorkingRegion({ member }: { member: Member }): ReactElement {
  const t = useStaffText();
  const region = useStaffRegion();
  const options = useShop().regions.map(({ code, name }) => ({ value: code, label: name }));
  if (!member.roles.includes('admin'))
    return <Text colour="muted">{`${t('workingIn')}: ${region.name}`}</Text>;
  const move = (code: string): void => {
    if (code !== region.code) workIn(code, member.id).catch(showProblem);
  };
  return (
    <Select
      label={t('workingIn')}
      options={options}
      value={region.code}
      onChange={move}
      testID="staff-select-region"
    />
  );
}

export function StaffScreen(): ReactElement {
  const t = useStaffText();
  const { member } = useSession();
  const may = (role: StaffRole): boolean => holdsRole(member?.roles ?? [], [role]);
  const entries = [
    ...RECORD_KINDS.map(kind => ({
      section: KEPT_BY[kind],
      role: KEPT_BY[kind],
      name: kind,
      open: () => go('StaffList', { kind }),
    })),
    ...TOOLS.map(tool => ({ ...tool, open: () => go(tool.screen) })),
  ].filter(({ role }) => may(role));
  return (
    <RoleGate roles={STAFF_ROLES}>
      <Screen title={t('title')}>
        <OfflineBanner />
        {member && <WorkingRegion member={member} />}
        {SECTIONS.filter(section => entries.some(entry => entry.section === section)).map(
          section => (
            <Stack key={section} gap={0}>
              <Text variant="h3" heading={2}>
                {t(`sections.${section}`)}
              </Text>
              {entries
                .filter(entry => entry.section === section)
                .map(({ name, open }) => (
                  <MenuRow
                    key={name}
                    label={t(`kinds.${name}.all`)}
                    detail={t(`kinds.${name}.about`)}
                    onPress={open}
                    testID={`staff-menu-${name}`}
                  />
                ))}
            </Stack>
          ),
        )}
      </Screen>
    </RoleGate>
  );
}
