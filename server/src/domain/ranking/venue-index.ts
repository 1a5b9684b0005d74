import {
  distanceMeters,
  type Cuisine,
  type DietaryFlag,
  type MeatlessDiet,
  type Position,
  type VenueKind,
} from '@food/core';
import { searchText } from '../name-index/terms';
import { topicText } from '../name-index/topics';
import { WordIndex } from '../name-index/word-index';
import { Menu, type DishRecord } from './menu';
import { ratingScore } from './rating-score';

interface CityRecord {
  id: string;
  name: string;
  country: string;
  timeZone: string;
  centre: Position | null;
}

export interface IndexedCity extends CityRecord {
  words: string;
  venues: Map<string, IndexedVenue>;
  /** A circle around its centre and all its venues. It never shrinks. */
  extent: { middle: Position; meters: number } | null;
}

interface VenueFacts {
  id: string;
  pin: Position | null;
  kind: VenueKind;
  hidden: boolean;
  closedDown: boolean;
  cuisines: readonly Cuisine[];
  cuisinesGuessed: boolean;
  dietary: readonly DietaryFlag[];
  /** Set where it serves nothing else. */
  dietaryOnly: MeatlessDiet | null;
  foods: readonly string[];
  hours: string | null;
  priceBand: number | null;
}

/** A venue as it is read from the database. */
export interface VenueRecord extends VenueFacts {
  names: string[];
  city: CityRecord;
  starCounts: number[];
  dishes: DishRecord[];
}

/** All that a scorer or a filter can know of a venue. */
export interface IndexedVenue extends VenueFacts {
  city: IndexedCity;
  /** A `ratingScore`. */
  rating: number;
  menu: Menu;
  /** The `searchText` of its names, and that of its kind, cuisines, foods and diets. */
  words: string;
  topics: string;
}

const NO_DISHES = new Menu([]);

/** Every venue, in memory and by city. */
export class VenueIndex {
  readonly cities = new Map<string, IndexedCity>();
  /** Venues by the words of their names and topics, and by those of their dishes. */
  readonly venueWords = new WordIndex<IndexedVenue>();
  readonly dishWords = new WordIndex<IndexedVenue>();
  /** Every food that some venue has listed. */
  readonly foods = new Set<string>();
  private readonly venues = new Map<string, IndexedVenue>();
  /** Equal values share one copy, which a scan then finds in the processor's cache. */
  private readonly copies = new Map<string, unknown>();

  get(venueId: string): IndexedVenue | undefined {
    return this.venues.get(venueId);
  }

  venueIds(): Iterable<string> {
    return this.venues.keys();
  }

  /** Adds a venue or replaces what was known of it, touching no other. */
  put(record: VenueRecord): void {
    const { id, pin } = record;
    for (const food of record.foods) this.foods.add(food);
    const fresh: IndexedVenue = {
      id,
      pin,
      city: this.cityFor(record),
      hidden: record.hidden,
      closedDown: record.closedDown,
      kind: this.shared(record.kind),
      cuisines: this.shared(record.cuisines.map((cuisine) => this.shared(cuisine))),
      dietary: this.shared(record.dietary.map((flag) => this.shared(flag))),
      cuisinesGuessed: record.cuisinesGuessed,
      dietaryOnly: record.dietaryOnly,
      foods: this.shared(record.foods),
      topics: this.shared(topicText(record)),
      hours: this.shared(record.hours),
      priceBand: record.priceBand,
      rating: ratingScore(record.starCounts),
      menu: record.dishes.length > 0 ? new Menu(record.dishes) : NO_DISHES,
      words: record.names.map(searchText).join(''),
    };
    // A venue stays one object, which the indexes of words refer to.
    const venue = this.venues.get(id) ?? fresh;
    const old = venue === fresh ? undefined : venue;
    this.venueWords.add(venue, fresh.words + fresh.topics, old && old.words + old.topics);
    this.dishWords.add(venue, fresh.menu.words(), old?.menu.words());
    if (venue.city !== fresh.city) venue.city.venues.delete(id);
    fresh.city.venues.set(id, Object.assign(venue, fresh));
    this.venues.set(id, venue);
  }

  remove(venueId: string): void {
    const venue = this.venues.get(venueId);
    if (!venue) return;
    venue.hidden = true;
    venue.city.venues.delete(venueId);
    this.venues.delete(venueId);
  }

  private shared<Value>(value: Value): Value {
    const key = JSON.stringify(value);
    if (!this.copies.has(key)) this.copies.set(key, value);
    return this.copies.get(key) as Value;
  }

  private cityFor({ city: record, pin }: VenueRecord): IndexedCity {
    const city = this.cities.get(record.id) ?? {
      ...record,
      words: searchText(record.name),
      venues: new Map(),
      extent: null,
    };
    this.cities.set(record.id, Object.assign(city, record));
    const place = pin ?? record.centre;
    if (place) {
      city.extent ??= { middle: place, meters: 0 };
      // Two distances are rounded in each comparison with it.
      const meters = distanceMeters(city.extent.middle, place) + 2;
      city.extent.meters = Math.max(city.extent.meters, meters);
    }
    return city;
  }
}
