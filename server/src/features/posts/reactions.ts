import { api } from '@food/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { personColumns, personOf } from '../../domain/people/people';
import { newId } from '../../platform/db/columns';
import { only, pageLimit, statement } from '../../platform/db/database';
import { comments, likes, notifications, posts, users } from '../../platform/db/schema';
import { lockRows } from '../../platform/db/locks';
import { recounting } from '../../domain/counters/recount';
import { read, write, type Reading, type Writing } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { forbidden, found } from '../../http/refusal';
import { screenText } from '../../domain/moderation/screening';
import { notify } from '../../domain/notifications/notify';
import { awardPoints, reversePoints } from '../../domain/points/ledger';
import { postVisible } from './rows';
import { commentShown } from './shown-comments';

const visibleById = statement((db) =>
  db
    .select({ authorId: posts.authorId, likeCount: posts.likeCount })
    .from(posts)
    .where(and(eq(posts.id, sql.placeholder('id')), postVisible)),
);

async function subject(
  { db, viewer }: Reading,
  id: string,
): Promise<{ authorId: string; likeCount: number }> {
  const [post] = await visibleById(db).execute({ id, viewerId: viewer.id });
  return found(post, 'post');
}

async function setLike(
  writing: Writing,
  postId: string,
  liked: boolean,
): Promise<{ liked: boolean; likeCount: number }> {
  const { db, viewer, now } = writing;
  await lockRows(db, posts, [postId]);
  const { authorId } = await subject(writing, postId);
  const like = { postId, authorId: viewer.id, createdAt: now };
  const own = and(eq(likes.authorId, viewer.id), eq(likes.postId, postId));
  const changed = await recounting(writing, [[likes, own]], () =>
    liked
      ? db.insert(likes).values(like).onConflictDoNothing().returning()
      : db.delete(likes).where(own).returning(),
  );
  if (!liked) {
    const { type, actorId } = notifications;
    await db
      .delete(notifications)
      .where(and(eq(notifications.postId, postId), eq(type, 'like'), eq(actorId, viewer.id)));
  } else if (changed.length > 0) {
    await notify(writing, [authorId], { type: 'like', actorId: viewer.id, postId });
  }
  return { liked, likeCount: (await subject(writing, postId)).likeCount };
}

export const likePost = write(api.likePost, (writing, { params }) =>
  setLike(writing, params.id, true),
);
export const unlikePost = write(api.unlikePost, (writing, { params }) =>
  setLike(writing, params.id, false),
);

const commentPage = statement((db) =>
  db
    .select({ comment: comments, author: personColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments.postId, sql.placeholder('id')),
        sql`(${comments.createdAt}, ${comments.id})
          < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`,
        commentShown,
      ),
    )
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(pageLimit),
);

export const postComments = read(api.postComments, async (reading, { params, query }) => {
  await subject(reading, params.id);
  const values = { ...params, ...timeCursor(query.cursor), viewerId: reading.viewer.id };
  const rows = await commentPage(reading.db).execute({ ...values, rows: query.limit + 1 });
  const { items, nextCursor } = cutPage(rows, query.limit, ({ comment }) => timeKeyOf(comment));
  return {
    items: items.map(({ comment, author }) => ({
      ...comment,
      author: personOf(author),
      hidden: comment.status === 'hidden',
      createdAt: comment.createdAt.toISOString(),
    })),
    nextCursor,
  };
});

export const addComment = write(api.addComment, async (writing, { params, body }) => {
  const { db, viewer, now } = writing;
  await lockRows(db, posts, [params.id]);
  const post = await subject(writing, params.id);
  const comment = { id: newId(), postId: params.id, authorId: viewer.id, text: body.text };
  await recounting(writing, [[comments, eq(comments.id, comment.id)]], () =>
    db.insert(comments).values({ ...comment, createdAt: now }),
  );
  const earned = await awardPoints(writing, 'comment', comment.id);
  const hidden = await screenText(writing, { targetType: 'comment', targetId: comment.id }, [
    body.text,
  ]);
  await notify(writing, [post.authorId], {
    type: 'comment',
    actorId: viewer.id,
    postId: params.id,
    commentId: comment.id,
  });
  const author = only(await db.select(personColumns).from(users).where(eq(users.id, viewer.id)));
  return { ...comment, author: personOf(author), hidden, createdAt: now.toISOString(), earned };
});

export const deleteComment = write(api.deleteComment, async (writing, { params: { id } }) => {
  const { db, viewer } = writing;
  const target = eq(comments.id, id);
  const [row] = await db
    .select({ authorId: comments.authorId, hostId: posts.authorId, postId: posts.id })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(target);
  const { authorId, hostId, postId } = found(row, 'comment');
  if (viewer.id !== authorId && viewer.id !== hostId) {
    throw forbidden("Only its author, or the post's, can delete a comment.");
  }
  await lockRows(db, users, [authorId]);
  await lockRows(db, posts, [postId]);
  await recounting(writing, [[comments, target]], () => db.delete(comments).where(target));
  await reversePoints(writing, authorId, id);
  return {};
});
