import {
  artOf,
  LIST_NAME,
  shortened,
  type ArtName,
  type Cuisine,
  type Destination,
  type Person,
  type VenueKind,
} from '@food/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { guideRows, linkStands } from '../../platform/db/shared-lists';
import { personColumns, personOf } from '../../domain/people/people';
import { shownAddress } from '../../domain/venues/shown-address';
import { only, rowsOf, type Db } from '../../platform/db/database';
import { cities, listLinks, lists, users } from '../../platform/db/schema';

/** What a public page is made from: a list or a diner's recommendations, in one city or all. */
export interface Guide {
  authorId: string;
  /** Null for the recommendations. */
  listId: string | null;
  cityId: string | null;
}

export interface GuideHead {
  title: string;
  author: Person;
  count: number;
}

export interface GuidePlace extends Destination {
  id: string;
  rank: number;
  note: string;
  kind: VenueKind;
  cuisines: Cuisine[];
  cuisinesGuessed: boolean;
  closedDown: boolean;
  sample: boolean;
  shownAddress: string;
  photoPath: string | null;
  art: ArtName;
}

export async function guideAt(
  db: Db,
  token: string,
  viewerId: string | null,
): Promise<(Guide & { id: string }) | undefined> {
  const [link] = await db
    .select()
    .from(listLinks)
    .where(and(eq(listLinks.token, token), linkStands(viewerId)));
  return link;
}

export function rowsIn({ authorId, listId, cityId }: Guide): SQL {
  return guideRows(sql`${authorId}::uuid`, sql`${listId}::uuid`, sql`${cityId}::text`);
}

/** A copy is named after its source, which is for the copier's eyes alone. */
export function nameOfCopy({ title, author }: GuideHead): string {
  const source = ` (@${author.handle})`;
  return shortened(title, LIST_NAME.max - source.length) + source;
}

const SOURCE_IN_NAME = / \(@\w+\)/g;

async function titleOf(db: Db, guide: Guide, onlyCityId: string | null): Promise<string> {
  const cityId = guide.cityId ?? (guide.listId === null ? onlyCityId : null);
  const [city] = cityId === null ? [] : await db.select().from(cities).where(eq(cities.id, cityId));
  if (guide.listId === null) return city ? `Where to eat in ${city.name}` : 'Where to eat';
  const [list] = await db.select().from(lists).where(eq(lists.id, guide.listId));
  // Want to try has no row before its first place.
  const name = list?.name.replace(SOURCE_IN_NAME, '') ?? 'Want to try';
  return city && !name.includes(city.name) ? `${name} in ${city.name}` : name;
}

export async function headOf(db: Db, guide: Guide): Promise<GuideHead> {
  const author = only(
    await db.select(personColumns).from(users).where(eq(users.id, guide.authorId)),
  );
  const { count, cityId } = only(
    await rowsOf<{ count: number; cityId: string | null }>(
      db,
      sql`select count(*)::int as count,
        case when min(city_id) = max(city_id) then min(city_id) end as "cityId"
        from (${rowsIn(guide)}) entry`,
    ),
  );
  return { title: await titleOf(db, guide, cityId), author: personOf(author), count };
}

/** The author's newest visible photo of the place, from a post, a review or the listing itself. */
function ownPhoto(authorId: string): SQL {
  const latestOf = (table: SQL): SQL => sql`(select photo_paths[1] from ${table} own
    where own.author_id = ${authorId} and own.venue_id = venues.id and own.status = 'visible'
      and own.photo_paths <> '{}' order by own.created_at desc limit 1)`;
  return sql`coalesce(${latestOf(sql`posts`)}, ${latestOf(sql`reviews`)},
    (select min(path) from media where path = any(venues.photo_paths) and media.owner_id = ${authorId}))`;
}

/** At most `limit` places after the one of rank `after`. */
export async function placesOf(
  db: Db,
  guide: Guide,
  after: number,
  limit: number,
): Promise<GuidePlace[]> {
  const rows = await rowsOf<Omit<GuidePlace, 'rank' | 'art'>>(
    db,
    sql`select venues.id, venues.name, entry.note, venues.kind, to_json(venues.cuisines) as cuisines,
        venues.cuisines_guessed as "cuisinesGuessed", venues.closed_down as "closedDown", venues.sample,
        venues.lat, venues.lon, venues.pin_rough as "pinRough", venues.address, cities.name as city,
        ${shownAddress} as "shownAddress", ${ownPhoto(guide.authorId)} as "photoPath"
      from (select * from (${rowsIn(guide)}) entry order by position offset ${after} limit ${limit}) entry
      join venues on venues.id = entry.venue_id
      join cities on cities.id = venues.city_id
      order by entry.position`,
  );
  return rows.map((row, at) => ({ ...row, rank: after + at + 1, art: artOf(row) }));
}
