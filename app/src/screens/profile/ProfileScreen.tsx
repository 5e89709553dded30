import { useFocusEffect } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Ruler from 'lucide-react-native/icons/ruler';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MenuRow, OfflineBanner, Stack, Text } from '../../components/design-system';
import { Screen } from '../../components/layout';
import { useSession } from '../../context/session';
import { useFormat } from '../../i18n/use-format';
import { go } from '../../navigation/go';
import { space } from '../../theme';
import { useProfileText } from '../../translations/profile';
import { DetailsRow } from './components/DetailsRow';
import { LeavingRows } from './components/LeavingRows';
import { GuestCard, MemberCard } from './components/MemberCard';
import { NotificationSwitch } from './components/NotificationSwitch';
import { RegionRow } from './components/RegionRow';
import { SellerRow } from './components/SellerRow';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap={0} style={styles.section}>
      <Text variant="title" heading={2} style={styles.heading}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

export function ProfileScreen(): ReactElement {
  const t = useProfileText();
  const format = useFormat();
  const { member, refreshMember, requireMember } = useSession();
  // What the device remembers stays on show when this fails.
  useFocusEffect(useCallback(() => void refreshMember().catch(() => undefined), [refreshMember]));
  const points =
    member &&
    t('points', { count: member.pointsBalance, points: format.number(member.pointsBalance) });
  return (
    <Screen title={t('title')} width="form" testID="profile-screen">
      <OfflineBanner />
      {member ? <MemberCard member={member} /> : <GuestCard />}
      <Section title={t('section.shopping')}>
        <MenuRow
          icon={Package}
          label={t('orders')}
          onPress={() => go('Orders')}
          testID="profile-row-orders"
        />
        <MenuRow
          icon={Gift}
          label={t('rewards')}
          value={points ?? undefined}
          onPress={() => requireMember(() => go('Rewards'))}
          testID="profile-row-rewards"
        />
        <MenuRow
          icon={Sparkles}
          label={t('interests')}
          onPress={() => go('Interests')}
          testID="profile-row-interests"
        />
        <MenuRow
          icon={Ruler}
          label={t('sizes')}
          onPress={() => go('OurSizes')}
          testID="profile-row-sizes"
        />
      </Section>
      {member && (
        <>
          <Section title={t('section.account')}>
            <DetailsRow key={member.id} member={member} />
            <MenuRow
              icon={MapPin}
              label={t('addresses.title')}
              onPress={() => go('Addresses')}
              testID="profile-row-addresses"
            />
          </Section>
          <Section title={t('section.notifications')}>
            <NotificationSwitch member={member} setting="orderUpdates" />
            <NotificationSwitch member={member} setting="dropAlerts" />
          </Section>
        </>
      )}
      <Section title={t('section.shop')}>
        <RegionRow />
        <SellerRow />
      </Section>
      <LeavingRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space[8] },
  heading: { marginBottom: space[4] },
});
