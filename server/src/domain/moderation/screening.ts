import { and, eq } from 'drizzle-orm';
import { invalid } from '../../http/refusal';
import type { Writing } from '../../http/write';
import { reportCases } from '../../platform/db/schema';
import { caseFor, casesOf } from './cases';
import { itemsOf, type Target } from './items';
import { setVisibility } from './outcomes';
import { hasSlur } from './slurs';

// All public text passes `screenText` or `refuseSlurs`.

/** For text that cannot be hidden by itself, such as a name or a note. The keys are the fields. */
export function refuseSlurs(fields: Record<string, string | undefined>): void {
  const [field] = Object.entries(fields).find(([, text]) => text && hasSlur(text)) ?? [];
  if (field) throw invalid({ [field]: 'This has a word that reads as a slur. Reword it.' });
}

/**
 * Call it after saving a locked item, with the texts that are new. One with a slur is held for a
 * moderator, and so is what replaces a hidden item. Resolves to whether the item is hidden now.
 */
export async function screenText(
  writing: Writing,
  target: Target,
  texts: (string | undefined)[],
): Promise<boolean> {
  const { db, viewer } = writing;
  const suspect = texts.some((text) => text && hasSlur(text));
  const cases = await db.select().from(reportCases).where(casesOf(target));
  const [item] = suspect || cases.length > 0 ? await itemsOf(db, [target]) : [];
  if (!item) return false;
  if (item.authorId === viewer.id) {
    const unedited = and(casesOf(target), eq(reportCases.authorEdited, false));
    await db.update(reportCases).set({ authorEdited: true }).where(unedited);
  }
  const open = cases.find(({ status }) => status === 'open');
  const removed = item.hidden && !open;
  const allowed = cases.some(({ dismissedContent }) => dismissedContent === item.contentHash);
  const held = suspect && !allowed && !removed;
  if (held) {
    const { id } = await caseFor(writing, item);
    await db.update(reportCases).set({ held, urgent: true }).where(eq(reportCases.id, id));
  }
  if (item.hidden || !(held || open?.urgent)) return item.hidden;
  await setVisibility(writing, item, held ? 'held' : 'hidden');
  return true;
}

/** The same for a place or a dish, which the rest of the write and its answer still need. */
export function screenAtCommit(
  writing: Writing,
  target: Target,
  texts: (string | undefined)[],
): void {
  writing.beforeCommit.push(async () => {
    await screenText(writing, target, texts);
  });
}
