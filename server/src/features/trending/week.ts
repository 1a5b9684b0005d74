import { TRENDING_WINDOW_MS } from '@food/core';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { sql, type SQL } from 'drizzle-orm';
import { reviewCounted } from '../../domain/counters/definitions';
import { rowsOf, sqlStatement } from '../../platform/db/database';
import { Reloads } from '../../platform/db/reloads';
import { perServices, type Services } from '../../platform/services';

/** Kept past the window, so that a list's later pages can be ranked as of its first. */
const KEPT_MS = TRENDING_WINDOW_MS + hoursToMilliseconds(24);

/** A place or a dish, with each recent reviewer and the time of their newest review. */
export interface Reviewed {
  id: string;
  venueId: string;
  authors: string[];
  times: number[];
}

export type Chart = 'places' | 'dishes';

interface Row extends Reviewed {
  cityId: string;
}

function recentlyReviewed(condition: SQL): SQL {
  return sql`select id, venue_id as "venueId", city_id as "cityId",
      json_agg(author_id) as authors, json_agg(time) as times
    from (select target.id, reviews.venue_id, venues.city_id, reviews.author_id,
        (extract(epoch from max(reviews.created_at)) * 1000)::float8 as time
      from reviews join venues on venues.id = reviews.venue_id,
        lateral (select reviews.venue_id as id
          union all select id from dishes where id = reviews.dish_id and status = 'visible') target
      where ${condition} and ${reviewCounted} and venues.status = 'visible'
      group by 1, 2, 3, 4) newest
    group by 1, 2, 3`;
}

const ofVenues = sqlStatement<Row>(
  recentlyReviewed(sql`reviews.venue_id = any(${sql.placeholder('ids')}::uuid[])
    and reviews.created_at > ${sql.placeholder('since')}`),
);

/** A cache of one query: what was reviewed last week. A change reloads only its own venue. */
export class Week {
  readonly loads = new Reloads(async (ids) => {
    const rows = await ofVenues(this.services.db, { ids, since: this.since() });
    for (const venues of this.cities.values()) for (const id of ids) venues.delete(id);
    this.add(rows);
  });
  private readonly services: Services;
  /** By city and venue. What has aged out weighs nothing, and goes when its venue next changes. */
  private readonly cities = new Map<string, Map<string, Reviewed[]>>();

  constructor(services: Services) {
    this.services = services;
  }

  inCity(cityId: string, chart: Chart): Reviewed[] {
    const found: Reviewed[] = [];
    for (const ofVenue of this.cities.get(cityId)?.values() ?? []) {
      for (const each of ofVenue) if (chartFor(each) === chart) found.push(each);
    }
    return found;
  }

  dishesAt(cityId: string, venueId: string): Reviewed[] {
    const ofVenue = this.cities.get(cityId)?.get(venueId) ?? [];
    return ofVenue.filter((each) => chartFor(each) === 'dishes');
  }

  loadAll(): Promise<void> {
    return this.loads.inTurn(async () => {
      const all = recentlyReviewed(sql`reviews.created_at > ${this.since()}`);
      const rows = await rowsOf<Row>(this.services.db, all);
      this.cities.clear();
      this.add(rows);
    });
  }

  private since(): string {
    return new Date(this.services.clock().getTime() - KEPT_MS).toISOString();
  }

  private add(rows: Row[]): void {
    for (const { cityId, ...reviewed } of rows) {
      const venues = this.cities.get(cityId) ?? new Map<string, Reviewed[]>();
      venues.set(reviewed.venueId, [...(venues.get(reviewed.venueId) ?? []), reviewed]);
      this.cities.set(cityId, venues);
    }
  }
}

function chartFor({ id, venueId }: Reviewed): Chart {
  return id === venueId ? 'places' : 'dishes';
}

export const weekOf = perServices((services) => new Week(services));
