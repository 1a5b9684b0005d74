import { api } from '@food/core';
import { addDish, addVenue } from './places';
import { upload } from './posts';
import { tagDish } from './reviews';

export const PROOF_PDF = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n');

/** `community` may be null for a diner of the browser tests, who uploads for themselves. */
export async function claimVenue(community, diner, venue) {
  const proofPath = community
    ? await upload(community, diner, { bytes: PROOF_PDF, purpose: 'proof' })
    : await diner.upload(PROOF_PDF, 'proof');
  return diner.call(api.claimVenue, { params: { id: venue.id }, body: { proofPath } });
}

export function decideClaim(moderator, { id }, decision = 'approve') {
  return moderator.call(api.decideClaim, { params: { id }, body: { decision } });
}

/** The body of a live offer for everyone, from long ago until far ahead. */
export function offerBody(given = {}) {
  const period = { startsAt: '2020-01-01T00:00:00Z', endsAt: '2100-01-01T00:00:00Z' };
  return { title: 'Free iced tea', text: '', ...period, minMatch: 0, status: 'live', ...given };
}

export function addOffer(owner, venue, given = {}) {
  return owner.call(api.createOffer, { params: { id: venue.id }, body: offerBody(given) });
}

/** A venue with a new owner, whose claim `moderator` approved. `people.diner` makes diners. */
export async function ownedVenue(people, moderator, given = {}) {
  const owner = await people.diner();
  const venue = await addVenue(owner, given);
  await decideClaim(moderator, await claimVenue(people.app ? people : null, owner, venue));
  return { owner, venue, params: { id: venue.id } };
}

/** Tastes by their match with a venue after `makeTasted`. */
export const MATCHING = { 65: [5, 5, 5, 0, 0, 0], 80: [5, 5, 5, 5, 2, 0] };

export async function makeTasted(people, owner, venue) {
  const dish = await addDish(owner, venue);
  await tagDish(people, dish, [Array(6).fill(5), Array(6).fill(5), Array(6).fill(4)]);
  return dish;
}
