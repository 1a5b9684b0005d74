import { hash, randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, eq, lte, ne } from 'drizzle-orm';
import type { Db } from '../platform/db/database';
import { sessions } from '../platform/db/schema';
import type { Context } from '../platform/services';

/** A sign-in ends after this many days without use. */
export const SESSION_DAYS = 90;

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Secrets are random, so a fast hash keeps a leaked table from signing anyone in. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export async function startSession({ db, now }: Context, userId: string): Promise<string> {
  const token = newSecret();
  const expiresAt = addDays(now, SESSION_DAYS);
  await db.insert(sessions).values({ tokenHash: hashSecret(token), userId, expiresAt });
  return token;
}

export async function extendSession({ db, now }: Context, tokenHash: string): Promise<void> {
  const expiresAt = addDays(now, SESSION_DAYS);
  await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
}

export async function endSessions(db: Db, userId: string, keptTokenHash = ''): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, keptTokenHash)));
}

export async function dropExpiredSessions({ db, now }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
