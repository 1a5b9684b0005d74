import * as z from 'zod';
import type { TextLimit } from '../limits';
import { venueRef } from './cards';
import { cityId, id, latitude, line, longitude, prose, stars } from './fields';
import { LIST_NOTE, listId, listName, MAX_LIST_ENTRIES } from './lists';
import { route } from './route';

export const MAX_IMPORT_PLACES = MAX_LIST_ENTRIES;
/** Of the file as it is sent, and again of all that is unpacked from it. */
export const MAX_IMPORT_BYTES = 30 * 2 ** 20;
export const IMPORTED_NAME: TextLimit = { min: 1, max: 200 };
export const IMPORTED_ADDRESS: TextLimit = { min: 0, max: 400 };

export const LIST_FORMATS = {
  csv: 'text/csv',
  kml: 'application/vnd.google-earth.kml+xml',
  geojson: 'application/geo+json',
} as const;
export type ListFormat = keyof typeof LIST_FORMATS;

/** Stands for a list's id in the routes that export and share. */
export const RECOMMENDATIONS = 'recommendations';

export function listExportPath(list: string, format: ListFormat): string {
  return `/me/lists/${encodeURIComponent(list)}/export?format=${format}`;
}

const importVenue = venueRef.extend({
  address: z.string(),
  city: z.string(),
  closedDown: z.boolean(),
  distanceMeters: z.number().nullable().describe("From the file's position"),
});
export type ImportVenue = z.output<typeof importVenue>;

const previewEntry = z.object({
  name: z.string(),
  note: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  identity: z.string().nullable().describe('Tells two places of one name apart; send it back'),
  venue: importVenue.nullable().describe('Null unless the match is sure'),
  candidates: z.array(importVenue),
  wanted: z.boolean().describe('False for a place that the file only reviews'),
  lists: z.array(z.string()).describe('The lists of a zip that it is on'),
  stars: z.number().nullable().describe('From a reviews file'),
  review: z.string(),
});
export type PreviewEntry = z.output<typeof previewEntry>;

const importedEntry = z.object({
  name: line(IMPORTED_NAME),
  note: prose(LIST_NOTE).default(''),
  address: line(IMPORTED_ADDRESS).default(''),
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  identity: z.string().max(100).nullish(),
  venueId: id.nullish().describe('Without one, it is kept as a name'),
  lists: z
    .array(listName.nullable())
    .min(1)
    .max(100)
    .default([null])
    .describe('Your lists of these names, started if need be. Null is the list in the path'),
});
export type ImportedEntry = z.input<typeof importedEntry>;

const TOO_MANY = `Import at most ${MAX_IMPORT_PLACES.toLocaleString('en')} places at a time.`;

export const listFilesRoutes = {
  previewImport: route({
    method: 'POST',
    path: '/me/lists/import/preview',
    summary: 'Read saved places and match them to venues. It saves nothing and fetches no link',
    query: z.object({
      cityId: cityId.optional().describe('Where to look for places that have only a name'),
    }),
    file: {
      description: 'A Google Takeout zip or any file in it, GeoJSON, CSV, or one place to a line',
      maxBytes: MAX_IMPORT_BYTES,
    },
    response: z.object({
      entries: z.array(previewEntry),
      leftOut: z.number().describe('Entries without a name'),
      unreadFiles: z.array(z.string()).describe('Files of a zip that could not be read'),
    }),
  }),
  importPlaces: route({
    method: 'POST',
    path: '/me/lists/:id/import',
    summary: 'Save previewed places, all or none. What is on a list already is skipped',
    params: z.object({ id: listId }),
    maxBodyBytes: MAX_IMPORT_BYTES,
    body: z.object({
      entries: z
        .array(importedEntry)
        .max(2 * MAX_IMPORT_PLACES, TOO_MANY)
        .describe('A place may come twice, with a note for each of two lists'),
      ratings: z
        .array(z.object({ venueId: id, stars }))
        .max(MAX_IMPORT_PLACES, TOO_MANY)
        .default([])
        .describe('They earn no points and never replace a rating of yours'),
    }),
    response: z.object({
      added: z.number(),
      skipped: z.number(),
      rated: z.number(),
      lists: z.array(z.object({ id: z.string(), name: z.string(), added: z.number() })),
    }),
  }),
};
