import {
  distanceMeters,
  line,
  MAX_CUISINES,
  nameKey,
  TEXT_LIMITS,
  venueDietary,
  type Cuisine,
  type DietaryFlag,
  type Position,
  type VenueKind,
} from '@food/core';
import { append } from '../collections';
import type { Town } from '../gazetteer';
import { cuisinesOf, cuisineValues } from './cuisines';
import type { Tagged } from './extract';
import { addressOf, dietaryOf, isClosed } from './venue-tags';

/** Entries of one name this close are one venue; branches of a chain stand further apart. */
export const SAME_ENTRY_METERS = 30;

export interface VenueEntry extends Position {
  geoSourceId: string;
  name: string;
  nameKey: string;
  kind: VenueKind;
  address: string;
  cityId: string;
  cuisines: Cuisine[];
  dietary: DietaryFlag[];
}

/** The source ids that were left out, by the reason. */
export type Skipped = Map<string, string[]>;

export type CityAt = (position: Position) => Town;

const nameRule = line(TEXT_LIMITS.name);
const addressRule = line(TEXT_LIMITS.address);

/** An entry, or the reason why there is none. */
function entryOf({ sourceId, kind, tags, position }: Tagged, cityAt: CityAt): VenueEntry | string {
  if (!tags.name?.trim()) return 'no name';
  const name = nameRule.safeParse(tags.name).data;
  if (!name) return 'a name that is too long or unreadable';
  if (isClosed(tags)) return 'closed';
  if (!position) return 'no position inside the extract';
  const { id: cityId, country } = cityAt(position);
  return {
    geoSourceId: sourceId,
    name,
    nameKey: nameKey(name),
    kind,
    ...position,
    address: addressRule.safeParse(addressOf(tags, country)).data ?? '',
    cityId,
    cuisines: cuisinesOf(cuisineValues(tags.cuisine), country),
    dietary: dietaryOf(tags),
  };
}

/** An extract's venues. One that is mapped twice, say as a point and a building, comes once. */
export function venueEntries(
  tagged: Tagged[],
  cityAt: CityAt,
): { entries: VenueEntry[]; skipped: Skipped } {
  const byName = new Map<string, VenueEntry[]>();
  const skipped: Skipped = new Map();
  for (const source of tagged) {
    const entry = entryOf(source, cityAt);
    if (typeof entry === 'string') {
      append(skipped, entry, source.sourceId);
      continue;
    }
    const twin = byName
      .get(entry.nameKey)
      ?.find((other) => distanceMeters(entry, other) <= SAME_ENTRY_METERS);
    if (twin) {
      twin.address ||= entry.address;
      twin.cuisines = [...new Set([...twin.cuisines, ...entry.cuisines])].slice(0, MAX_CUISINES);
      twin.dietary = venueDietary([...twin.dietary, ...entry.dietary]);
      append(skipped, `the same name within ${SAME_ENTRY_METERS} m`, source.sourceId);
    } else {
      append(byName, entry.nameKey, entry);
    }
  }
  return { entries: [...byName.values()].flat(), skipped };
}
