import { closeness, fromValues, toValues, type Review, type VenueRef } from '@food/core';
import { sql } from 'drizzle-orm';
import { personColumns, personOf, type UserRow } from '../../domain/people/people';
import type { Viewer } from '../../http/viewer';
import { reviews, users } from '../../platform/db/schema';
import { replyVisible } from '../../platform/db/visibility';
import { dishRefColumns, dishRefOf, venueRefs, type DishFacts } from '../../domain/cards/cards';
import type { Reading } from '../../http/endpoint';
import { helpfulColumns } from './helpful';
import type { Target } from './target';

const ownColumns = {
  id: reviews.id,
  stars: reviews.stars,
  text: reviews.text,
  tasteTags: reviews.tasteTags,
  photoPaths: reviews.photoPaths,
  ownerReply: sql<string | null>`case when reviews.owner_reply is not null
    and ${replyVisible(sql.placeholder('viewerId'))} then reviews.owner_reply end`,
  replyStatus: reviews.replyStatus,
  status: reviews.status,
  editedAt: reviews.editedAt,
  createdAt: reviews.createdAt,
};

/** For a select from reviews that joins their authors and, on the left, their dishes. It needs `viewerId`. */
export const reviewColumns = {
  ...ownColumns,
  ...helpfulColumns,
  removed: sql<boolean>`case when reviews.status = 'hidden' then exists (select from report_cases
    where report_cases.target_id = reviews.id and report_cases.target_type = 'review'
      and report_cases.status = 'upheld') else false end`,
  author: { ...personColumns, taste: users.taste },
  dish: dishRefColumns,
};

export interface ReviewRow extends Pick<typeof reviews.$inferSelect, keyof typeof ownColumns> {
  removed: boolean;
  helpfulCount: number;
  foundHelpful: boolean;
  author: Pick<UserRow, keyof typeof reviewColumns.author>;
  dish: DishFacts | null;
}

export function reviewOf(
  viewer: Viewer,
  row: ReviewRow,
  venue: Pick<VenueRef, 'id' | 'fit'>,
): Review {
  const { id, stars, text, ownerReply, author, dish } = row;
  return {
    id,
    stars,
    text,
    ownerReply,
    replyHidden: ownerReply !== null && row.replyStatus === 'hidden',
    author: personOf(author),
    similarity: viewer.taste && author.taste && closeness(toValues(viewer.taste), author.taste, 1),
    venueId: venue.id,
    dish: dish && dishRefOf(viewer, dish),
    tasteTags: row.tasteTags && fromValues(row.tasteTags),
    photoPaths: row.photoPaths,
    edited: row.editedAt !== null,
    hidden: row.status === 'hidden',
    removed: row.removed,
    helpfulCount: row.helpfulCount,
    foundHelpful: row.foundHelpful,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function venueRefOf(reading: Reading, { venue }: Target): Promise<VenueRef> {
  return (await venueRefs(reading, [venue.id]))(venue);
}
