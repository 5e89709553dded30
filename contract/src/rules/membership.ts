export const INTEREST_KINDS = ['sport', 'athlete', 'team', 'productLine'] as const;
export const STORY_KINDS = [
  'release',
  'athlete',
  'coaching',
  'lookbook',
  'trend',
  'collection',
] as const;
export const EVENT_KINDS = ['workshop', 'workout', 'class'] as const;
export const REWARD_KINDS = ['voucher', 'experience'] as const;

export const MOST_INTERESTS = 30;

export type EventAvailability = 'open' | 'full' | 'started';

export function eventAvailability(
  event: { startsAt: string | Date; capacity: number; registeredCount: number },
  now: Date,
): EventAvailability {
  if (new Date(event.startsAt) <= now) return 'started';
  return event.registeredCount < event.capacity ? 'open' : 'full';
}
