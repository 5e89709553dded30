import type { LocalEvent } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Picture, Stack, StatusPill, Tappable, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { go } from '../../../navigation/go';
import { space } from '../../../theme';
import { useEventsText } from '../../../translations/events';
import { useEventStatus } from '../use-event-status';

const PICTURE_WIDTH = 104;

export function EventRow({ event }: { event: LocalEvent }): ReactElement {
  const t = useEventsText();
  const when = useFormat().dateTime(event.startsAt);
  const { label, tone } = useEventStatus(event);
  return (
    <Tappable
      flat
      role="link"
      label={[event.title, when, event.city, label].join(', ')}
      onPress={() => go('Event', { eventId: event.id })}
      style={styles.row}
      testID="events-link-event"
    >
      {!!event.imagePath && (
        <Picture
          path={event.imagePath}
          alt=""
          fit="cover"
          width={PICTURE_WIDTH * 1.5}
          aspectRatio={1}
          style={styles.picture}
        />
      )}
      <Stack gap={4} grow>
        <Text variant="small" weight="medium" colour="muted">
          {when}
        </Text>
        <Text variant="title">{event.title}</Text>
        <Text variant="small" colour="muted">{`${t(`kind.${event.kind}`)} · ${event.city}`}</Text>
        <StatusPill label={label} tone={tone} />
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space[16] },
  picture: { width: PICTURE_WIDTH },
});
