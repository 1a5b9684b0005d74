import type { Context } from '../../platform/services';
import { rankingIndex } from './live';
import { loadVenues } from './load';
import { VenueIndex, type IndexedVenue } from './venue-index';

/**
 * Resolves to a lookup of these venues. They come from the database where the index has yet to
 * hear of them, and inside a transaction, which may have changed them.
 */
export async function indexedVenues(
  { services, db }: Context,
  venueIds: readonly string[],
): Promise<(venueId: string) => IndexedVenue | undefined> {
  const shared = rankingIndex(services);
  const own = new VenueIndex();
  const inTransaction = db !== services.db;
  await loadVenues(
    db,
    own,
    venueIds.filter((id) => inTransaction || !shared.get(id)),
  );
  return (venueId) => own.get(venueId) ?? shared.get(venueId);
}
