import {
  distanceMeters,
  type Cuisine,
  type DietaryFlag,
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
  dietary: readonly DietaryFlag[];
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

function allWords(venue: IndexedVenue | undefined): string {
  return venue ? `${venue.words}${venue.topics}${venue.menu.words}` : '';
}

/** Every venue, in memory and by city. */
export class VenueIndex {
  readonly cities = new Map<string, IndexedCity>();
  readonly words = new WordIndex();
  private readonly venues = new Map<string, IndexedVenue>();
  /** Venues of one kind with the same cuisines, diets and foods share one copy of them. */
  private readonly traits = new Map<
    string,
    Pick<IndexedVenue, 'kind' | 'cuisines' | 'dietary' | 'foods' | 'topics'>
  >();

  get(venueId: string): IndexedVenue | undefined {
    return this.venues.get(venueId);
  }

  venueIds(): Iterable<string> {
    return this.venues.keys();
  }

  /** Adds a venue or replaces what was known of it, touching no other. */
  put(record: VenueRecord): void {
    const { id, pin, kind, cuisines, dietary, foods } = record;
    const key = JSON.stringify([kind, cuisines, dietary, foods]);
    const traits = this.traits.get(key) ?? {
      kind,
      cuisines,
      dietary,
      foods,
      topics: topicText(record),
    };
    this.traits.set(key, traits);
    const venue: IndexedVenue = {
      id,
      pin,
      city: this.cityFor(record),
      hidden: record.hidden,
      closedDown: record.closedDown,
      kind: traits.kind,
      cuisines: traits.cuisines,
      dietary: traits.dietary,
      foods: traits.foods,
      topics: traits.topics,
      hours: record.hours,
      priceBand: record.priceBand,
      rating: ratingScore(record.starCounts),
      menu: record.dishes.length > 0 ? new Menu(record.dishes) : NO_DISHES,
      words: record.names.map(searchText).join(''),
    };
    const old = this.venues.get(id);
    if (old?.city !== venue.city) old?.city.venues.delete(id);
    venue.city.venues.set(id, venue);
    this.venues.set(id, venue);
    this.words.add(id, allWords(venue), allWords(old));
  }

  remove(venueId: string): void {
    this.venues.get(venueId)?.city.venues.delete(venueId);
    this.venues.delete(venueId);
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
