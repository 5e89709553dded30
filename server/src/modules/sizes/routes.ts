import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { addPerson, changePerson, listPeople, removePerson } from './people';
import { sizeChoices } from './size-choices';

export function sizeRoutes(route: Route, { db, catalogue }: Shop): void {
  route('GET /sizes', async ({ query }) => ({
    items: sizeChoices(await catalogue.of(query.region)),
  }));
  route('GET /me/sizes', async ({ caller }) => ({ items: await listPeople(db, caller) }));
  route('POST /me/sizes', ({ caller, body }) => addPerson(db, caller, body));
  route('PUT /me/sizes/:id', ({ caller, params, body }) =>
    changePerson(db, caller, { ...body, id: params.id }),
  );
  route('DELETE /me/sizes/:id', ({ caller, params }) => removePerson(db, caller, params.id));
}
