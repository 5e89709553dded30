import type { Collection } from '@shop/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Row,
  Stack,
  Tappable,
  Text,
  type Action,
  type Glyph,
} from '../../../components/design-system';
import { useLayout } from '../../../hooks/use-layout';
import { go } from '../../../navigation/go';
import { colours, radius, sizes, space } from '../../../theme';
import { useFeedText } from '../../../translations/feed';
import { SeasonHero } from './SeasonHero';

const RANGE_TABS = { women: 'Women', men: 'Men', kids: 'Kids' } as const;

function Shortcut({ icon, ...action }: Action & { icon?: Glyph }): ReactElement {
  return (
    <Tappable role="link" style={styles.shortcut} {...action}>
      {icon && <Icon icon={icon} size={20} />}
      <Text variant="title">{action.label}</Text>
    </Tappable>
  );
}

function FollowPrompt(): ReactElement {
  const t = useFeedText();
  return (
    <Tappable
      flat
      role="link"
      label={t('pick.title')}
      accessibilityHint={t('pick.message')}
      onPress={() => go('Interests')}
      style={styles.prompt}
      testID="feed-link-interests"
    >
      <View style={styles.disc}>
        <Icon icon={Sparkles} size={20} />
      </View>
      <Stack gap={0} grow>
        <Text variant="title">{t('pick.title')}</Text>
        <Text variant="small" colour="muted">
          {t('pick.message')}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} size={20} />
    </Tappable>
  );
}

interface FeedWelcomeProps {
  /** `null` when the shop has none, undefined while that is not known. */
  collection: Collection | null | undefined;
  followsNothing: boolean;
}

/** The ways into the shop, above the feed. */
export function FeedWelcome({ collection, followsNothing }: FeedWelcomeProps): ReactElement {
  const t = useFeedText();
  const { isPhone } = useLayout();
  const ranges = (['women', 'men', 'kids'] as const).map(range => (
    <Shortcut
      key={range}
      label={t(range)}
      onPress={() => go('Shop', { screen: RANGE_TABS[range] })}
      testID={`feed-link-${range}`}
    />
  ));
  return (
    <Stack gap={4}>
      {collection !== null && <SeasonHero collection={collection} />}
      {isPhone && <Row gap={4}>{ranges}</Row>}
      <Row gap={4}>
        {!isPhone && ranges}
        <Shortcut
          icon={Zap}
          label={t('drops')}
          onPress={() => go('Drops')}
          testID="feed-link-drops"
        />
        <Shortcut
          icon={CalendarDays}
          label={t('events')}
          onPress={() => go('Events')}
          testID="feed-link-events"
        />
      </Row>
      {followsNothing && <FollowPrompt />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    borderRadius: radius.tile,
    backgroundColor: colours.tile,
  },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    marginTop: space[12],
    padding: space[12],
    borderRadius: radius.tile,
    borderWidth: sizes.outline,
    borderColor: colours.hairline,
  },
  disc: { padding: space[12], borderRadius: radius.full, backgroundColor: colours.accent },
});
