import { and, eq, isNotNull } from 'drizzle-orm';
import { socialAttempts, socialIdentities, users } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import type { Services } from '../../platform/services';
import { providerOf, revoke } from './providers';

// Apple asks that an app gives up its access when the account is deleted.

type StoredIdentity = typeof socialIdentities.$inferSelect;

async function giveUpAccess(services: Services, identity: StoredIdentity): Promise<void> {
  const provider = providerOf(services, identity.provider);
  const token = identity.revocableToken;
  if (!provider || !token) return;
  await revoke(provider, token);
  await services.db
    .update(socialIdentities)
    .set({ revocableToken: null })
    .where(
      and(eq(socialIdentities.userId, identity.userId), eq(socialIdentities.revocableToken, token)),
    );
}

/** A token is kept until the provider has taken it back, so a failure is tried again next time. */
export async function revokeForLeavers(services: Services): Promise<void> {
  const leavers = await services.db
    .select({ identity: socialIdentities })
    .from(socialIdentities)
    .innerJoin(users, eq(users.id, socialIdentities.userId))
    .where(and(isNotNull(users.deletionRequestedAt), isNotNull(socialIdentities.revocableToken)));
  for (const { identity } of leavers) {
    await giveUpAccess(services, identity).catch(services.logFault);
  }
}

/** For the purge. A sign-in under way names the person too, without a foreign key. */
export async function forgetIdentitiesOf(transaction: Transaction, userId: string): Promise<void> {
  const { services, db, afterCommit } = transaction;
  const theirs = eq(socialIdentities.userId, userId);
  for (const identity of await db.delete(socialIdentities).where(theirs).returning()) {
    const { provider, subject } = identity;
    await db
      .delete(socialAttempts)
      .where(and(eq(socialAttempts.provider, provider), eq(socialAttempts.subject, subject)));
    afterCommit.push(() => giveUpAccess(services, identity));
  }
}
