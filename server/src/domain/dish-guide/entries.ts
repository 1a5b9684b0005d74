import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CUISINES,
  INGREDIENTS,
  mapDimensions,
  TASTE_MAX,
  type Cuisine,
  type Ingredient,
  type Taste,
} from '@food/core';
import { z } from 'zod';
import { packageFile } from '../../paths';
import { listed, parseRows } from './rows';

const COURSES = ['main', 'starter', 'side', 'sweet', 'drink'] as const;
const ON_MENUS = ['most', 'many', 'some'] as const;

/** A dish as restaurants usually serve it. Model-labelled, and never a fact about one venue's dish. */
export interface GuideDish {
  name: string;
  otherNames: readonly string[];
  about: string;
  /** Its own cuisine first. Empty for a drink that belongs to none. */
  cuisines: readonly Cuisine[];
  course: (typeof COURSES)[number];
  /** How many menus of its first cuisine have it. */
  onMenus: (typeof ON_MENUS)[number];
  taste: Taste;
  contains: readonly Ingredient[];
}

const FOLDER = packageFile('server/data/dish-guide');

const value = z.string().regex(/^\d$/).transform(Number).pipe(z.number().max(TASTE_MAX));

const row = z.object({
  name: z.string().min(1),
  'other names': listed(';'),
  about: z.string().min(1),
  cuisines: listed(' ').pipe(z.array(z.enum(CUISINES))),
  course: z.enum(COURSES),
  'on menus': z.enum(ON_MENUS),
  contains: listed(' ').pipe(z.array(z.enum(INGREDIENTS))),
  ...mapDimensions(() => value),
});

/** The entries of one file of the guide. */
export function parseGuideFile(file: string, text: string): GuideDish[] {
  return parseRows(file, text, row).map((data) => ({
    name: data.name,
    otherNames: data['other names'],
    about: data.about,
    cuisines: data.cuisines,
    course: data.course,
    onMenus: data['on menus'],
    taste: mapDimensions((dimension) => data[dimension]),
    contains: data.contains,
  }));
}

let dishes: readonly GuideDish[] | undefined;

/** Every entry, in the order of the files. */
export function guideDishes(): readonly GuideDish[] {
  dishes ??= readdirSync(FOLDER)
    .filter((file) => file.endsWith('.csv'))
    .sort()
    .flatMap((file) => parseGuideFile(file, readFileSync(join(FOLDER, file), 'utf8')));
  return dishes;
}
