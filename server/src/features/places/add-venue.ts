import { api, nameKey } from '@food/core';
import { only } from '../../platform/db/database';
import { venues } from '../../platform/db/schema';
import { preparedWrite } from '../../http/endpoint';
import { attachMedia } from '../../domain/media/attach';
import { screenAtCommit } from '../../domain/moderation/screening';
import { chooseCity, keepCities } from './city-choice';
import { nearAddress } from './geocode/near-address';
import { pinOf } from './pin';
import { savedVenue } from './stored-venue';
import { refuseTwin } from './twins';
import { reportedFlags } from '../../domain/diet/venue-flags';

export const addVenue = preparedWrite(
  api.createVenue,
  ({ db }, { body }) => chooseCity(db, body),
  async (writing, { body }, city) => {
    const { db, viewer, now } = writing;
    const draft = {
      name: body.name,
      nameKey: nameKey(body.name),
      kind: body.kind,
      ...pinOf(body),
      pinRough: pinOf(body) !== null && body.pinRough === true,
      address: body.address,
      nearAddress: body.address ? null : await nearAddress(db, pinOf(body)),
      cityId: city.id,
      cuisines: body.cuisines,
      ...reportedFlags(body.dietary ?? [], viewer.id),
      photoPaths: [...new Set(body.photoPaths)],
      createdBy: viewer.id,
      createdAt: now,
    };
    await refuseTwin(db, draft, body.differentPlace === true);
    await keepCities(db, [city]);
    const venue = only(await db.insert(venues).values(draft).returning());
    await attachMedia(writing, { venueId: venue.id }, venue.photoPaths, 'photoPaths');
    screenAtCommit(writing, { targetType: 'venue', targetId: venue.id }, [body.name, body.address]);
    return savedVenue(writing, venue.id);
  },
);
