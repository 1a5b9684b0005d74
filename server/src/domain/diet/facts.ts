import { MEATLESS_DIETS, type DietFacts } from '@food/core';
import { sql } from 'drizzle-orm';
import { voteCounted } from '../counters/definitions';

const reportCounts = MEATLESS_DIETS.map((diet) => `count(*) filter (where diet = '${diet}')`);

/** For a select from `dishes`: what people have said of the dish's diet. */
export const dishDietFacts = sql<DietFacts>`json_build_object(
  'flags', dishes.dietary, 'flagSource', dishes.dietary_source,
  'reports', (select array[${sql.raw(reportCounts.join(', '))}]
    from diet_reports join ratings on ratings.id = diet_reports.rating_id
    where diet_reports.dish_id = dishes.id and ${voteCounted}),
  'wholeVenue', (select json_build_object('diet', whole.dietary_only, 'source', whole.dietary_source)
    from venues whole where whole.id = dishes.venue_id and whole.dietary_only is not null))`;

/** For a select from `venues`: the options that it lists, and who says so. */
export const dietOptionsColumn = sql`json_build_object(
  'flags', venues.dietary, 'source', venues.dietary_source) as "dietOptions"`;
