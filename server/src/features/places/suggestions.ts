import { api, DAILY_SUGGESTIONS, type SuggestedChanges } from '@food/core';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { venueCards } from '../../domain/cards/cards';
import { comingWeek } from '../../domain/hours';
import { personColumns, personOf } from '../../domain/people/people';
import { preparedWrite, read } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { conflict, forbidden, found, Refusal } from '../../http/refusal';
import { only } from '../../platform/db/database';
import { cities, users, venues, venueSuggestions as suggestions } from '../../platform/db/schema';
import { personVisible, venueVisible } from '../../platform/db/visibility';
import { changeVenue, cityAfter, refuseUnreadable } from './change-venue';
import { gazetteer } from './gazetteer';
import { lockVenue } from './stored-venue';

const isOpen = sql`${suggestions.status} = 'open'`;

const saysTheSame = (venueId: string, changes: SuggestedChanges, note: string): SQL | undefined =>
  and(
    isOpen,
    eq(suggestions.venueId, venueId),
    eq(suggestions.changes, changes),
    eq(suggestions.note, note),
  );

const suggestChange = preparedWrite(
  api.suggestChange,
  gazetteer,
  async (writing, { params, body }) => {
    const { db, viewer, now } = writing;
    const { note = '', ...changes } = body;
    const venue = await lockVenue(writing, params.id);
    // What could not be approved is refused now, while its author can still mend it.
    refuseUnreadable(changes.hours, (await cityAfter(db, venue, changes)).country, now);
    const mine = eq(suggestions.authorId, viewer.id);
    const [earlier] = await db
      .select()
      .from(suggestions)
      .where(and(mine, saysTheSame(venue.id, changes, note)));
    if (earlier) return earlier;
    const today = and(mine, gt(suggestions.createdAt, subHours(now, 24)));
    if ((await db.$count(suggestions, today)) >= DAILY_SUGGESTIONS) {
      const message = `You can suggest ${DAILY_SUGGESTIONS} changes a day. Try again tomorrow.`;
      throw new Refusal(429, { code: 'suggestion_limit', message });
    }
    const suggestion = { venueId: venue.id, authorId: viewer.id, changes, note, createdAt: now };
    return only(await db.insert(suggestions).values(suggestion).returning());
  },
);

const openSuggestions = read(api.openSuggestions, async (reading, { query }) => {
  const { cursorTime, cursorId } = timeCursor(query.cursor, 'oldest');
  const { id, venueId, changes, note, createdAt, authorId } = suggestions;
  const rows = await reading.db
    .select({
      ...{ id, venueId, changes, note, createdAt },
      author: personColumns,
      place: { address: venues.address, ownerId: venues.ownerId },
      zone: { timeZone: cities.timeZone, country: cities.country },
    })
    .from(suggestions)
    .innerJoin(users, eq(users.id, authorId))
    .innerJoin(venues, eq(venues.id, venueId))
    .innerJoin(cities, eq(cities.id, venues.cityId))
    .where(
      and(
        isOpen,
        personVisible(null, authorId),
        venueVisible(venueId),
        sql`(${createdAt}, ${id}) > (${cursorTime}, ${cursorId})`,
      ),
    )
    .orderBy(createdAt, id)
    .limit(query.limit + 1);
  const page = cutPage(rows, query.limit, timeKeyOf);
  const cards = await venueCards(
    reading,
    page.items.map((row) => row.venueId),
  );
  const items = page.items.flatMap((row) => {
    const card = cards.find((each) => each.id === row.venueId);
    if (!card) return [];
    return {
      ...row,
      venue: { ...card, ...row.place },
      author: personOf(row.author),
      week: comingWeek({ hours: row.changes.hours ?? null, ...row.zone }, reading.now),
      createdAt: row.createdAt.toISOString(),
    };
  });
  return { ...page, items };
});

const decideSuggestion = preparedWrite(
  api.decideSuggestion,
  gazetteer,
  async (writing, { params, body }) => {
    const { db, viewer } = writing;
    const its = eq(suggestions.id, params.id);
    const stored = async (): Promise<typeof suggestions.$inferSelect> =>
      found((await db.select().from(suggestions).where(its))[0], 'suggestion');
    const venue = await lockVenue(writing, (await stored()).venueId);
    const { status, authorId, changes, note } = await stored();
    if (status !== 'open') throw conflict('already_decided', 'This suggestion has been decided.');
    if (viewer.id === authorId || viewer.id === venue.ownerId) {
      throw forbidden('Another moderator must decide this, since it concerns you.');
    }
    const approved = body.decision === 'approve';
    if (approved && Object.keys(changes).length > 0) {
      await changeVenue(writing, venue, await cityAfter(db, venue, changes), changes, 'moderator');
    }
    // Ten diners who say that it has closed down need one decision.
    await db
      .update(suggestions)
      .set({ status: approved ? 'upheld' : 'dismissed' })
      .where(saysTheSame(venue.id, changes, note));
    return {};
  },
);

export const suggestionEndpoints = [suggestChange, openSuggestions, decideSuggestion];
