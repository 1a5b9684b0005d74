import { fieldMessages, mediaFileParams, mediaFileQuery, type MediaPurpose } from '@food/core';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { authenticate } from '../../http/viewer';
import { sqlStatement } from '../../platform/db/database';
import { dishes, media, mediaUses, posts, reviews } from '../../platform/db/schema';
import { itemVisible, personVisible, venueVisible } from '../../platform/db/visibility';
import { found, invalid, notFound } from '../../http/refusal';
import { contextOf, type Context, type Services } from '../../platform/services';
import { pdfKey, photoKey } from '../../domain/media/files';
import { isCarried } from '../../domain/media/sweep';

const CACHE_SECONDS = 7 * 24 * 60 * 60;

interface FileAccess {
  ownerId: string;
  purpose: MediaPurpose;
  /** Its owner is in good standing, and it is new or on a record that anyone may see. */
  shown: boolean;
}

const onVisibleRecord = sql`exists (select from ${mediaUses}
  left join ${posts} on ${posts.id} = ${mediaUses.postId}
  left join ${reviews} on ${reviews.id} = ${mediaUses.reviewId}
  left join ${dishes} on ${dishes.id} = ${mediaUses.dishId}
  where ${mediaUses.path} = ${media.path} and case
    when ${posts.id} is not null then ${itemVisible(null, posts)}
    when ${reviews.id} is not null then ${itemVisible(null, reviews)}
    when ${dishes.id} is not null then ${dishes.status} = 'visible' and ${venueVisible(dishes.venueId)}
    when ${mediaUses.venueId} is not null then ${venueVisible(mediaUses.venueId)}
    else true end)`;

const fileAccessOf = sqlStatement<FileAccess>(sql`
  select ${media.ownerId} as "ownerId", ${media.purpose},
    ${personVisible(null, media.ownerId)} and (${media.expiresAt} is not null or ${onVisibleRecord}) as shown
  from ${media}
  where ${media.path} = ${sql.placeholder('path')} and ${media.ownerId} is not null
    and (${media.expiresAt} > ${sql.placeholder('now')} or ${isCarried})`);

/** Refuses whoever may not read a file, and otherwise says how it may be cached. */
async function admit(
  context: Context,
  path: string,
  authorization: string | undefined,
): Promise<string> {
  const [row] = await fileAccessOf(context.db, { path, now: context.now.toISOString() });
  const { ownerId, purpose, shown } = found(row, 'file');
  if (purpose === 'photo' && shown) return `private, max-age=${CACHE_SECONDS}, immutable`;
  if (purpose === 'photo' && !authorization) throw notFound('file');
  const viewer = await authenticate(context, authorization);
  const isClaimant = purpose === 'proof' && viewer.id === ownerId;
  if (!isClaimant && viewer.role !== 'moderator') throw notFound('file');
  return 'no-store';
}

export function mountFiles(app: FastifyInstance, services: Services): void {
  const schema = {
    summary: 'A photo as WebP, with no token; a proof, for its claimant and moderators',
    params: mediaFileParams,
    querystring: mediaFileQuery,
  };
  app.get('/v1/media/*', { schema }, async (request, reply) => {
    const path = found(mediaFileParams.safeParse(request.params).data, 'file')['*'];
    const query = mediaFileQuery.safeParse(request.query);
    if (query.error) throw invalid(fieldMessages(query.error));
    const caching = await admit(contextOf(services), path, request.headers.authorization);
    const isPdf = path.endsWith('.pdf');
    const key = isPdf ? pdfKey(path) : photoKey(path, query.data.size);
    const file = found(await services.media.read(key), 'file');
    return reply
      .type(isPdf ? 'application/pdf' : 'image/webp')
      .headers({
        'cache-control': caching,
        'x-content-type-options': 'nosniff',
        'cross-origin-resource-policy': 'cross-origin',
        // A PDF is kept as it came and can hold scripts, so it never opens as a page of ours.
        ...(isPdf && { 'content-disposition': 'attachment; filename="proof.pdf"' }),
      })
      .send(file);
  });
}
