import {
  api,
  dayAfter,
  dayIn,
  MIN_VIEWERS,
  startOfDayIn,
  STATISTICS_DAYS,
  type Activity,
} from '@food/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { only, sqlStatement } from '../../platform/db/database';
import { reviews, venueViews } from '../../platform/db/schema';
import { notByOwner, personVisible } from '../../platform/db/visibility';
import { reviewCounted } from '../../domain/counters/definitions';
import { saversOf } from '../../domain/lists/saves';
import { read } from '../../http/endpoint';
import { ownedVenue } from './owned';

const given = sql.placeholder;
const firstDay = sql`${given('firstDay')}::date`;
const dayStarts = sql`${given('dayStarts')}::timestamptz[]`;

const views = sql`from ${venueViews} where ${venueViews.venueId} = ${given('id')}
  and ${venueViews.day} >= ${firstDay} and ${personVisible(null, venueViews.userId)}
  and ${notByOwner({ authorId: venueViews.userId, venueId: venueViews.venueId })}`;

/** An object of counts, whose keys number the days from 1. */
function countsBy(dayNumber: SQL, rows: SQL): SQL {
  return sql`(select coalesce(json_object_agg(number, count), '{}')
    from (select ${dayNumber} as number, count(*) ${rows} group by 1) counts)`;
}

function madeEachDay(source: SQLWrapper, time: SQLWrapper, counted: SQL): SQL {
  return countsBy(
    sql`width_bucket(${time}, ${dayStarts})`,
    sql`from ${source} where ${time} >= (${dayStarts})[1] and ${counted}`,
  );
}

const saves = madeEachDay(
  sql`${saversOf(given('id'))} saver`,
  sql`saver.saved_at`,
  sql`${personVisible(null, sql`saver.author_id`)}
    and ${notByOwner({ authorId: sql`saver.author_id`, venueId: sql`${given('id')}` })}`,
);

type Counts = Record<keyof Activity, Record<number, number>> & {
  viewers: number;
  averageMatch: number | null;
};

// Each viewer weighs the same in the average, however often they came.
const countActivity = sqlStatement<Counts>(sql`select
    ${countsBy(sql`${venueViews.day} - ${firstDay} + 1`, views)} as views,
    ${saves} as saves,
    ${madeEachDay(reviews, reviews.createdAt, sql`${reviews.venueId} = ${given('id')} and ${reviewCounted}`)} as reviews,
    count(*)::int as viewers,
    case when count(percent) >= ${sql.raw(String(MIN_VIEWERS))}
      then round(avg(percent))::int end as "averageMatch"
  from (select avg(${venueViews.matchAtView}) as percent ${views} group by ${venueViews.userId}) each_viewer`);

export const venueStatistics = read(api.venueStatistics, async (reading, { params: { id } }) => {
  const { timeZone } = await ownedVenue(reading, id);
  const today = dayIn(timeZone, reading.now);
  const span = Array.from({ length: STATISTICS_DAYS }, (_, index) =>
    dayAfter(today, index + 1 - STATISTICS_DAYS),
  );
  const starts = span.map((day) => startOfDayIn(timeZone, day).toISOString());
  const counts = only(
    await countActivity(reading.db, { id, firstDay: span[0], dayStarts: starts }),
  );
  const activity = (count: (kind: keyof Activity) => number): Activity => ({
    views: count('views'),
    saves: count('saves'),
    reviews: count('reviews'),
  });
  const days = span.map((day, index) => ({
    day,
    ...activity((kind) => counts[kind][index + 1] ?? 0),
  }));
  return { ...counts, ...activity((kind) => days.reduce((sum, day) => sum + day[kind], 0)), days };
});
