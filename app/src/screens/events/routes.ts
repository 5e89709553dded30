import type { ScreenTable } from '../../navigation/screen-entry';

export type EventsParams = {
  Events: undefined;
  Event: { eventId: string };
};

export const eventsScreens: ScreenTable<EventsParams> = {
  Events: {
    link: 'events',
    place: 'docked',
    load: () => import('./EventsScreen').then(m => m.EventsScreen),
  },
  Event: { link: 'events/:eventId', load: () => import('./EventScreen').then(m => m.EventScreen) },
};
