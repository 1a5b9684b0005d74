import {
  DIETARY_FLAGS,
  fold,
  VENUE_KINDS,
  venueDietary,
  type DietaryFlag,
  type VenueKind,
} from '@food/core';
import { streetAddress } from '../address';
import { cuisineValues } from './cuisines';
import type { Tags } from './pbf';

const DIET_TAGS: Record<DietaryFlag, string> = {
  vegetarian: 'diet:vegetarian',
  vegan: 'diet:vegan',
  halal: 'diet:halal',
  'gluten-free': 'diet:gluten_free',
  'nut-free': 'diet:nut_free',
};

export function kindOf(tags: Tags): VenueKind | null {
  const values = tags.amenity?.split(';').map((value) => value.trim());
  return VENUE_KINDS.find((kind) => values?.includes(kind)) ?? null;
}

export function isClosed(tags: Tags): boolean {
  return tags.disused === 'yes' || tags.abandoned === 'yes';
}

/** Only `yes` and `only` count: `limited` promises too little. A `diet:` tag outranks `cuisine`. */
export function dietaryOf(tags: Tags): DietaryFlag[] {
  const asCuisine = cuisineValues(tags.cuisine);
  const flags = DIETARY_FLAGS.filter((flag) => {
    const stated = tags[DIET_TAGS[flag]]?.trim().toLowerCase();
    return stated ? stated === 'yes' || stated === 'only' : asCuisine.includes(fold(flag));
  });
  return venueDietary(flags);
}

export function addressOf(tags: Tags, country: string): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) return tags['addr:full'] ?? '';
  return streetAddress(street, tags['addr:housenumber'] ?? '', country);
}
