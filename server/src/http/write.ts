import { hash } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { lockViewer, type Viewer } from './viewer';
import { idempotencyKeys } from '../platform/db/schema';
import { transact, type Transaction } from '../platform/transact';
import type { Context } from '../platform/services';
import { conflict, invalid } from './refusal';

/** A signed-in diner's transaction. Their row is locked, so their writes run one at a time. */
export interface Writing extends Transaction {
  viewer: Viewer;
}

const MAX_KEY_LENGTH = 200;
const ANSWER_DAYS = 3;

/**
 * The one write path: the key, the change, its points, its counters and its notifications commit
 * together. A repeat of the key waits on the diner's lock, and then gets the first answer.
 */
export function runWrite(
  { services, viewer }: Context & { viewer: Viewer },
  key: string | undefined,
  request: unknown,
  change: (writing: Writing) => Promise<string>,
): Promise<string> {
  if (key && key.length > MAX_KEY_LENGTH) {
    throw invalid({ idempotencyKey: `Use a key of at most ${MAX_KEY_LENGTH} characters.` });
  }
  return transact(services, async (transaction) => {
    const { db, now } = transaction;
    const writing = { ...transaction, viewer: await lockViewer(db, viewer) };
    if (!key) return change(writing);

    const requestHash = hash('sha256', JSON.stringify(request), 'base64url');
    const [earlier] = await db
      .select()
      .from(idempotencyKeys)
      .where(and(eq(idempotencyKeys.userId, viewer.id), eq(idempotencyKeys.key, key)));
    if (earlier?.requestHash === requestHash) {
      if (earlier.answer === null) throw conflict('already_done', 'This was saved earlier.');
      return earlier.answer;
    }
    if (earlier) throw invalid({ idempotencyKey: 'This key was used for a different request.' });

    const answer = await change(writing);
    await db
      .insert(idempotencyKeys)
      .values({ userId: viewer.id, key, requestHash, answer, createdAt: now });
    return answer;
  });
}

/** An answer may quote what was deleted since. Its key stays, so that a late repeat does nothing. */
export async function forgetOldAnswers({ db, now }: Context): Promise<void> {
  const { answer, createdAt } = idempotencyKeys;
  await db
    .update(idempotencyKeys)
    .set({ answer: null })
    .where(and(isNotNull(answer), lte(createdAt, subDays(now, ANSWER_DAYS))));
}
