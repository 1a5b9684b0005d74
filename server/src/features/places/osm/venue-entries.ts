import {
  distanceMeters,
  line,
  MAX_CUISINES,
  nameKey,
  TEXT_LIMITS,
  venueDietary,
  type Cuisine,
  type DietaryFlag,
  type MeatlessDiet,
  type Position,
  type VenueKind,
} from '@food/core';
import { append } from '../collections';
import type { Town } from '../gazetteer';
import { guessFood } from './cuisine-guess';
import { cuisinesOf, cuisineValues } from './cuisines';
import type { OsmElement, Tags } from './pbf';
import { distinctNames, mappedName, otherNamesOf, readableName } from './venue-names';
import {
  addressOf,
  dietaryOf,
  dietaryOnlyOf,
  factsOf,
  isClosed,
  kindOf,
  wasVenue,
  type TaggedFacts,
} from './venue-tags';

/** Entries of one name this close are one venue; branches of a chain stand further apart. */
export const SAME_ENTRY_METERS = 30;

/** A map object, by which a stored venue is recognised. */
export interface Mapped extends Position {
  /** As OpenStreetMap writes it: `n123`, `w123`, `r123`. */
  geoSourceId: string;
  nameKey: string;
}

export interface VenueEntry extends Mapped, TaggedFacts {
  name: string;
  otherNames: string[];
  kind: VenueKind;
  address: string;
  nearAddress: string | null;
  cityId: string;
  /** Those that the map states. */
  cuisines: Cuisine[];
  cuisineGuess: Cuisine[];
  foods: string[];
  dietary: DietaryFlag[];
  dietaryOnly: MeatlessDiet | null;
}

/** A map object that was a venue: it has closed, or is now a business of another kind. */
export interface FormerVenue extends Mapped {
  name: string;
  closed: boolean;
}

/** The source ids that were left out, by the reason. */
export type Skipped = Map<string, string[]>;

export type CityAt = (position: Position) => Town;

const addressRule = line(TEXT_LIMITS.address);
/** A map object with one of these is a business, whatever it was before. */
const BUSINESS_KEYS = ['amenity', 'shop', 'office', 'craft', 'healthcare'];

const sourceIdOf = ({ type, id }: OsmElement): string => `${type.charAt(0)}${id}`;
const NONE: never[] = [];
/** Most lists are empty, and a large city has enough venues for one shared list to matter. */
const lean = <Item>(items: Item[]): Item[] => (items.length > 0 ? items : NONE);
const union = <Item>(one: Item[], other: Item[]): Item[] => [...new Set([...one, ...other])];

function entryOf(
  tags: Tags,
  mapped: Mapped,
  name: string,
  kind: VenueKind,
  city: Town,
): VenueEntry {
  const otherNames = lean(otherNamesOf(tags, name));
  const guess = guessFood(name, tags, city.country);
  const { hours, phone, website, wheelchair, outdoorSeating } = factsOf(tags);
  const { geoSourceId, lat, lon } = mapped;
  // Spelled out, since an object made by spreading takes several times the memory.
  // prettier-ignore
  return {
    geoSourceId, lat, lon, name, otherNames, kind, hours, phone, website, wheelchair, outdoorSeating,
    nameKey: mapped.nameKey,
    address: addressRule.safeParse(addressOf(tags, city.country)).data ?? '',
    nearAddress: null,
    cityId: city.id,
    cuisines: lean(cuisinesOf(cuisineValues(tags.cuisine), city.country)),
    cuisineGuess: lean(guess.cuisines),
    foods: lean(guess.foods),
    dietary: lean(dietaryOf(tags)),
    dietaryOnly: dietaryOnlyOf(tags),
  };
}

function merge(entry: VenueEntry, twin: VenueEntry): void {
  entry.address ||= twin.address;
  entry.otherNames = distinctNames(entry.name, [...entry.otherNames, ...twin.otherNames]);
  entry.cuisines = union(entry.cuisines, twin.cuisines).slice(0, MAX_CUISINES);
  if (entry.cuisineGuess.length === 0) entry.cuisineGuess = twin.cuisineGuess;
  entry.foods = union(entry.foods, twin.foods);
  entry.dietary = venueDietary([...entry.dietary, ...twin.dietary]);
  entry.dietaryOnly ??= twin.dietaryOnly;
  entry.hours ??= twin.hours;
  entry.phone ??= twin.phone;
  entry.website ??= twin.website;
  entry.wheelchair ??= twin.wheelchair;
  entry.outdoorSeating ??= twin.outdoorSeating;
}

/** An extract's venues. One that is mapped twice, say as a point and a building, comes once. */
export class VenueCollector {
  readonly entries: VenueEntry[] = [];
  readonly former: FormerVenue[] = [];
  readonly skipped: Skipped = new Map();
  private readonly byName = new Map<string, VenueEntry[]>();

  constructor(
    private readonly cityAt: CityAt,
    private readonly now: Date,
    private readonly knownSourceIds: ReadonlySet<string>,
  ) {}

  wants(element: OsmElement): boolean {
    const { tags } = element;
    if (!tags) return false;
    if (kindOf(tags)) return true;
    // Only a venue that was imported before can close down.
    if (this.knownSourceIds.size === 0) return false;
    return (
      (BUSINESS_KEYS.some((key) => tags[key]) && this.knownSourceIds.has(sourceIdOf(element))) ||
      (Object.keys(tags).some((key) => key.endsWith(':amenity') || key.endsWith(':shop')) &&
        wasVenue(tags))
    );
  }

  add(element: OsmElement, position: Position | null): void {
    const geoSourceId = sourceIdOf(element);
    const reason = position
      ? this.addAt(element.tags ?? {}, geoSourceId, position)
      : 'no position inside the extract';
    if (reason) append(this.skipped, reason, geoSourceId);
  }

  /** Returns the reason if it adds no entry. */
  private addAt(tags: Tags, geoSourceId: string, position: Position): string | null {
    const city = this.cityAt(position);
    const written = mappedName(tags, city.country);
    const name = readableName(written);
    const mapped = { geoSourceId, nameKey: nameKey(name ?? tags.old_name ?? ''), ...position };
    const kind = kindOf(tags);
    if (!kind || isClosed(tags, this.now)) {
      const closed = !!kind || wasVenue(tags) || isClosed(tags, this.now) || tags.shop === 'vacant';
      this.former.push({ ...mapped, name: name ?? '', closed });
      return kind && 'closed';
    }
    if (!name) return written ? 'a name that is too long or unreadable' : 'no name';
    const entry = entryOf(tags, mapped, name, kind, city);
    const twin = this.byName
      .get(entry.nameKey)
      ?.find(
        (other) =>
          Math.abs(other.lat - entry.lat) < 0.001 &&
          distanceMeters(entry, other) <= SAME_ENTRY_METERS,
      );
    if (twin) {
      merge(twin, entry);
      return `the same name within ${SAME_ENTRY_METERS} m`;
    }
    append(this.byName, entry.nameKey, entry);
    this.entries.push(entry);
    return null;
  }
}
