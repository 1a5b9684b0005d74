import { TRENDING_WINDOW_MS, type Tags } from '@food/core';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, sqlStatement } from '../db/database';
import { Reloads } from '../db/reloads';
import { reviews } from '../db/schema';
import { venueVisible } from '../db/visibility';
import { reviewCounted } from '../figures/tallies';
import { perServices, type Services } from '../services';

/** Kept past the window, so that a list's later pages can be ranked as of its first. */
const KEPT_MS = TRENDING_WINDOW_MS + hoursToMilliseconds(24);
const PRUNE_EVERY_MS = hoursToMilliseconds(1);

/** A place or a dish with its recent reviews: the newest of each author, newest first. */
export interface Contender {
  id: string;
  venueId: string;
  /** Of a dish. */
  tags: Tags | null;
  authors: string[];
  times: number[];
}

export type Chart = 'places' | 'dishes';

type CityWeek = Record<Chart, Set<Contender>>;

interface VenueWeek {
  city: CityWeek;
  place: Contender;
  dishes: Map<string, Contender>;
}

interface RecentReview {
  venueId: string;
  cityId: string;
  authorId: string;
  time: number;
  dish: (Tags & { id: string }) | null;
}

function recentReviews(condition: SQL): SQL {
  return sql`select reviews.venue_id as "venueId", venues.city_id as "cityId",
      reviews.author_id as "authorId", (extract(epoch from reviews.created_at) * 1000)::float8 as time,
      (select json_build_object('id', id, 'tagCount', tag_count, 'tagSums', tag_sums)
        from dishes where id = reviews.dish_id) as dish
    from reviews join venues on venues.id = reviews.venue_id
    where ${condition} and ${reviewCounted} and ${venueVisible(reviews.venueId)}
    order by reviews.created_at desc`;
}

const recentOfVenues = sqlStatement<RecentReview>(
  recentReviews(sql`reviews.venue_id = any(${sql.placeholder('ids')}::uuid[])
    and reviews.created_at > ${sql.placeholder('since')}`),
);

function contender(id: string, venueId: string, tags: Tags | null): Contender {
  return { id, venueId, tags, authors: [], times: [] };
}

/** The last week's visible reviews, by city. A change reloads only its own venue. */
export class Week {
  readonly loads = new Reloads(async (ids) => {
    this.replace(ids, await recentOfVenues(this.services.db, { ids, since: this.since() }));
  });
  private readonly services: Services;
  private readonly cities = new Map<string, CityWeek>();
  private readonly venues = new Map<string, VenueWeek>();
  /** What each author has reviewed. */
  private readonly authors = new Map<string, Set<Contender>>();
  private prunedAt = 0;

  constructor(services: Services) {
    this.services = services;
  }

  inCity(cityId: string, chart: Chart): Iterable<Contender> {
    this.prune();
    return this.cities.get(cityId)?.[chart] ?? [];
  }

  /** The contenders, in any city, that at least one of these people reviewed. */
  reviewedBy(authorIds: Iterable<string>, chart: Chart): Iterable<Contender> {
    this.prune();
    const all = [...authorIds].flatMap((id) => [...(this.authors.get(id) ?? [])]);
    return new Set(all.filter(({ tags }) => (tags === null) === (chart === 'places')));
  }

  /** A venue's dishes, and all the dishes of its city. */
  dishesAround(venueId: string): { own: Contender[]; rivals: Iterable<Contender> } {
    const venue = this.venues.get(venueId);
    return { own: [...(venue?.dishes.values() ?? [])], rivals: venue?.city.dishes ?? [] };
  }

  loadAll(): Promise<void> {
    return this.loads.inTurn(async () => {
      const all = recentReviews(sql`reviews.created_at > ${this.since()}`);
      this.replace([...this.venues.keys()], await rowsOf(this.services.db, all));
    });
  }

  private since(): string {
    return new Date(this.services.clock().getTime() - KEPT_MS).toISOString();
  }

  private replace(venueIds: string[], newestFirst: RecentReview[]): void {
    for (const id of venueIds) this.drop(id);
    const counted = new Set<string>();
    const count = (target: Contender, { authorId, time }: RecentReview): void => {
      if (counted.has(target.id + authorId)) return;
      counted.add(target.id + authorId);
      target.authors.push(authorId);
      target.times.push(time);
      this.authors.set(authorId, (this.authors.get(authorId) ?? new Set<Contender>()).add(target));
    };
    for (const review of newestFirst) {
      const venue = this.venues.get(review.venueId) ?? this.add(review);
      count(venue.place, review);
      if (!review.dish) continue;
      const { id, ...tags } = review.dish;
      const dish = venue.dishes.get(id) ?? contender(id, review.venueId, tags);
      venue.dishes.set(id, dish);
      venue.city.dishes.add(dish);
      count(dish, review);
    }
  }

  private add({ venueId, cityId }: RecentReview): VenueWeek {
    const city = this.cities.get(cityId) ?? { places: new Set(), dishes: new Set() };
    const venue: VenueWeek = { city, place: contender(venueId, venueId, null), dishes: new Map() };
    city.places.add(venue.place);
    this.cities.set(cityId, city);
    this.venues.set(venueId, venue);
    return venue;
  }

  private drop(venueId: string): void {
    const venue = this.venues.get(venueId);
    if (!venue) return;
    venue.city.places.delete(venue.place);
    for (const dish of venue.dishes.values()) venue.city.dishes.delete(dish);
    this.venues.delete(venueId);
    for (const target of [venue.place, ...venue.dishes.values()]) {
      for (const authorId of target.authors) {
        const reviewed = this.authors.get(authorId);
        if (reviewed?.delete(target) && reviewed.size === 0) this.authors.delete(authorId);
      }
    }
  }

  /** Forgets the venues whose newest review has aged out. */
  private prune(): void {
    const now = this.services.clock().getTime();
    if (now - this.prunedAt < PRUNE_EVERY_MS) return;
    this.prunedAt = now;
    for (const [id, { place }] of this.venues) {
      if ((place.times[0] ?? 0) <= now - KEPT_MS) this.drop(id);
    }
  }
}

export const weekOf = perServices((services) => new Week(services));
