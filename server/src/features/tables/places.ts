import {
  api,
  matchOfVenue,
  type DietaryFlag,
  type DishRef,
  type OpenState,
  type PersonsMatch,
  type TablePerson,
  type tablePlacesQuery,
  type TablePlace,
} from '@food/core';
import type { z } from 'zod';
import { venueCards } from '../../domain/cards/cards';
import { bestDishFor, dishRefOf } from '../../domain/cards/matches';
import { openState } from '../../domain/hours';
import {
  allOf,
  chosenFilters,
  everywhere,
  IN_BUSINESS,
  pageOfIds,
  rankingIndex,
  rankVenues,
  scorersFor,
  TASTED,
  type Filter,
  type IndexedVenue,
  type Scope,
  type VenueScorer,
} from '../../domain/ranking';
import { ABOVE_ANY_SCORE, forEveryone } from '../../domain/tables/scorer';
import { read, type Reading } from '../../http/endpoint';
import { pinOf } from '../places/pin';
import { tableFor, type SeenTable } from './access';
import { partyOf, tastesOf } from './party';
import { talliesOf, type Tally } from './votes';

/** Distances are from the table's own point, so that everyone sees one order. */
export function scopeOfTable({ table, city }: SeenTable): Scope {
  const position = pinOf(table);
  if (city) return { reach: { cityId: city.id }, origin: position ?? pinOf(city) };
  return { reach: position && { around: position }, origin: position };
}

function openAt({ hours, city }: IndexedVenue, at: Date): OpenState {
  return openState({ hours, timeZone: city.timeZone, country: city.country }, at);
}

export async function filterOfTable(
  reading: Reading,
  seen: SeenTable,
  query: Omit<z.output<typeof tablePlacesQuery>, 'limit'>,
): Promise<Filter> {
  const { at } = seen.table;
  return allOf(
    IN_BUSINESS,
    query.tastedOnly && TASTED,
    (await chosenFilters(reading, query, scopeOfTable(seen).origin)).venues,
    query.skipClosed && at && { confirmVenue: (venue) => openAt(venue, at) !== 'closed' },
  );
}

/** The part of a ranking that holds the places with votes, wherever they are. */
export function byVotes(
  { services }: Reading,
  seen: SeenTable,
  party: TablePerson[],
  tallies: Map<string, Tally>,
): { scope: Scope; among: IndexedVenue[]; scorer: VenueScorer } {
  const together = forEveryone(tastesOf(party));
  return {
    scope: everywhere(scopeOfTable(seen).origin),
    among: [...tallies.keys()].flatMap((id) => rankingIndex(services).get(id) ?? []),
    scorer: (venue) => (tallies.get(venue.id)?.count ?? 0) * ABOVE_ANY_SCORE + together(venue, 0),
  };
}

function dishFor(theirs: DishRef): PersonsMatch['dishForThem'] {
  const { match, diet, dietSources, conflicts } = theirs;
  return { match, diet, dietSources, conflicts };
}

function matchesAt(
  { viewer }: Reading,
  venue: IndexedVenue,
  party: TablePerson[],
  filteredBy: DietaryFlag[],
): PersonsMatch[] {
  const tags = venue.menu.tasted().map((at) => venue.menu.tags(at));
  return party.map(({ id, name, handle, taste }) => {
    const { match, fit } = matchOfVenue(taste, venue, tags);
    const dish =
      taste && bestDishFor({ ...taste, dietary: [...taste.dietary, ...filteredBy] }, venue);
    return {
      personId: id,
      name,
      rough: handle === null,
      ...match,
      fit,
      dish: dish ? dishRefOf(viewer, dish) : null,
      dishForThem: dish ? dishFor(dishRefOf({ taste }, dish)) : null,
    };
  });
}

/** The cards of these venues, with everyone's match. A dish heeds a filter's needs too. */
export async function placeCards(
  reading: Reading,
  seen: SeenTable,
  party: TablePerson[],
  venueIds: string[],
  dietary: DietaryFlag[] = [],
): Promise<TablePlace[]> {
  const { at } = seen.table;
  const cards = await venueCards(reading, venueIds, scopeOfTable(seen).origin, { dietary });
  return cards.flatMap((card) => {
    const venue = rankingIndex(reading.services).get(card.id);
    if (!venue) return [];
    const matches = matchesAt(reading, venue, party, dietary);
    const percents = matches.flatMap(({ percent }) => percent ?? []);
    const lowest = percents.length > 0 ? Math.min(...percents) : null;
    return Object.assign(card, { lowest, matches, openThen: at && openAt(venue, at) });
  });
}

export const tablePlaces = read(api.tablePlaces, async (reading, { params, query }) => {
  const { sort = 'match' } = query;
  const seen = await tableFor(reading, params.id, 'seated');
  const party = await partyOf(reading, seen.table);
  const ranking = {
    scope: scopeOfTable(seen),
    scorer: sort === 'match' ? forEveryone(tastesOf(party)) : scorersFor(sort, null).venue,
    filter: await filterOfTable(reading, seen, query),
    ...(query.voted && byVotes(reading, seen, party, await talliesOf(reading, params.id))),
  };
  const { items, nextCursor } = pageOfIds(query, (window) =>
    rankVenues(rankingIndex(reading.services), { ...ranking, ...window }),
  );
  return { items: await placeCards(reading, seen, party, items, query.dietary), nextCursor };
});
