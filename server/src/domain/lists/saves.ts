import { sql, type Placeholder, type SQL } from 'drizzle-orm';

/** Each diner who recommends a venue or has it on a list, once, as `author_id` and `saved_at`. */
export function saversOf(venueId: string | Placeholder): SQL {
  return sql`(select author_id, min(created_at) as saved_at from (
      select author_id, created_at from recommendations where venue_id = ${venueId}
      union all
      select entry.author_id, entry.created_at from list_entries entry
        join lists on lists.id = entry.list_id
      where entry.venue_id = ${venueId} and entry.removed_at is null and lists.removed_at is null
    ) each_save group by author_id)`;
}

/** For a select from `venues`: it is on the viewer's Want to try, whose id is the viewer's own. */
export function wantedColumn(viewerId: Placeholder): SQL {
  return sql`exists (select from list_entries saved where saved.list_id = ${viewerId}
    and saved.venue_id = venues.id and saved.removed_at is null) as wanted`;
}
