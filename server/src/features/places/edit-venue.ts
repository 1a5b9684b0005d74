import { api, type FactSource, type VenueChanges } from '@food/core';
import { eq } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import { venues } from '../../platform/db/schema';
import { preparedWrite, type Writing } from '../../http/endpoint';
import { forbidden } from '../../http/refusal';
import { attachMedia } from '../../domain/media/attach';
import { screenAtCommit } from '../../domain/moderation/screening';
import { creatorMayCorrect } from '../../domain/venues/rights';
import { changeVenue, cityAfter } from './change-venue';
import { gazetteer } from './gazetteer';
import { assertMayEdit, lockVenue, savedVenue, shownPhotos, type VenueRow } from './stored-venue';
import { editVenueFlags } from '../../domain/diet/venue-flags';

/** In what capacity the viewer makes these changes. */
async function editorOf(
  writing: Writing,
  venue: VenueRow,
  asked: VenueChanges,
): Promise<FactSource> {
  const { db, viewer, now } = writing;
  if (venue.ownerId === viewer.id) return 'owner';
  if (viewer.role === 'moderator') return 'moderator';
  const { corrects } = only(
    await db
      .select({ corrects: creatorMayCorrect(viewer.id, now.toISOString()) })
      .from(venues)
      .where(eq(venues.id, venue.id)),
  );
  if (!corrects) assertMayEdit(writing, venue);
  const { phone, website, priceBand, closedDown } = asked;
  if ([phone, website, closedDown].some((fact) => fact !== undefined)) {
    throw forbidden(
      'A moderator checks a phone number, a website or a closure. Suggest it instead.',
    );
  }
  if (priceBand !== undefined) throw forbidden("Only its owner sets a place's price band.");
  return 'diner';
}

/** The photos of someone who is suspended are not shown to the editor, and so are not theirs to drop. */
async function replacePhotos(writing: Writing, venue: VenueRow, asked: string[]): Promise<void> {
  const shown = await shownPhotos(writing.db, venue.id);
  const unseen = venue.photoPaths.filter((path) => !shown.includes(path));
  const photoPaths = [...new Set([...unseen, ...asked])];
  await attachMedia(writing, { venueId: venue.id }, photoPaths, 'photoPaths');
  await writing.db.update(venues).set({ photoPaths }).where(eq(venues.id, venue.id));
}

export const editVenue = preparedWrite(
  api.editVenue,
  gazetteer,
  async (writing, { params, body }) => {
    const { db } = writing;
    const venue = await lockVenue(writing, params.id);
    const editor = await editorOf(writing, venue, body);
    await editVenueFlags(writing, venue, body);
    if (body.photoPaths) await replacePhotos(writing, venue, body.photoPaths);
    await changeVenue(writing, venue, await cityAfter(db, venue, body), body, editor);
    const fields = (['name', 'address'] as const).filter((field) => body[field] !== venue[field]);
    const written = fields.map((field) => body[field]);
    screenAtCommit(writing, { targetType: 'venue', targetId: venue.id }, written);
    return savedVenue(writing, venue.id);
  },
);
