import { randomBytes } from 'node:crypto';
import { api, guidePagePath, RECOMMENDATIONS, shortened, type GuideLink } from '@food/core';
import { and, asc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { citiesOf, ownList, liveEntriesOn, storedList } from '../../domain/lists';
import { refuseSlurs } from '../../domain/moderation/screening';
import { hasSlur } from '../../domain/moderation/slurs';
import { read, withOrigin, write, type Reading } from '../../http/endpoint';
import { conflict, found, invalid } from '../../http/refusal';
import { rowsOf, type Db } from '../../platform/db/database';
import { cities, listEntries, listLinks } from '../../platform/db/schema';
import { rowsIn, type Guide } from './guide';
import { pageOfGuide } from './reads';

const TOKEN_BYTES = 16;

async function ownGuide(reading: Reading, id: string, cityId?: string | null): Promise<Guide> {
  const listId = id === RECOMMENDATIONS ? null : (await ownList(reading, id)).id;
  return { authorId: reading.viewer.id, listId, cityId: cityId ?? null };
}

/** The links of its list, for whichever city. */
function linksOf({ authorId, listId }: Guide): SQL | undefined {
  const ofList = listId === null ? isNull(listLinks.listId) : eq(listLinks.listId, listId);
  return and(eq(listLinks.authorId, authorId), ofList);
}

async function linkStateOf(
  db: Db,
  guide: Guide,
  origin: string,
): Promise<{ links: GuideLink[]; hidden: boolean }> {
  const rows = await db
    .select({ link: listLinks, city: cities.name })
    .from(listLinks)
    .leftJoin(cities, eq(cities.id, listLinks.cityId))
    .where(linksOf(guide))
    .orderBy(asc(listLinks.createdAt));
  const links = rows.flatMap(({ link: { id, token, cityId }, city }) =>
    token === null ? [] : { id, cityId, city, url: origin + guidePagePath(token) },
  );
  return { links, hidden: rows.some(({ link }) => link.status === 'hidden') };
}

/** These words were private until now. */
async function screenNotes(db: Db, guide: Guide): Promise<void> {
  const notes = await rowsOf<{ name: string; note: string }>(
    db,
    sql`select venues.name, entry.note from (${rowsIn(guide)}) entry
      join venues on venues.id = entry.venue_id where entry.note <> ''`,
  );
  const name = notes.find(({ note }) => hasSlur(note))?.name;
  if (name === undefined) return;
  throw invalid({
    note: `Your note on ${shortened(name, 40)} has a word that reads as a slur. Reword it.`,
  });
}

export const previewGuide = withOrigin((origin) =>
  read(api.previewGuide, async (reading, { params, query }) => {
    const { db } = reading;
    const guide = await ownGuide(reading, params.id, query.cityId);
    const everywhere = rowsIn({ ...guide, cityId: null });
    const unmatched = guide.listId && and(liveEntriesOn(guide.listId), isNull(listEntries.venueId));
    return {
      ...(await pageOfGuide(reading, guide, query)),
      ...(await linkStateOf(db, guide, origin)),
      cities: await citiesOf(db, sql`select venue_id from (${everywhere}) entry`),
      unmatchedCount: unmatched ? await db.$count(listEntries, unmatched) : 0,
    };
  }),
);

export const makeGuideLink = withOrigin((origin) =>
  write(api.makeGuideLink, async (writing, { params, body }) => {
    const { db, now } = writing;
    const guide = await ownGuide(writing, params.id, body.cityId);
    if (guide.listId !== null) refuseSlurs({ name: (await storedList(writing, params.id)).name });
    if (guide.cityId !== null && (await db.$count(cities, eq(cities.id, guide.cityId))) === 0) {
      throw invalid({ cityId: 'Choose one of the cities on this list.' });
    }
    if ((await linkStateOf(db, guide, origin)).hidden) {
      throw conflict('hidden', 'This list was hidden after reports, so it cannot be shared.');
    }
    await screenNotes(db, guide);
    await db
      .insert(listLinks)
      .values({ ...guide, token: randomBytes(TOKEN_BYTES).toString('base64url'), createdAt: now })
      .onConflictDoUpdate({
        target: [listLinks.authorId, listLinks.listId, listLinks.cityId],
        set: { token: sql`coalesce(${listLinks.token}, excluded.token)` },
      });
    const { links } = await linkStateOf(db, guide, origin);
    return found(
      links.find(({ cityId }) => cityId === guide.cityId),
      'list',
    );
  }),
);

export const withdrawGuideLink = write(
  api.withdrawGuideLink,
  async (writing, { params, query }) => {
    const one = query.linkId === undefined ? undefined : eq(listLinks.id, query.linkId);
    const guide = await ownGuide(writing, params.id);
    await writing.db
      .update(listLinks)
      .set({ token: null })
      .where(and(linksOf(guide), one));
    return {};
  },
);
