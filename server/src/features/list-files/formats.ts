import type { ListFormat } from '@food/core';
import { stringify } from 'csv-stringify/sync';
import { markup } from '../../domain/pages';

export interface ExportedPlace {
  name: string;
  note: string;
  address: string;
  city: string;
  lat: number | null;
  lon: number | null;
}

const CREDIT = 'Includes place data © OpenStreetMap contributors (ODbL) and GeoNames (CC BY 4.0).';

/** The mark tells Excel that it is UTF-8. A leading apostrophe keeps "=ask Rui" text. */
function csv(_title: string, places: ExportedPlace[]): string {
  const guarded = (text: string): string => (/^[=+\-@\t\r＝＋－＠]/.test(text) ? `'${text}` : text);
  const rows = places.map(({ name, note, address, city, lat, lon }) => [
    ...[name, note, address, city].map(guarded),
    lat,
    lon,
  ]);
  const columns = ['Name', 'Note', 'Address', 'City', 'Latitude', 'Longitude'];
  // Quoted, so that a spreadsheet that splits at semicolons finds no formula inside a note.
  const options = { bom: true, record_delimiter: '\r\n', quoted_match: /[;\t\r\n]/ };
  return stringify([columns, ...rows], options);
}

/** Maps apps read a description as HTML, so a note is escaped for that and again for XML. */
function kml(title: string, places: ExportedPlace[]): string {
  const marks = places.map(({ name, note, address, city, lat, lon }) => {
    const written = [address, city].filter(Boolean).join(', ');
    return markup`<Placemark><name>${name}</name>${[
      written && markup`<address>${written}</address>`,
      note &&
        markup`<description>${note.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</description>`,
      lat !== null && markup`<Point><coordinates>${lon},${lat}</coordinates></Point>`,
    ]}</Placemark>\n`;
  });
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
<name>${title}</name><description>${CREDIT}</description>
${marks}</Document></kml>
`.source;
}

function geojson(title: string, places: ExportedPlace[]): string {
  const features = places.map(({ name, note, address, city, lat, lon }) => ({
    type: 'Feature',
    geometry: lat === null ? null : { type: 'Point', coordinates: [lon, lat] },
    properties: { name, description: note, address, city },
  }));
  return JSON.stringify(
    { type: 'FeatureCollection', name: title, attribution: CREDIT, features },
    null,
    1,
  );
}

export const WRITERS: Record<ListFormat, typeof csv> = { csv, kml, geojson };
