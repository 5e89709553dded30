import type { DropListing } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Picture,
  showProblem,
  Stack,
  StatusPill,
  Switch,
  Tappable,
  Text,
} from '../../../components/design-system';
import { Countdown } from '../../../components/features/Countdown';
import { Price } from '../../../components/features/Price';
import { usePurchaseBar } from '../../../hooks/use-purchase-bar';
import { useFormat } from '../../../i18n/use-format';
import { go } from '../../../navigation/go';
import { askForPushPermission, useDropAlerts, useSetDropAlert } from '../../../services/drops';
import { rememberCard } from '../../../services/products';
import { serverNow } from '../../../services/server-clock';
import { colours, space } from '../../../theme';
import { useDropsText } from '../../../translations/drops';
import { useDropStatus } from '../use-drop-status';

const PICTURE_WIDTH = 104;

function NotifySwitch({ dropId }: { dropId: string }): ReactElement {
  const t = useDropsText();
  const saved = useDropAlerts().data?.items.some(({ drop }) => drop.id === dropId) ?? false;
  const change = useSetDropAlert(dropId);
  const set = (wanted: boolean): void => {
    change.mutate(wanted, { onError: showProblem });
    if (wanted) void askForPushPermission().catch(showProblem);
  };
  return (
    <Switch
      label={t('notify')}
      value={change.isPending ? change.variables : saved}
      onChange={set}
      testID="drops-switch-notify"
    />
  );
}

export function DropRow({ listing }: { listing: DropListing }): ReactElement {
  const { drop, product } = listing;
  const t = useDropsText();
  const { dateTime } = useFormat();
  const { state, status } = useDropStatus(listing);
  const { opensAt = drop.startsAt } = usePurchaseBar(product);
  const isAhead = (instant: string): boolean => Date.parse(instant) > serverNow();
  const early = drop.access === 'membersEarly' && drop.memberEarlyAt;
  const access = t(`access.${drop.access}`);
  const open = (): void => {
    rememberCard(product);
    go('Product', { productId: product.id });
  };
  return (
    <Stack gap={8} style={styles.drop} testID="drops-row">
      <Tappable
        flat
        role="link"
        label={`${product.title}, ${access}, ${status}`}
        onPress={open}
        style={styles.link}
        testID="drops-link-product"
      >
        <Picture
          path={product.colourways.find(({ id }) => id === product.colourwayId)?.imagePath}
          alt=""
          width={PICTURE_WIDTH}
          style={styles.picture}
        />
        <Stack gap={4} grow>
          <StatusPill label={access} tone={drop.access === 'all' ? 'neutral' : 'good'} />
          <Text variant="title">{product.title}</Text>
          <Price {...product} />
          <Text variant="small" colour="muted">
            {status}
          </Text>
          {!!early && state === 'upcoming' && (
            <Text variant="small" colour="muted">
              {isAhead(early)
                ? t('earlyFrom', { when: dateTime(early) })
                : t('everyoneFrom', { when: dateTime(drop.startsAt) })}
            </Text>
          )}
        </Stack>
      </Tappable>
      {isAhead(opensAt) && (
        <>
          <Countdown to={opensAt} />
          <NotifySwitch dropId={drop.id} />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  drop: { paddingBottom: space[12], borderBottomWidth: 1, borderBottomColor: colours.hairline },
  link: { flexDirection: 'row', alignItems: 'center', gap: space[16] },
  picture: { width: PICTURE_WIDTH },
});
