import type { Db } from '../../db/database';
import type { MemberWith, ProvenMember } from '../../flows/sign-in';
import { refuse } from '../../refusal';
import type { ProviderAccount } from './providers';

/** An unverified email neither opens an account nor creates one for its true owner to walk into. */
export async function memberForAccount(
  trx: Db,
  { issuer, subject, email, displayName }: ProviderAccount,
  memberWith: MemberWith,
): Promise<ProvenMember> {
  const linked = await trx
    .selectFrom('providerLinks')
    .innerJoin('members', 'members.id', 'memberId')
    .select('email')
    .where(eb => eb.and({ issuer, subject }))
    .executeTakeFirst();
  if (linked) return memberWith(linked);
  if (!email) {
    refuse('email_unverified', 'The provider has not verified your email. Sign in with a code.');
  }
  const member = await memberWith({ email, displayName });
  await trx
    .insertInto('providerLinks')
    .values({ issuer, subject, memberId: member.id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return member;
}
