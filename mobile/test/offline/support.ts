import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { useToast } from '@/stores/toast';
import { venueCard } from '@/test/match/fixtures';

export const VENUE_ID = '11111111-1111-4111-8111-111111111111';

export const venue = (id, percent = 80) =>
  venueCard({ id, name: `Venue ${id}`, match: { percent, estimate: false }, distanceMeters: null });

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
