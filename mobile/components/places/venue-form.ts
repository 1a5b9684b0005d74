import type { Cuisine, DietaryFlag, Geocoded, VenueKind } from '@food/core';

export interface VenueForm {
  name: string;
  kind: VenueKind;
  lat: number | null;
  lon: number | null;
  pinRough: boolean;
  /** What the fields said when the pin was set. */
  pinnedAt: { address: string; city: string; country: string };
  address: string;
  city: string;
  /** The city that a search result named, until the diner types another. */
  cityId: string | undefined;
  country: string;
  cuisines: Cuisine[];
  dietary: DietaryFlag[];
}

export const EMPTY_VENUE: VenueForm = {
  name: '',
  kind: 'restaurant',
  lat: null,
  lon: null,
  pinRough: false,
  pinnedAt: { address: '', city: '', country: '' },
  address: '',
  city: '',
  cityId: undefined,
  country: '',
  cuisines: [],
  dietary: [],
};

type VenueBody = Omit<VenueForm, 'pinnedAt'>;

/** The body of `createVenue` and of `editVenue`. */
export function bodyOfForm(venue: VenueBody): VenueBody {
  const { name, kind, lat, lon, pinRough, address, city, cityId, country, cuisines, dietary } =
    venue;
  return { name, kind, lat, lon, pinRough, address, city, cityId, country, cuisines, dietary };
}

export function formOfVenue(venue: VenueBody): VenueForm {
  const { address, city, country } = venue;
  return { ...bodyOfForm(venue), pinnedAt: { address, city, country } };
}

/** A pin from a search that found no mapped house. With a town, the pin is the diner's position. */
export function isRough({ place }: { place: Geocoded | null }): boolean {
  return place !== null && place.precision !== 'address' && place.precision !== 'town';
}
