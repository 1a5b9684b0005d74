import type { Geocoded, Position } from '@food/core';
import { streetAddress } from '../address';
import { countryName } from '../gazetteer/countries';

export interface Address extends Position {
  street: string;
  number: string;
  city: string;
  cityId: string;
  country: string;
}

export function placeOf(found: Address, precision: Geocoded['precision']): Geocoded {
  const { lat, lon, city, cityId, country } = found;
  const address = streetAddress(found.street, found.number, country);
  const label = `${address}, ${city}`;
  return {
    label,
    precision,
    lat,
    lon,
    address,
    city,
    cityId,
    country,
    countryName: countryName(country),
  };
}
