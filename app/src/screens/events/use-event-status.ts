import { eventAvailability, type EventAvailability, type LocalEvent } from '@shop/contract';
import { useServerNow } from '../../services/server-clock';
import type { Tone } from '../../theme';
import { useEventsText } from '../../translations/events';

const CHECK_MS = 15_000;

export function useEventStatus(event: LocalEvent): {
  availability: EventAvailability;
  label: string;
  tone: Tone;
} {
  const t = useEventsText();
  const availability = eventAvailability(event, new Date(useServerNow(CHECK_MS)));
  if (event.registered) return { availability, label: t('registered'), tone: 'good' };
  if (availability !== 'open') return { availability, label: t(availability), tone: 'warning' };
  return {
    availability,
    label: t('places', { count: event.capacity - event.registeredCount }),
    tone: 'neutral',
  };
}
