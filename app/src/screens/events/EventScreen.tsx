import type { LocalEvent } from '@shop/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Icon,
  Notice,
  Picture,
  QueryView,
  RichText,
  Row,
  Stack,
  StatusPill,
  Text,
  type Glyph,
} from '../../components/design-system';
import { PlaceMap } from '../../components/features/PlaceMap';
import { ShareButton } from '../../components/features/ShareButton';
import { Screen } from '../../components/layout';
import { useFormat } from '../../i18n/use-format';
import { goInstead, useParams } from '../../navigation/go';
import { pathTo } from '../../navigation/links';
import { hasProblem } from '../../services/api-failure';
import { useEvent } from '../../services/events';
import { useEventsText } from '../../translations/events';
import { RegistrationBar } from './components/RegistrationBar';
import { useEventStatus } from './use-event-status';

function Fact({ icon, text }: { icon: Glyph; text: string }): ReactElement {
  return (
    <Row gap={12}>
      <Icon icon={icon} size={20} />
      <Stack grow>
        <Text>{text}</Text>
      </Stack>
    </Row>
  );
}

function EventPage({ event }: { event: LocalEvent }): ReactElement {
  const t = useEventsText();
  const { date, dateTime, time } = useFormat(event.region);
  const { label, tone } = useEventStatus(event);
  const { startsAt, endsAt, venue, city } = event;
  const end = date(endsAt) === date(startsAt) ? time(endsAt) : dateTime(endsAt);
  return (
    <Stack gap={20}>
      {!!event.imagePath && (
        <Picture eager path={event.imagePath} alt="" fit="cover" aspectRatio={16 / 9} />
      )}
      <Stack gap={8}>
        <Text variant="small" weight="medium" colour="muted">
          {t(`kind.${event.kind}`)}
        </Text>
        <Text variant="h2" heading={1}>
          {event.title}
        </Text>
        <View role="status">
          <StatusPill label={label} tone={tone} testID="event-status" />
        </View>
      </Stack>
      <Stack gap={8}>
        <Fact icon={CalendarDays} text={`${dateTime(startsAt)} – ${end}`} />
        <Fact icon={MapPin} text={`${venue}, ${city}`} />
      </Stack>
      {!!event.description && <RichText source={event.description} />}
      <PlaceMap label={t('map', { venue, city })} pins={[event]} selectedId={event.id} />
    </Stack>
  );
}

export function EventScreen(): ReactElement {
  const { eventId } = useParams<'Event'>();
  const t = useEventsText();
  const query = useEvent(eventId);
  const event = hasProblem(query.error, 'not_found') ? undefined : query.data;
  return (
    <Screen
      title={event?.title ?? t('event')}
      hideTitle
      right={event && <ShareButton title={event.title} path={pathTo('Event', { eventId })} />}
      footer={event && <RegistrationBar event={event} />}
      testID="event-screen"
    >
      <QueryView
        query={query}
        missing={
          <Notice
            icon={CalendarDays}
            title={t('missing')}
            action={{ label: t('showAll'), onPress: () => goInstead('Events') }}
          />
        }
      >
        {found => <EventPage event={found} />}
      </QueryView>
    </Screen>
  );
}
