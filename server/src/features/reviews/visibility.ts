import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { voteShown } from '../../domain/counters/definitions';
import { reviews, type ratings } from '../../platform/db/schema';
import { personVisible, reviewReader } from '../../platform/db/visibility';

const viewerId = sql.placeholder('viewerId');

interface Options {
  /** A list of one venue passes its id, so that the venue is looked up once and not for each row. */
  venueId?: SQLWrapper;
  /** The viewer's own lists also hold what was hidden after reports. */
  withOwnHidden?: boolean;
}

/** Which ratings or reviews the placeholder `viewerId` is shown. */
export function shownToViewer(
  table: typeof ratings | typeof reviews,
  { venueId = table.venueId, withOwnHidden }: Options,
): SQL {
  const notHidden = table === reviews ? sql`${reviews.status} = 'visible'` : voteShown;
  return sql`(${withOwnHidden ? sql`${table.authorId} = ${viewerId} or ` : sql``}${notHidden})
    and (select place.status = 'visible' from venues place where place.id = ${venueId})
    and ${table.authorId} is distinct from
      (select place.owner_id from venues place where place.id = ${venueId})
    and ${personVisible(withOwnHidden ? viewerId : reviewReader(viewerId, venueId), table.authorId)}`;
}
