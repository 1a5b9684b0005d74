import { api, type Answer, type Api, type NewPost } from '@food/core';
import { and, eq } from 'drizzle-orm';
import { newId } from '../../platform/db/columns';
import { comments, dishes, posts, venues } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import { lockRows } from '../../platform/db/locks';
import { recounting } from '../../domain/counters/recount';
import { addDishNamed } from '../../domain/dishes/add-dish';
import { preparedWrite, write, type Writing } from '../../http/endpoint';
import { forbidden, invalid } from '../../http/refusal';
import { attachMedia, detachMedia } from '../../domain/media/attach';
import { screenText } from '../../domain/moderation/screening';
import { awardPoints, reversePointsOf } from '../../domain/points/ledger';
import { visiblePost } from './rows';
import { shortenThread } from './thread';

async function checkSubject({ db }: Writing, { venueId, dishId }: NewPost): Promise<void> {
  if (!(await db.$count(venues, and(eq(venues.id, venueId), venueVisible(venues.id))))) {
    throw invalid({ venueId: 'This place is no longer listed. Choose another.' });
  }
  if (
    dishId &&
    !(await db.$count(
      dishes,
      and(eq(dishes.id, dishId), eq(dishes.venueId, venueId), eq(dishes.status, 'visible')),
    ))
  ) {
    throw invalid({ dishId: "That dish is not on this place's menu." });
  }
}

export async function publishPost(
  writing: Writing,
  body: NewPost & { stars?: number },
): Promise<Answer<Api['createPost']>> {
  const { db, viewer, now } = writing;
  await checkSubject(writing, body);
  const { venueId, dishName } = body;
  const dishId = body.dishId ?? (dishName && (await addDishNamed(writing, venueId, dishName)).id);
  const id = newId();
  await recounting(writing, [[posts, eq(posts.id, id)]], () =>
    db.insert(posts).values({ ...body, dishId, id, authorId: viewer.id, createdAt: now }),
  );
  const photos = await attachMedia(writing, { postId: id }, body.photoPaths, 'photoPaths');
  const photoLooks = photos.map(({ width, height, blurhash }) => ({ width, height, blurhash }));
  await db.update(posts).set({ photoLooks }).where(eq(posts.id, id));
  const earned = await awardPoints(writing, 'post', id);
  const post = await visiblePost(writing, id);
  const hidden = await screenText(writing, { targetType: 'post', targetId: id }, [body.caption]);
  return { ...post, ...(hidden && { hidden }), earned };
}

export const createPost = write(api.createPost, (writing, { body }) => publishPost(writing, body));

export const editCaption = write(api.editCaption, async (writing, { params, body }) => {
  const post = await visiblePost(writing, params.id);
  if (post.author.id !== writing.viewer.id) throw forbidden('Only its author can edit a post.');
  if (post.hidden) throw forbidden("A hidden post can't be edited.");
  if (post.caption === body.caption) return post;
  const change = { caption: body.caption, edited: true };
  await writing.db.update(posts).set(change).where(eq(posts.id, post.id));
  const hidden = await screenText(writing, { targetType: 'post', targetId: post.id }, [
    body.caption,
  ]);
  return { ...post, ...change, ...(hidden && { hidden }) };
});

/** An author can also delete a post that is hidden. */
export const deletePost = preparedWrite(
  api.deletePost,
  (reading, { params }) => shortenThread(reading, params.id),
  async (writing, { params: { id } }) => {
    const { db, viewer } = writing;
    const own = and(eq(posts.id, id), eq(posts.authorId, viewer.id));
    // The lock keeps out a comment whose points would otherwise outlive it.
    await lockRows(db, posts, [id]);
    if (!(await db.$count(posts, own))) {
      await visiblePost(writing, id);
      throw forbidden('Only its author can delete a post.');
    }
    const thread = await db
      .select({ id: comments.id, authorId: comments.authorId })
      .from(comments)
      .where(eq(comments.postId, id));
    await reversePointsOf(writing, [...thread, { id, authorId: viewer.id }]);
    await detachMedia(writing, { postId: id });
    await recounting(writing, [[posts, own]], () => db.delete(posts).where(own));
    return {};
  },
);
