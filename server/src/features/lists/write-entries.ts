import { api, type Answer, type EntryChanges } from '@food/core';
import { and, eq, or } from 'drizzle-orm';
import { venueCards } from '../../domain/cards/cards';
import { ownList, liveEntriesOn, storedList, type Entry, type List } from '../../domain/lists';
import { checkRoom, sequenceOf, venuesNow, type ListedVenue } from '../../domain/lists/entries';
import { screenIfShared } from '../../domain/lists/lists';
import { foldEntries } from '../../domain/lists/merge';
import { lastPosition, positionAfter } from '../../domain/lists/order';
import { hasHandle } from '../../domain/people/people';
import { write, type Writing } from '../../http/endpoint';
import { found, notFound } from '../../http/refusal';
import { only, type Db } from '../../platform/db/database';
import { listEntries, users } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';

interface Marked {
  venue: ListedVenue | undefined;
  /** Live or removed. */
  entry: Entry | undefined;
}

/** A mark is a venue's id, perhaps from before a merger, or an entry's own. */
async function lookUp(db: Db, list: List, mark: string): Promise<Marked> {
  const venue = (await venuesNow(db, [mark])).get(mark);
  const isMarked = or(eq(listEntries.id, mark), eq(listEntries.venueId, venue?.id ?? mark));
  const [entry] = await db
    .select()
    .from(listEntries)
    .where(and(eq(listEntries.listId, list.id), isMarked));
  return { venue, entry };
}

async function change(db: Db, { id }: Entry, changes: Partial<Entry>): Promise<Entry> {
  return only(await db.update(listEntries).set(changes).where(eq(listEntries.id, id)).returning());
}

/** A save that waited offline still counts when the diner that it came from has left. */
async function sourceOf({ db, viewer }: Writing, handle?: string): Promise<string | null> {
  if (!handle) return null;
  const [source] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(hasHandle(handle), personVisible(viewer.id, users.id)));
  return source && source.id !== viewer.id ? source.id : null;
}

function shown(venue: ListedVenue | undefined): ListedVenue {
  if (!venue?.visible) throw notFound('place');
  return venue;
}

/** The entry that was only a name keeps its place and its note, and is the venue from now on. */
async function matchName(db: Db, list: List, nameId: string, marked: Marked): Promise<Entry> {
  const venue = shown(marked.venue);
  const { entry: named } = await lookUp(db, list, nameId);
  if (!named || named.removedAt || (named.venueId ?? venue.id) !== venue.id) {
    throw notFound('entry');
  }
  if (marked.entry && marked.entry.id !== named.id) await foldEntries(db, named, marked.entry);
  return change(db, named, { venueId: venue.id });
}

async function liveEntry(
  { db, now }: Writing,
  list: List,
  mark: string,
  { restore, replaces }: EntryChanges,
): Promise<Entry> {
  const marked = await lookUp(db, list, mark);
  const { entry } = marked;
  if (replaces) return matchName(db, list, replaces, marked);
  if (entry && !entry.removedAt) return entry;
  checkRoom(await db.$count(listEntries, liveEntriesOn(list.id)), 1);
  if (entry && restore) return change(db, entry, { removedAt: null });

  const { id: venueId, name } = shown(marked.venue);
  if (entry) await db.delete(listEntries).where(eq(listEntries.id, entry.id));
  const position = await lastPosition(db, sequenceOf(list.id));
  const values = { listId: list.id, authorId: list.authorId, venueId, name, position };
  return only(
    await db
      .insert(listEntries)
      .values({ ...values, createdAt: now })
      .returning(),
  );
}

async function cardOf(
  writing: Writing,
  venueId: string | null | undefined,
): Promise<Answer<typeof api.removeEntry>['venue']> {
  const [card] = await venueCards(writing, venueId ? [venueId] : []);
  return card ?? null;
}

export const saveEntry = write(api.saveEntry, async (writing, { params, body }) => {
  const { db } = writing;
  const list = await storedList(writing, params.id);
  const entry = await liveEntry(writing, list, params.venueId, body);
  const note = body.note ?? entry.note;
  const { venueId } = await change(db, entry, {
    note,
    noteCopied: entry.noteCopied && note === entry.note,
    sourceId: entry.sourceId ?? (await sourceOf(writing, body.from)),
  });
  if (venueId) await screenIfShared(db, list, { note });
  return { note, venue: await cardOf(writing, venueId) };
});

export const removeEntry = write(api.removeEntry, async (writing, { params }) => {
  const { db, now } = writing;
  const { entry, venue } = await lookUp(db, await ownList(writing, params.id), params.venueId);
  if (entry && !entry.removedAt) await change(db, entry, { removedAt: now });
  return { venue: await cardOf(writing, venue?.id ?? entry?.venueId) };
});

/** A move names one entry and one neighbour, so a stale device can neither drop nor add any. */
export const moveEntry = write(api.moveEntry, async (writing, { params, body }) => {
  const { db } = writing;
  const list = await ownList(writing, params.id);
  const { entry } = await lookUp(db, list, params.venueId);
  const moved = found(entry?.removedAt ? null : entry, 'entry');
  const after = body.afterVenueId;
  if (after === null || (after !== moved.id && after !== moved.venueId)) {
    await change(db, moved, { position: await positionAfter(db, sequenceOf(list.id), after) });
  }
  return {};
});
