import {
  DIETARY_FLAGS,
  dialable,
  fold,
  venueDietary,
  webAddress,
  WHEELCHAIR_ACCESS,
  type DietaryFlag,
  type MeatlessDiet,
  type VenueKind,
  type WheelchairAccess,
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

/** Of several values, the first here decides. */
// prettier-ignore
const AMENITIES: [string, VenueKind][] = [
  ['restaurant', 'restaurant'], ['cafe', 'cafe'], ['fast_food', 'restaurant'],
  ['food_court', 'restaurant'], ['pub', 'restaurant'], ['biergarten', 'restaurant'],
  ['ice_cream', 'cafe'],
];
const CAFE_SHOPS = ['bakery', 'pastry', 'ice_cream'];
const FORMER_KEYS = ['disused', 'abandoned', 'was', 'closed', 'demolished', 'removed', 'razed'].map(
  (prefix) => [`${prefix}:amenity`, `${prefix}:shop`] as const,
);

/** In brackets, or after a dash, so that "The Closed Door" stays open. */
const CLOSED_IN_NAME =
  /(?:[([（]|\s[-–]\s)\s*(?:permanently |now |dauerhaft |définitivement )?(?:closed(?: down| permanently)?|geschlossen|ferm[ée]e?|cerrad[oa]|fechad[oa]|encerrad[oa]|chius[oa]|gesloten|zamknięt[eay]|suljettu|stängt|закрыто?|閉店|已关闭|폐업)\s*(?:[)\]）]|$)/iu;
const MAX_FACT_LENGTH = 255;
const MAX_PHONE_LENGTH = 40;

/** A tag's values, which mappers part with semicolons. */
export function valuesOf(tag?: string): string[] {
  return tag
    ? tag
        .split(';')
        .map((value) => value.trim())
        .filter(Boolean)
    : [];
}

export function kindOf(tags: Tags): VenueKind | null {
  if (!tags.amenity && !tags.shop) return null;
  const amenities = valuesOf(tags.amenity);
  const kind = AMENITIES.find(([amenity]) => amenities.includes(amenity))?.[1];
  if (kind) return kind;
  if (amenities.includes('bar') && (tags.cuisine ?? tags.food === 'yes')) return 'restaurant';
  return valuesOf(tags.shop).some((shop) => CAFE_SHOPS.includes(shop)) ? 'cafe' : null;
}

/** Whether it is tagged as what a venue used to be, such as `disused:amenity=cafe`. */
export function wasVenue(tags: Tags): boolean {
  return FORMER_KEYS.some(([amenity, shop]) =>
    kindOf({ amenity: tags[amenity], shop: tags[shop], food: 'yes' }),
  );
}

export function isClosed(tags: Tags, now: Date): boolean {
  // A year or a month alone has ended once it is over.
  const ended = /^\d{4}(-\d\d){0,2}/.exec(tags.end_date ?? '')?.[0];
  return (
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    /^(closed|off)$/i.test(tags.opening_hours?.trim() ?? '') ||
    (ended !== undefined && ended < now.toISOString().slice(0, ended.length)) ||
    CLOSED_IN_NAME.test(tags.name ?? '')
  );
}

function dietTag(tags: Tags, flag: DietaryFlag): string | undefined {
  return tags[DIET_TAGS[flag]]?.trim().toLowerCase();
}

/** Only `yes` and `only` count: `limited` promises too little. A `diet:` tag outranks `cuisine`. */
export function dietaryOf(tags: Tags): DietaryFlag[] {
  const asCuisine = cuisineValues(tags.cuisine);
  const flags = DIETARY_FLAGS.filter((flag) => {
    const stated = dietTag(tags, flag);
    return stated
      ? stated === 'yes' || stated === 'only'
      : asCuisine.includes(flag.replace('-', ' '));
  });
  return venueDietary(flags);
}

export function dietaryOnlyOf(tags: Tags): MeatlessDiet | null {
  return (['vegan', 'vegetarian'] as const).find((diet) => dietTag(tags, diet) === 'only') ?? null;
}

export function addressOf(tags: Tags, country: string): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) return tags['addr:full'] ?? '';
  return streetAddress(street, tags['addr:housenumber'] ?? '', country);
}

export interface TaggedFacts {
  hours: string | null;
  phone: string | null;
  website: string | null;
  wheelchair: WheelchairAccess | null;
  outdoorSeating: boolean | null;
}

function websiteOf(text: string): string | null {
  return text.length <= MAX_FACT_LENGTH && !/\p{C}/u.test(text) ? webAddress(text) : null;
}

export function factsOf(tags: Tags): TaggedFacts {
  const all = (...keys: string[]): string[] => keys.flatMap((key) => valuesOf(tags[key]));
  const hours = tags.opening_hours?.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const phones = all('phone', 'contact:phone', 'mobile', 'contact:mobile').flatMap((value) =>
    value.split(/, ?| \/ /),
  );
  const access = tags.wheelchair === 'designated' ? 'yes' : tags.wheelchair;
  const seating = tags.outdoor_seating && fold(tags.outdoor_seating);
  return {
    hours: hours && hours.length <= MAX_FACT_LENGTH ? hours : null,
    phone: phones.find((phone) => phone.length <= MAX_PHONE_LENGTH && dialable(phone)) ?? null,
    website: all('website', 'contact:website', 'url').map(websiteOf).find(Boolean) ?? null,
    wheelchair: WHEELCHAIR_ACCESS.find((value) => value === access) ?? null,
    // Besides `yes`, it may say where: `terrace`, `garden`, `sidewalk`.
    outdoorSeating: !seating || seating === 'unknown' ? null : seating !== 'no',
  };
}
