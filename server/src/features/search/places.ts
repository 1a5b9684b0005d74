import { api, id, type Answer, type SearchQuery } from '@food/core';
import { z } from 'zod';
import { dishCards, venueCards } from '../../domain/cards/cards';
import {
  allOf,
  chosenFilters,
  compareRanks,
  everywhere,
  inMood,
  inScope,
  matchAtLeast,
  rankDishes,
  rankingIndex,
  rankVenues,
  scopeOf,
  scorersFor,
  suggestable,
  type Filter,
  type Rank,
  type Scope,
  type Window,
} from '../../domain/ranking';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import { groupsByFit, type Group } from './name-fit';
import { usuallyFor, type Usually } from './usually';

/**
 * Results come in sections: those in reach and then the others, each by how well the name fits.
 * With a mood, what diners tagged comes before what the dish guide says.
 */
type Section = (window: Window) => Rank[];

const EVERY_NAME: Group = () => ({ filter: {}, candidates: null });
const KIND_OF = { venue: 'venues', dish: 'dishes' } as const;

const resultKey = z
  .tuple([z.int().min(0), z.number(), z.int(), id])
  .transform(([section, score, meters, rowId]) => ({ section, score, meters, id: rowId }));
type Result = z.output<typeof resultKey>;

/** Browsing stays in reach, and so does a search in a given city unless it asks for more. */
function regionsOf(scope: Scope, query: SearchQuery): { scope: Scope; filter?: Filter }[] {
  const goesBeyond = query.q && scope.reach && (query.everywhere || !query.cityId);
  const outOfReach: Filter = { venue: (venue) => !inScope(scope, venue) };
  return [
    { scope },
    ...(goesBeyond ? [{ scope: everywhere(scope.origin), filter: outOfReach }] : []),
  ];
}

async function sectionsOf(
  reading: Reading,
  query: SearchQuery,
  scope: Scope,
  usually: Usually,
): Promise<Section[]> {
  const { q, type, sort, minMatch, mood } = query;
  const { taste } = reading.viewer;
  const index = rankingIndex(reading.services);
  const scorers = scorersFor(sort ?? 'match', taste);
  const suggested = suggestable(reading.viewer);
  const conditions = [
    await chosenFilters(reading, query, scope.origin),
    // What is asked for by name is found, even where it would never be suggested.
    q ? null : { venues: suggested, dishes: suggested },
    minMatch ? matchAtLeast(taste, minMatch) : null,
  ];
  const moods = mood ? [inMood(mood, suggested), ...usually.moodFallbacks] : [null];
  const groups = q ? groupsByFit(index, q, sort !== undefined, usually.servesNamed) : [EVERY_NAME];
  const parts = moods.flatMap((suiting) => groups.map((group) => ({ suiting, group })));
  const kinds = type ? [KIND_OF[type]] : Object.values(KIND_OF);
  return regionsOf(scope, query).flatMap((region) =>
    parts.map(({ suiting, group }): Section => (window) => {
      const ranks = kinds.flatMap((kind) => {
        const { filter: fits, candidates: among } = group(kind);
        const filter = allOf(
          region.filter,
          fits,
          ...[...conditions, suiting].map((each) => each?.[kind]),
        );
        const ranking = { ...window, scope: region.scope, among, filter };
        return kind === 'venues'
          ? rankVenues(index, { ...ranking, scorer: scorers.venue })
          : rankDishes(index, { ...ranking, scorer: scorers.dish });
      });
      return ranks.sort(compareRanks).slice(0, window.size);
    }),
  );
}

function nextResults(sections: Section[], after: Result | null, size: number): Result[] {
  const results: Result[] = [];
  for (const [section, rank] of sections.entries()) {
    if (section < (after?.section ?? 0) || results.length === size) continue;
    const ranks = rank({
      after: section === after?.section ? after : null,
      size: size - results.length,
    });
    results.push(...ranks.map((each) => ({ ...each, section })));
  }
  return results;
}

export const searchPlaces = read(api.search, async (reading, { query }) => {
  const { type, limit } = query;
  const scope = scopeOf(reading, query) ?? everywhere();
  const after = readCursor<Result | null>(query.cursor, resultKey, null);
  const usually = usuallyFor(reading.viewer, query);
  const results = nextResults(await sectionsOf(reading, query, scope, usually), after, limit + 1);
  const page = cutPage(results, limit, (last) => [last.section, last.score, last.meters, last.id]);

  const ids = page.items.map((result) => result.id);
  const index = rankingIndex(reading.services);
  const venueIds = type === 'dish' ? [] : ids.filter((each) => index.get(each));
  const dishIds = ids.filter((each) => !venueIds.includes(each));
  const [venues, dishes] = await Promise.all([
    venueCards(reading, venueIds, scope.origin, { dietary: query.dietary }),
    dishCards(reading, dishIds, scope.origin),
  ]);
  const isFar = (venueId: string): boolean => {
    const venue = index.get(venueId);
    return !scope.reach || !venue || !inScope(scope, venue);
  };
  const cards: Answer<typeof api.search>['items'] = [
    ...venues.map((card) => {
      const venue = index.get(card.id);
      const likelyDish = venue ? usually.atVenue(venue) : null;
      return { ...card, type: 'venue' as const, far: isFar(card.id), likelyDish };
    }),
    ...dishes.map((card) => ({
      ...card,
      type: 'dish' as const,
      far: isFar(card.venue.id),
      city: index.get(card.venue.id)?.city.name ?? '',
    })),
  ];
  return {
    ...page,
    items: cards.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id)),
  };
});
