import type { Cuisine, DietaryFlag, VenueKind } from '@food/core';

export interface VenueForm {
  name: string;
  kind: VenueKind;
  lat: number | null;
  lon: number | null;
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
  address: '',
  city: '',
  cityId: undefined,
  country: '',
  cuisines: [],
  dietary: [],
};

/** The form's values are the body of `createVenue` and of `editVenue` as they stand. */
export function formOfVenue(venue: VenueForm): VenueForm {
  const { name, kind, lat, lon, address, city, cityId, country, cuisines, dietary } = venue;
  return { name, kind, lat, lon, address, city, cityId, country, cuisines, dietary };
}
