import { api, dishPercent, fold, id, type Answer } from '@food/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { rowsOf, type Db } from '../db/database';
import { searchWords } from '../db/schema';
import { dishCards, venueCards } from '../discovery/cards';
import { venueMatcher } from '../discovery/matches';
import { originOf } from '../discovery/scope';
import { read } from '../http/endpoint';
import { cutPage, FIRST_ID, readCursor } from '../http/paging';
import { invalid } from '../http/refusal';
import { lexeme, mayHaveTypo, spellingsOf, termsOf, withinOneTypo } from './terms';

interface Candidate {
  id: string;
  /** 0 for the very name, 1 for its words or their starts, 2 with a typo. */
  tier: number;
  tagCount: number | null;
  tagSums: number[] | null;
}

const KINDS = ['venue', 'dish'] as const;
const resultKey = z.tuple([z.number(), id]);

/** For each typed word, the known words that are one typo away. */
async function corrections(db: Db, terms: string[]): Promise<string[][]> {
  const spellings = terms.filter(mayHaveTypo).flatMap(spellingsOf);
  const known = await db
    .select({ word: searchWords.word })
    .from(searchWords)
    .where(sql`${searchWords.spellings} && ${sql.param(spellings)}::text[]`);
  return terms.map((term) =>
    known.map(({ word }) => word).filter((word) => mayHaveTypo(term) && withinOneTypo(term, word)),
  );
}

export const searchPlaces = read(api.search, async (reading, { query }) => {
  const { db, viewer } = reading;
  const terms = termsOf(query.q);
  if (terms.length === 0) throw invalid({ q: 'Type a letter or a digit to search.' });
  const cityId = query.cityId ?? null;
  const textQuery = (alternatives: string[][]): string =>
    (query.type ? [query.type] : KINDS)
      .map((kind) => {
        const wanted = terms.map((term, index) => {
          const others = (alternatives[index] ?? []).map((word) => lexeme(kind, cityId, word));
          return `(${[`${lexeme(kind, cityId, term)}:*`, ...others].join(' | ')})`;
        });
        return wanted.join(' & ');
      })
      .join(' | ');
  const candidates = await rowsOf<Candidate>(
    db,
    sql`select entry.id, dishes.tag_count as "tagCount", dishes.tag_sums as "tagSums",
        case when entry.folded = ${fold(query.q)} then 0
          when entry.terms @@ ${textQuery([])}::tsquery then 1 else 2 end as tier
      from search_entries entry
      join venues on venues.id = entry.venue_id and venues.status = 'visible'
      left join dishes on dishes.id = entry.dish_id
      where entry.terms @@ ${textQuery(await corrections(db, terms))}::tsquery
        ${query.cuisine ? sql`and ${query.cuisine} = any(venues.cuisines)` : sql``}`,
  );

  const matchOf = venueMatcher(reading);
  const [afterRank, afterId] = readCursor(query.cursor, resultKey, [-Infinity, FIRST_ID]);
  const ranked = candidates
    .map(({ id, tier, tagCount, tagSums }) => {
      const percent = tagSums
        ? viewer.taste && dishPercent(viewer.taste, tagSums, tagCount ?? 0)
        : matchOf(id);
      return { id, isDish: tagSums !== null, percent, rank: tier * 1000 - (percent ?? -1) };
    })
    .filter(({ percent }) => (percent ?? 0) >= (query.minMatch ?? 0))
    .filter(({ rank, id }) => rank > afterRank || (rank === afterRank && id > afterId))
    .sort((one, other) => one.rank - other.rank || (one.id < other.id ? -1 : 1));
  const page = cutPage(ranked, query.limit, ({ rank, id }) => [rank, id]);

  const idsOf = (isDish: boolean): string[] =>
    page.items.filter((item) => item.isDish === isDish).map((item) => item.id);
  const origin = originOf(query);
  const venues = await venueCards(reading, idsOf(false), origin);
  const dishes = await dishCards(reading, idsOf(true), origin);
  const cards: Answer<typeof api.search>['items'] = [
    ...venues.map((card) => ({ ...card, type: 'venue' as const })),
    ...dishes.map((card) => ({ ...card, type: 'dish' as const })),
  ];
  return { ...page, items: page.items.flatMap(({ id }) => cards.filter((card) => card.id === id)) };
});
