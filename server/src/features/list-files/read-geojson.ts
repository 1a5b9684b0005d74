import { unreadable } from '../../domain/brought-files';
import {
  MAX_ENTRIES_READ,
  placeFrom,
  positionFrom,
  starsFrom,
  tooManyPlaces,
  type BroughtPlace,
  type Entries,
} from './place';

type Fields = Partial<Record<string, unknown>>;

/** Takeout has written both `Google Maps URL` and `google_maps_url`. */
function fieldsOf(value: unknown): Fields {
  if (typeof value !== 'object' || value === null) return {};
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key.toLowerCase().replace(/[ _]/g, ''), field]),
  );
}

function firstText(...values: unknown[]): string {
  const text = values.find((value) => typeof value === 'string' && value.trim() !== '');
  return typeof text === 'string' ? text : '';
}

/** What Takeout puts in `Comment` for a place that it has lost. */
const NO_LOCATION = /^No location information/i;

function placeOf(feature: unknown): BroughtPlace | null {
  const { geometry, properties } = fieldsOf(feature);
  const own = fieldsOf(properties);
  const location = fieldsOf(own.location);
  const { coordinates } = fieldsOf(geometry);
  const [lon, lat] = Array.isArray(coordinates) ? (coordinates as unknown[]) : [];
  const { latitude, longitude } = fieldsOf(location.geocoordinates ?? location);
  const address = firstText(location.address, own.address);
  const comment = firstText(own.comment);
  const stars = own.fivestarratingpublished ?? own.starrating;
  const text = firstText(own.reviewtextpublished, own.reviewcomment);
  return placeFrom({
    name: firstText(location.name, location.businessname, own.name, own.title, address),
    notes: [firstText(own.note, own.description), NO_LOCATION.test(comment) ? '' : comment],
    address,
    city: firstText(own.city),
    position: positionFrom(lat, lon) ?? positionFrom(latitude, longitude),
    link: firstText(own.googlemapsurl),
    review: stars === undefined && text === '' ? null : { stars: starsFrom(stars), text },
  });
}

/** Takeout's saved places and reviews in both their shapes, and any GeoJSON with names. */
export function readGeoJson(text: string): Entries {
  let parsed: unknown;
  try {
    parsed = JSON.parse(text);
  } catch {
    throw unreadable('This JSON file is damaged or cut short. Download it again.');
  }
  const features = Array.isArray(parsed) ? parsed : fieldsOf(parsed).features;
  if (!Array.isArray(features)) return [];
  if (features.length > MAX_ENTRIES_READ) throw tooManyPlaces();
  return features.map(placeOf);
}
