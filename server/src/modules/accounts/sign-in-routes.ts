import { signIn } from '../../flows/sign-in';
import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { spendAttemptFrom, type AttemptLimit } from './attempts';
import { memberForAccount } from './provider-links';
import { addressInApp, SignInProviders } from './providers';
import { endSession, startGuestSession } from './sessions';
import { checkCode, sendCode, useUpCode } from './sign-in-codes';

// For one network address, which a whole office or mobile carrier may share.
const NEW_GUESTS: AttemptLimit = { name: 'new guests from here', most: 2000, minutes: 10 };
const CODES: AttemptLimit = { name: 'codes asked for from here', most: 100, minutes: 10 };
const SIGN_INS: AttemptLimit = { name: 'sign-ins tried from here', most: 300, minutes: 10 };

function providerRoutes(route: Route, shop: Shop): void {
  const providers = new SignInProviders(shop);

  route('POST /auth/providers/:id/start', ({ params, body, request }) =>
    providers.begin(params.id, body.returnTo, request),
  );

  route('GET /auth/providers/:id/return', async ({ query, request, reply }) => {
    await reply.redirect(addressInApp(query.state, request.url), 303);
  });

  route('POST /auth/providers/:id/finish', async ({ params, body, caller, request }) => {
    const region = shop.regions.get(body.region);
    await spendAttemptFrom(shop, SIGN_INS, request.ip);
    const account = await providers.finish(params.id, body, request);
    return signIn(shop, { region, caller }, (trx, memberWith) =>
      memberForAccount(trx, account, memberWith),
    );
  });
}

export function signInRoutes(route: Route, shop: Shop): void {
  route('POST /auth/guest', async ({ body, request }) => {
    const { code } = shop.regions.get(body.region);
    await spendAttemptFrom(shop, NEW_GUESTS, request.ip);
    return { token: await startGuestSession(shop.db, code, shop.clock.now()) };
  });

  route('POST /auth/code', async ({ body, request }) => {
    const language = body.region ? shop.regions.get(body.region).language : 'en';
    await spendAttemptFrom(shop, CODES, request.ip);
    await sendCode(shop, body.email, language);
  });

  route('POST /auth/sign-in', async ({ body: { email, code, ...body }, caller, request }) => {
    const region = shop.regions.get(body.region);
    await spendAttemptFrom(shop, SIGN_INS, request.ip);
    await checkCode(shop, email, code);
    return signIn(shop, { region, caller }, async (trx, memberWith) => {
      await useUpCode(trx, shop, email, code);
      return memberWith({ email });
    });
  });

  route('POST /auth/sign-out', ({ caller }) => endSession(shop.db, caller));

  providerRoutes(route, shop);
}
