import { TRENDING_WINDOW_MS, type Tags } from '@food/core';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, sqlStatement } from '../../platform/db/database';
import { Reloads } from '../../platform/db/reloads';
import { reviews } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import { reviewCounted } from '../../domain/counters/definitions';
import { perServices, type Services } from '../../platform/services';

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

/** Contenders of which none has more than `mostReviews`. */
export interface Group {
  mostReviews: number;
  contenders: Set<Contender>;
}

/** The groups are for 1 review, 2, up to 4, up to 8 and so on. */
type CityWeek = Record<Chart, Group[]>;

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

function chartFor({ tags }: Contender): Chart {
  return tags ? 'dishes' : 'places';
}

function groupOf(city: CityWeek, target: Contender): Group {
  const groups = city[chartFor(target)];
  const mostReviews = 2 ** Math.ceil(Math.log2(target.times.length));
  const known = groups.find((group) => group.mostReviews === mostReviews);
  const group = known ?? { mostReviews, contenders: new Set() };
  if (!known) groups.push(group);
  return group;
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

  inCity(cityId: string, chart: Chart): Group[] {
    this.prune();
    return this.cities.get(cityId)?.[chart] ?? [];
  }

  /** The contenders, in any city, that at least one of these people reviewed. */
  reviewedBy(authorIds: Iterable<string>, chart: Chart): Group {
    this.prune();
    const all = [...authorIds].flatMap((id) => [...(this.authors.get(id) ?? [])]);
    const contenders = new Set(all.filter((each) => chartFor(each) === chart));
    return { mostReviews: Infinity, contenders };
  }

  /** A venue's dishes, and all the dishes of its city. */
  dishesAround(venueId: string): { own: Contender[]; rivals: Group[] } {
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
    };
    for (const review of newestFirst) {
      const venue = this.venues.get(review.venueId) ?? this.add(review);
      count(venue.place, review);
      if (!review.dish) continue;
      const { id, ...tags } = review.dish;
      const dish = venue.dishes.get(id) ?? contender(id, review.venueId, tags);
      venue.dishes.set(id, dish);
      count(dish, review);
    }
    for (const id of new Set(newestFirst.map(({ venueId }) => venueId))) this.enter(id);
  }

  private add({ venueId, cityId }: RecentReview): VenueWeek {
    const city = this.cities.get(cityId) ?? { places: [], dishes: [] };
    const venue: VenueWeek = { city, place: contender(venueId, venueId, null), dishes: new Map() };
    this.cities.set(cityId, city);
    this.venues.set(venueId, venue);
    return venue;
  }

  private enter(venueId: string): void {
    const venue = this.venues.get(venueId);
    if (!venue) return;
    for (const target of [venue.place, ...venue.dishes.values()]) {
      groupOf(venue.city, target).contenders.add(target);
      for (const id of target.authors) {
        this.authors.set(id, (this.authors.get(id) ?? new Set<Contender>()).add(target));
      }
    }
  }

  private drop(venueId: string): void {
    const venue = this.venues.get(venueId);
    if (!venue) return;
    this.venues.delete(venueId);
    for (const target of [venue.place, ...venue.dishes.values()]) {
      groupOf(venue.city, target).contenders.delete(target);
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
