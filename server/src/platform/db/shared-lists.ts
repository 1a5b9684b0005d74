import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { personVisible } from './visibility';

/**
 * A query for what a public page shows: `venue_id, city_id, note, position`. With a null list it is
 * the author's recommendations. An entry that is only a name may be a home, so it is never among them.
 */
export function guideRows(authorId: SQLWrapper, listId: SQLWrapper, cityId: SQLWrapper): SQL {
  return sql`select listed.venue_id, place.city_id, listed.note, listed.position from (
      select venue_id, note, position from recommendations
        where author_id = ${authorId} and ${listId} is null
      union all select venue_id, case when note_copied then '' else note end, position
        from list_entries where list_id = ${listId} and removed_at is null
    ) listed join venues place on place.id = listed.venue_id
    where place.status = 'visible' and (${cityId} is null or place.city_id = ${cityId})`;
}

/** For a select from `list_links`. The pages of one list show the same words, so they hide together. */
export function linkStands(viewerId: string | null): SQL {
  return sql`(list_links.token is not null and ${personVisible(viewerId, sql`list_links.author_id`)}
    and not exists (select from lists where lists.id = list_links.list_id and lists.removed_at is not null)
    and not exists (select from list_links twin where twin.author_id = list_links.author_id
      and twin.list_id is not distinct from list_links.list_id and twin.status = 'hidden'))`;
}

/** For a select from `list_links`: the author's own words on its page, while it has one. */
export const linkWords = {
  name: sql`coalesce((select name from lists where lists.id = list_links.list_id), 'Recommendations')`,
  notes: sql`(select string_agg(note, E'\\n' order by position)
    from (${guideRows(sql`list_links.author_id`, sql`list_links.list_id`, sql`list_links.city_id`)}) shown
    where note <> '' and list_links.token is not null)`,
};
