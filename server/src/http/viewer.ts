import { fromValues, tierFor, type Role, type TasteProfile, type Tier } from '@food/core';
import { addDays } from 'date-fns/addDays';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { statement, type Db } from '../platform/db/database';
import { sessions, users } from '../platform/db/schema';
import { beforeLocking } from '../platform/db/locks';
import { notSignedIn } from './refusal';
import type { Context } from '../platform/services';
import { extendSession, hashSecret, SESSION_DAYS } from './sessions';

/** The signed-in diner. */
export interface Viewer {
  id: string;
  handle: string;
  role: Role;
  tier: Tier;
  timeZone: string;
  homeCityId: string | null;
  taste: TasteProfile | null;
  tokenHash: string;
}

export const tasteColumns = {
  taste: users.taste,
  cuisines: users.cuisines,
  dietary: users.dietary,
};

export function tasteProfileOf({
  taste,
  cuisines,
  dietary,
}: Pick<typeof users.$inferSelect, keyof typeof tasteColumns>): TasteProfile | null {
  return taste && { ...fromValues(taste), cuisines, dietary };
}

const viewerColumns = {
  id: users.id,
  handle: users.handle,
  role: users.role,
  points: users.points,
  timeZone: users.timeZone,
  homeCityId: users.homeCityId,
  ...tasteColumns,
};

function viewerOf(
  row: Pick<typeof users.$inferSelect, keyof typeof viewerColumns>,
  tokenHash: string,
): Viewer {
  const { id, handle, role, timeZone, homeCityId } = row;
  const tier = tierFor(row.points);
  return { id, handle, role, tier, timeZone, homeCityId, taste: tasteProfileOf(row), tokenHash };
}

const inGoodStanding = and(isNull(users.deletionRequestedAt), isNull(users.suspendedAt));

const bySession = statement((db) =>
  db
    .select({ ...viewerColumns, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), inGoodStanding)),
);

const lockedById = statement((db) =>
  db
    .select(viewerColumns)
    .from(users)
    .where(and(eq(users.id, sql.placeholder('id')), inGoodStanding))
    .for('no key update'),
);

export function bearerToken(authorization: string | undefined): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
}

export async function authenticate(
  context: Context,
  authorization: string | undefined,
): Promise<Viewer> {
  const token = bearerToken(authorization);
  if (!token) throw notSignedIn();
  const tokenHash = hashSecret(token);
  const [row] = await bySession(context.db).execute({ tokenHash });
  if (!row || row.expiresAt <= context.now) throw notSignedIn();
  if (row.expiresAt < addDays(context.now, SESSION_DAYS - 1)) {
    await extendSession(context, tokenHash);
  }
  return viewerOf(row, tokenHash);
}

/** Locks the viewer's row and reads it again, since another write may have come first. */
export async function lockViewer(db: Db, { id, tokenHash }: Viewer): Promise<Viewer> {
  await beforeLocking(db, users, [id]);
  const [row] = await lockedById(db).execute({ id });
  if (!row) throw notSignedIn();
  return viewerOf(row, tokenHash);
}
