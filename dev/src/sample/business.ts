import { api } from '@food/core';
import { addDays } from 'date-fns/addDays';
import { saveMedia } from '../../../server/src/domain/media/files';
import { contextOf } from '../../../server/src/platform/services';
import type { Member } from './members';
import { PROOF_PICTURE } from './pictures';
import type { Place, Stage } from './stage';
import * as voices from './voices';

// The owner's and the moderator's parts of the story.

const STARS = [4, 3, 5, 4, 5, 5, 2];

/** Resolves to the claim's id. */
export async function claim(stage: Stage, claimant: Member, { id }: Place): Promise<string> {
  const proof = await stage.pictures(PROOF_PICTURE);
  const proofPath = await saveMedia(contextOf(stage.services), claimant.id, proof, 'proof');
  return (await claimant.call(api.claimVenue, { params: { id }, body: { proofPath } })).id;
}

export async function takeOver(stage: Stage, place: Place): Promise<void> {
  const { owner, moderator } = stage.cast;
  const params = { id: await claim(stage, owner, place) };
  await moderator.call(api.decideClaim, { params, body: { decision: 'approve' } });
}

/** One day's views, for the owner's statistics. */
export async function lookIn({ cast, dice }: Stage, { id }: Place): Promise<void> {
  for (const viewer of cast.some(dice.below(4), cast.owner)) {
    await viewer.call(api.recordView, { params: { id } });
  }
}

/** The printed diner saves and reviews the owner's place, and so hears of a reply and an offer. */
export async function courtDiners({ services, cast }: Stage, { id }: Place): Promise<void> {
  const { owner, diner } = cast;
  const params = { id };
  await diner.call(api.switchNotifications, { body: { offer: true } });
  await diner.call(api.recommend, { params: { venueId: id }, body: { note: voices.NOTES[0] } });
  await diner.call(api.reviewVenue, { params, body: { stars: 5, text: voices.PRAISE } });
  for (const [at, member] of cast.everyone.slice(-10).entries()) {
    await member.call(api.rateVenue, { params, body: { stars: STARS[at] ?? 5 } });
  }

  const { items } = await owner.call(api.venueReviews, { params, query: { sort: 'newest' } });
  for (const [at, text] of voices.REPLIES.entries()) {
    const review = items[at * 2];
    if (review) await owner.call(api.replyToReview, { params: { id: review.id }, body: { text } });
  }

  const now = services.clock();
  for (const { days, ...offer } of voices.OFFERS) {
    const period = { startsAt: now.toISOString(), endsAt: addDays(now, days).toISOString() };
    await owner.call(api.createOffer, { params, body: { ...offer, ...period } });
  }
}

/** Leaves the moderator a comment that three reports have hidden, a review and a venue. */
export async function raiseReports({ cast }: Stage, place: Place): Promise<void> {
  const { regular, diner, everyone } = cast;
  const [spammer, ...reporters] = everyone.slice(-4);
  const [post] = (await diner.call(api.userPosts, { params: regular, query: {} })).items;
  const [review] = (await diner.call(api.venueReviews, { params: place, query: {} })).items.filter(
    ({ author }) => author.id === regular.id,
  );
  if (!spammer || !post || !review) throw new Error('The sample has nothing to report');
  const comment = await spammer.call(api.addComment, { params: post, body: { text: voices.SPAM } });
  const targets = [
    ['comment', comment.id, reporters],
    ['review', review.id, reporters.slice(0, 1)],
    ['venue', place.id, reporters.slice(1, 2)],
  ] as const;
  for (const [targetType, targetId, by] of targets) {
    for (const [at, reporter] of by.entries()) {
      const reason = voices.REASONS[targetType][at] ?? '';
      await reporter.call(api.createReport, { body: { targetType, targetId, reason } });
    }
  }
}
