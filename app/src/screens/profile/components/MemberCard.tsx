import type { Member } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Stack, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { requireMember } from '../../../navigation/join';
import { colours, radius, space } from '../../../theme';
import { useCommonText } from '../../../translations/common';
import { useProfileText } from '../../../translations/profile';

export function MemberCard({ member }: { member: Member }): ReactElement {
  const t = useProfileText();
  const date = useFormat().custom(member.memberSince, { month: 'long', year: 'numeric' });
  const { displayName, email } = member;
  return (
    <Stack gap={4} style={styles.card} testID="profile-card-member">
      <Text variant={displayName ? 'h2' : 'title'}>{displayName || email}</Text>
      {!!displayName && <Text colour="secondary">{email}</Text>}
      <Text variant="small" colour="muted">
        {t('since', { date })}
      </Text>
    </Stack>
  );
}

export function GuestCard(): ReactElement {
  const t = useProfileText();
  const common = useCommonText();
  return (
    <Stack gap={8} style={styles.card} testID="profile-card-guest">
      <Text variant="h2" heading={2}>
        {t('guest.title')}
      </Text>
      <Text colour="secondary">{t('guest.pitch')}</Text>
      <Button
        label={common('signIn')}
        onPress={() => requireMember()}
        style={styles.join}
        testID="profile-button-join"
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space[20], borderRadius: radius.button, backgroundColor: colours.tile },
  join: { marginTop: space[8] },
});
