import type { MemberCaller } from '../../http/guards';
import { offsetPage } from '../../http/offset-page';
import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { eventCities, findEvents, readEvent, setRegistration } from './events';

const PAGE_SIZE = 30;

export function eventRoutes(route: Route, { db, clock, regions }: Shop): void {
  route('GET /events', ({ query, caller }) =>
    offsetPage(query.cursor, PAGE_SIZE, (offset, limit) =>
      findEvents(db, caller?.shopperId ?? null, {
        region: regions.get(query.region).code,
        city: query.city,
        endsAfter: clock.now(),
        startsFrom: query.from ? new Date(query.from) : undefined,
        startsBefore: query.to ? new Date(query.to) : undefined,
        offset,
        limit,
      }),
    ),
  );

  route('GET /events/cities', async ({ query }) => ({
    items: await eventCities(db, regions.get(query.region).code, clock.now()),
  }));

  route('GET /events/:id', ({ params, caller }) =>
    readEvent(db, params.id, caller?.shopperId ?? null),
  );

  const register = (caller: MemberCaller, eventId: string, registered: boolean) =>
    setRegistration(
      db,
      { eventId, memberId: caller.member.id, region: caller.region.code, registered },
      clock.now(),
    );
  route('PUT /events/:id/registration', ({ caller, params }) => register(caller, params.id, true));
  route('DELETE /events/:id/registration', ({ caller, params }) =>
    register(caller, params.id, false),
  );
}
