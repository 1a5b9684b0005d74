import * as z from 'zod';
import {
  MAX_CUISINES,
  MAX_PAGE_SIZE,
  PAGE_SIZE,
  TEXT_LIMITS,
  UNITS_PER_GRAPHEME,
  type TextLimit,
} from '../limits';
import { CUISINES, DIETARY_FLAGS, mapDimensions, TASTE_MAX } from '../taste';
import { nameKey } from '../fold';
import { textLength, tidyLine, tidyProse } from '../text';

// NUL and half a surrogate pair: PostgreSQL can store neither.
const UNSTORABLE = /\0|\p{Cs}/u;
/** What an entry of PostgreSQL's indexes can hold of a name. */
const MOST_KEY_BYTES = 2000;

function textProblem(value: string, { min, max }: TextLimit): string | null {
  const tooLong = (): string => `Use at most ${max.toLocaleString('en')} characters.`;
  if (value.length > max * UNITS_PER_GRAPHEME) return tooLong();
  if (UNSTORABLE.test(value)) return 'Remove the hidden character that came with pasted text.';
  const length = textLength(value);
  if (length > max) return tooLong();
  if (length >= min) return null;
  return min === 1 ? 'Fill this in.' : `Write at least ${min} characters.`;
}

function limited(tidy: (value: string) => string, limit: TextLimit): z.ZodString {
  return z
    .string('Fill this in.')
    .overwrite(tidy)
    .superRefine((value, context) => {
      const message = textProblem(value, limit);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .describe(`${limit.min} to ${limit.max} characters as a person counts them`);
}

/** Text that keeps its line breaks. */
export function prose(limit: TextLimit): z.ZodString {
  return limited(tidyProse, limit);
}

function utf8Length(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '-').length;
}

/** One line of text, such as a name. */
export function line(limit: TextLimit): z.ZodString {
  return limited(tidyLine, limit).refine(
    (value) => textProblem(value, limit) !== null || utf8Length(nameKey(value)) <= MOST_KEY_BYTES,
    'Use fewer accents and symbols.',
  );
}

/** A number in a query string, which the app sends as a number. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number> {
  const fromText = (value: unknown): unknown =>
    typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return z.preprocess<unknown, z.ZodNumber, number>(fromText, schema);
}

export const queryFlag = z.union([z.boolean(), z.stringbool()], 'Use true or false.');

export const id = z.guid('That is not an id.').toLowerCase();
export const byId = z.object({ id });
export const instant = z.iso.datetime({ offset: true });

/** The path that `POST /media` answered with. */
export const mediaPath = z.string().regex(/^[\w./-]{1,100}$/, 'That is not an uploaded file.');

/** A GeoNames id, or the id that the server gave a town that GeoNames lacks. */
export const cityId = z.string().regex(/^[\w-]{1,40}$/, 'That is not a city.');

export const handle = z
  .string('Choose a handle.')
  .overwrite((value) => value.normalize('NFKC').trim().replace(/^@/, ''))
  .regex(
    new RegExp(`^\\w{${TEXT_LIMITS.handle.min},${TEXT_LIMITS.handle.max}}$`),
    `Use ${TEXT_LIMITS.handle.min} to ${TEXT_LIMITS.handle.max} letters (a to z), digits or underscores.`,
  );
/** A handle can pass to someone else, so an id may stand in its place. */
export const byHandle = z.object({ handle: z.union([handle, id]) });

export const latitude = z.number('Give a latitude.').min(-90).max(90);
export const longitude = z.number('Give a longitude.').min(-180).max(180);

const STARS_RULE = 'Choose 1 to 5 whole stars.';
export const stars = z.int(STARS_RULE).min(1, STARS_RULE).max(5, STARS_RULE);

const STEP_RULE = `Set all six tastes, each from 0 to ${TASTE_MAX}.`;
const tasteStep = z.int(STEP_RULE).min(0, STEP_RULE).max(TASTE_MAX, STEP_RULE);
export const tasteValues = z.object(
  mapDimensions(() => tasteStep),
  STEP_RULE,
);

const distinct = <T>(values: T[]): T[] => [...new Set(values)];

export const cuisine = z.enum(CUISINES, 'Choose a cuisine from the list.');
export const cuisines = z
  .array(cuisine)
  .overwrite(distinct)
  .max(MAX_CUISINES, `Choose at most ${MAX_CUISINES} cuisines.`);
export const dietaryFlag = z.enum(DIETARY_FLAGS, 'Choose a dietary need from the list.');
export const dietary = z.array(dietaryFlag).overwrite(distinct);
export const dietaryQuery = z
  .string()
  .transform((flags) => flags.split(',').filter(Boolean))
  .pipe(dietary)
  .describe('Only places that list all of these dietary flags, separated by commas');

export const tasteProfile = tasteValues.extend({
  cuisines: cuisines.min(1, 'Choose at least one cuisine.'),
  dietary: dietary.default([]),
});

const LIMIT_RULE = `Ask for 1 to ${MAX_PAGE_SIZE} items.`;
export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: queryNumber(z.int(LIMIT_RULE).min(1, LIMIT_RULE).max(MAX_PAGE_SIZE, LIMIT_RULE)).default(
    PAGE_SIZE,
  ),
});

/** Where the viewer stands, for distances. */
export const positionQuery = z.object({
  lat: queryNumber(latitude).optional(),
  lon: queryNumber(longitude).optional(),
});

/** The places in reach: around a position, else in a city, else in the viewer's home city. */
export const scopeQuery = positionQuery.extend({ cityId: cityId.optional() });
export type ScopeQuery = z.output<typeof scopeQuery>;
