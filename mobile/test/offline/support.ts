import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { useToast } from '@/stores/toast';

export const VENUE_ID = '11111111-1111-4111-8111-111111111111';

export function venue(id, percent = 80) {
  return {
    id,
    name: `Venue ${id}`,
    match: { percent, estimate: false },
    fit: { capped: false, gap: null, unconfirmed: [] },
    photoPath: null,
    distanceMeters: null,
    avgRating: null,
    ratingCount: 0,
    reviewCount: 0,
    kind: 'restaurant',
    cuisines: ['thai'],
    city: 'Lisbon',
    cityId: '1',
    country: 'PT',
    open: 'unknown',
    openChange: null,
    cuisinesGuessed: false,
    priceBand: null,
    closedDown: false,
    wanted: false,
    bestDish: null,
    myRating: null,
    recommendedByMe: false,
    sample: false,
  };
}

export const page = (items, nextCursor = null) => ({ items, nextCursor });

export const toast = () => useToast.getState().toast?.message;

/** A photo as the picker leaves it: in the cache folder. */
export function pickedPhoto(bytes) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(bytes);
  return { uri: file.uri };
}

/** A handler whose answers the test gives, one request at a time. */
export function held() {
  const waiting = [];
  const handler = () => new Promise((resolve) => waiting.push(resolve));
  return Object.assign(handler, { waiting, release: (answer) => waiting.shift()(answer) });
}
