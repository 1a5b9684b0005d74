import { hash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { lockViewer, type Viewer } from './viewer';
import { idempotencyKeys } from '../platform/db/schema';
import { transact, type Transaction } from '../platform/transact';
import type { Context } from '../platform/services';
import { invalid } from './refusal';

/** A signed-in diner's transaction. Their row is locked, so their writes run one at a time. */
export interface Writing extends Transaction {
  viewer: Viewer;
}

const MAX_KEY_LENGTH = 200;

/**
 * The one write path: the key, the change, its points, its figures and its notifications commit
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
    const { db } = transaction;
    const writing = { ...transaction, viewer: await lockViewer(db, viewer) };
    if (!key) return change(writing);

    const requestHash = hash('sha256', JSON.stringify(request), 'base64url');
    const [earlier] = await db
      .select()
      .from(idempotencyKeys)
      .where(and(eq(idempotencyKeys.userId, viewer.id), eq(idempotencyKeys.key, key)));
    if (earlier?.requestHash === requestHash) return earlier.answer;
    if (earlier) throw invalid({ idempotencyKey: 'This key was used for a different request.' });

    const answer = await change(writing);
    await db.insert(idempotencyKeys).values({ userId: viewer.id, key, requestHash, answer });
    return answer;
  });
}
