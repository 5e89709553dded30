import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type EventsParams = {
  Events: undefined;
  Event: { eventId: string };
};

export const eventsScreens: ScreenTable<EventsParams> = {
  Events: { link: 'events', place: 'docked', load: unbuilt },
  Event: { link: 'events/:eventId', load: unbuilt },
};
