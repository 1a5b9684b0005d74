import type { Db } from '../../platform/db/database';
import type { Rank } from '../../domain/ranking/shortlist';
import { fittingAmong, fittingNames, placeGroups, type Group, type Wanted } from './fitting';
import type { Standings, Stretch } from './standings';
import { termsOf } from '../../domain/name-index/terms';

/** A rank within one of the three `groupQueries`. */
export interface Result extends Rank {
  group: number;
}

/** Where one way to an answer becomes cheaper than the other. No value changes an answer. */
export interface Effort {
  /** Up to this many fitting names are all fetched and scored. */
  fewNames: number;
  /** How many of the best matches a walk tries first, and at most. */
  firstSteps: number;
  mostSteps: number;
}

const EFFORT: Effort = { fewNames: 500, firstSteps: 80, mostSteps: 4000 };

const STARTS_GROUP = 1;

/** A Latin letter starts so many words, as do two with no longer word, that counting them is slow. */
function isBroad(typed: string): boolean {
  const terms = termsOf(typed);
  return (
    terms.some((term) => /^[a-z]$/.test(term)) || terms.every((term) => /^[a-z]{2}$/.test(term))
  );
}

/**
 * Where many names fit, some of the viewer's best matches are among them. So this walks down the
 * ranking and asks which of those with the marks fit. Null where they are too rare to fill the page.
 */
async function walk(
  db: Db,
  { query, marks }: Group,
  standings: Standings,
  { after, size }: Stretch,
  { firstSteps, mostSteps }: Effort,
): Promise<Rank[] | null> {
  const found: Rank[] = [];
  let next: Stretch = { after, size: firstSteps };
  for (let walked = next.size; walked <= mostSteps; walked += next.size) {
    const leaders = standings.leaders(marks, next);
    const fitting = await fittingAmong(
      db,
      query,
      leaders.map(({ id }) => id),
    );
    found.push(...leaders.filter(({ id }) => fitting.has(id)));
    if (found.length >= size) return found.slice(0, size);
    // Past the last leader lie the dishes without a match, which only a minimum rules out.
    if (leaders.length < next.size) return standings.floor > 0 ? found : null;
    const stepsPerFind = walked / Math.max(found.length, 0.5);
    next = {
      after: leaders.at(-1) ?? null,
      size: Math.ceil(1.5 * stepsPerFind * (size - found.length)),
    };
  }
  return null;
}

/** The exact next results: by group, then match, then distance, then id. */
export async function bestResults(
  db: Db,
  wanted: Wanted,
  standings: Standings,
  { after, size }: { after: Result | null; size: number },
  effort = EFFORT,
): Promise<Result[]> {
  const firstGroup = after?.group ?? 0;
  const groups = (await placeGroups(db, wanted)).map((sought, group) =>
    group < firstGroup ? null : sought,
  );
  const queries = groups.map((sought) => sought && sought.query);
  const counted = isBroad(wanted.q) ? queries.slice(0, STARTS_GROUP) : queries;
  const few = await fittingNames(db, counted, effort.fewNames);

  const results: Result[] = [];
  for (const [group, sought] of groups.entries()) {
    const stretch = { after: group === firstGroup ? after : null, size: size - results.length };
    if (sought === null || stretch.size === 0) continue;
    const { query } = sought;
    const uncounted = group > STARTS_GROUP && group >= counted.length;
    const names = uncounted ? (await fittingNames(db, [query], effort.fewNames))[0] : few[group];
    const ranks = names
      ? standings.bestOf(names, stretch)
      : ((await walk(db, sought, standings, stretch, effort)) ??
        standings.bestOf((await fittingNames(db, [query], null))[0] ?? [], stretch));
    results.push(...ranks.map((rank) => ({ ...rank, group })));
  }
  return results;
}
