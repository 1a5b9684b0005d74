import { sql } from 'drizzle-orm';
import { commentOnPost, personVisible } from '../../platform/db/visibility';

const viewerId = sql.placeholder('viewerId');

/** For a select from `comments`. An author still sees their own when it is hidden. */
export const commentShown = sql`(comments.status = 'visible' or comments.author_id = ${viewerId})
  and ${personVisible(viewerId, sql`comments.author_id`)} and ${commentOnPost}`;

const seesOtherwise = sql`exists (select from blocks where blocker_id = ${viewerId})
  or exists (select from blocks where blocked_id = ${viewerId})
  or exists (select from comments where author_id = ${viewerId} and status = 'hidden')`;

/** For a select from `posts`: the length of the list that the viewer would open. */
export const shownCommentCount = sql<number>`case when ${seesOtherwise}
  then (select count(*)::int from comments where comments.post_id = posts.id and ${commentShown})
  else posts.comment_count end`;
