import { STAFF_ROLES } from '@shop/contract';
import type { ReactElement } from 'react';
import { Banner, Chip, Row, Stack, Text } from '../../../components/design-system';
import { useShop } from '../../../context/region';
import { useJoinText } from '../../../translations/join';

const DEMO_STAFF = STAFF_ROLES.map(role => ({ role, email: `${role}@example.com` }));

/** Draws nothing in a live shop. */
export function DemoNote({
  onPickStaff,
}: {
  onPickStaff?: (email: string) => void;
}): ReactElement | null {
  const t = useJoinText();
  if (!useShop().demo) return null;
  return (
    <Stack testID="join-demo-note">
      <Banner tone="info" title={t('demo.title')} message={t('demo.codes')} />
      {onPickStaff && (
        <Stack gap={4}>
          <Text variant="small" colour="muted">
            {t('demo.staff')}
          </Text>
          <Row wrap>
            {DEMO_STAFF.map(({ role, email }) => (
              <Chip
                key={role}
                label={`${role}@`}
                onPress={() => onPickStaff(email)}
                testID={`join-staff-${role}`}
              />
            ))}
          </Row>
        </Stack>
      )}
    </Stack>
  );
}
