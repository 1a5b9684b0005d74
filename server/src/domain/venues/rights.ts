import { CREATOR_DAYS } from '@food/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';

type Given = string | Placeholder;

const USES = ['ratings', 'reviews', 'posts', 'recommendations', 'venue_fills', 'venue_prices'];

/** For a select from `venues`: this person listed it lately, and nobody else has used or claimed it. */
export function creatorMayCorrect(personId: Given, now: Given): SQL<boolean> {
  const used = USES.map(
    (table) =>
      sql`exists (select from ${sql.identifier(table)} used
        where used.venue_id = venues.id and used.author_id <> ${personId})`,
  );
  return sql`case when venues.created_by = ${personId} and venues.owner_id is null and venues.edited_at is null
      and venues.created_at > ${now}::timestamptz - ${sql.raw(`interval '${CREATOR_DAYS * 24} hours'`)}
    then not (${sql.join(used, sql` or `)}
      or exists (select from dishes used where used.venue_id = venues.id and used.created_by <> ${personId}))
    else false end`;
}

/** For a select from `dishes`: this person added it, and nobody else has rated, posted or pictured it. */
export function creatorMayRemove(personId: Given): SQL<boolean> {
  const used = (table: string): SQL => sql`exists (select from ${sql.identifier(table)} used
    where used.dish_id = dishes.id and used.author_id <> ${personId})`;
  return sql`case when dishes.created_by = ${personId} and dishes.photo_path is null
    then not (${used('ratings')} or ${used('posts')}) else false end`;
}
