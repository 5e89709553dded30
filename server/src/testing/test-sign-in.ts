import type { SignedIn } from '@shop/contract';
import { TestClient } from './test-client';
import { codeMailedTo } from './test-mail';
import type { TestShop } from './test-shop';

/** Signs in as a shopper does, by mailed code. Pass a guest as `from` to have their things merged. */
export async function signInByCode(
  t: TestShop,
  email: string,
  { from = t.anyone, region = 'GB' } = {},
): Promise<SignedIn & { client: TestClient }> {
  await from.ok('POST /auth/code', { body: { email, region } });
  const body = { email, region, code: await codeMailedTo(t.shop, email) };
  const signedIn = (await from.ok('POST /auth/sign-in', { body })) as SignedIn;
  return { ...signedIn, client: new TestClient(t.app, signedIn.token, signedIn.member.id) };
}
