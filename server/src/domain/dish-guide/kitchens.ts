import { readFileSync } from 'node:fs';
import { CUISINES, fold, type Cuisine } from '@food/core';
import { z } from 'zod';
import { packageFile } from '../../paths';
import { guideDishes, type GuideDish } from './entries';
import { lookUpDish } from './lookup';
import { listed, parseRows } from './rows';

/** How many places of a kind serve a dish, as steps of doubt. */
export const DOUBT = { most: 0, many: 1, some: 2 } as const;

/** The dishes that a kind of place tends to serve, each with its doubt. */
export type Kitchen = ReadonlyMap<GuideDish, number>;

/** Kinds of place that are found in every country, and so do not serve any one country's dishes. */
// prettier-ignore
const GENERAL: readonly Cuisine[] = [
  'bakery', 'barbecue', 'breakfast', 'burger', 'coffee', 'dessert', 'pizza', 'sandwich', 'seafood',
  'steakhouse', 'tea',
];

const FILE = 'server/data/kitchens.csv';
const FEW_CUISINES = 2;

const dishes = listed(';').pipe(
  z.array(
    z.string().transform((name) => {
      const dish = lookUpDish(name)?.dish;
      if (dish?.name !== name) throw new Error(`${FILE}: the guide has no dish called "${name}".`);
      return dish;
    }),
  ),
);

/** A speciality or a country within a cuisine. Without words or countries, the cuisine's default. */
const variety = z.object({
  cuisines: listed(' ').pipe(z.array(z.enum(CUISINES))),
  words: listed(';').transform((words) => words.map((word) => ` ${fold(word)} `)),
  countries: listed(' '),
  'on most menus': dishes,
  'on many menus': dishes,
  'also the rest': z.stringbool(),
});
type Variety = z.output<typeof variety>;

let byCuisine: Map<Cuisine, Variety[]> | undefined;

function varietiesOf(cuisine: Cuisine): Variety[] {
  if (!byCuisine) {
    const all = parseRows(FILE, readFileSync(packageFile(FILE), 'utf8'), variety);
    byCuisine = new Map(
      CUISINES.map((each) => [each, all.filter(({ cuisines }) => cuisines.includes(each))]),
    );
  }
  return byCuisine.get(cuisine) ?? [];
}

/** What its words say of a place comes first, then what its country says. */
function chosenVarieties(cuisine: Cuisine, text: string, country: string): Variety[] {
  const all = varietiesOf(cuisine);
  const choices = [
    all.filter(({ words }) => words.some((word) => text.includes(word))),
    all.filter(({ countries }) => countries.includes(country)),
    all.filter(({ words, countries }) => words.length + countries.length === 0),
  ];
  return choices.find(({ length }) => length > 0) ?? [];
}

/** A dish is rarer in a cuisine that borrowed it. */
function doubtIn(cuisine: Cuisine, { cuisines: [own], onMenus }: GuideDish): number {
  if (own === cuisine) return DOUBT[onMenus];
  const foreign = GENERAL.includes(cuisine) && !GENERAL.some((each) => each === own);
  return Math.min(DOUBT.some, DOUBT[onMenus] + (foreign ? 2 : 1));
}

function build(parts: { cuisine: Cuisine; varieties: Variety[] }[]): Kitchen {
  const kitchen = new Map<GuideDish, number>();
  for (const [order, { cuisine, varieties }] of parts.entries()) {
    // A place that lists many cuisines has only a little of each but its first.
    const thin = order > 0 && parts.length > FEW_CUISINES ? 1 : 0;
    const add = (dish: GuideDish, doubt: number): void => {
      kitchen.set(dish, Math.min(doubt + thin, kitchen.get(dish) ?? DOUBT.some));
    };
    for (const each of varieties) {
      for (const dish of each['on most menus']) add(dish, DOUBT.most);
      for (const dish of each['on many menus']) add(dish, DOUBT.many);
    }
    const whole = varieties.length === 0 || varieties.some((each) => each['also the rest']);
    // Where nothing is known of its speciality, a place may have any dish of its cuisine.
    if (!whole && varieties.some(({ words }) => words.length > 0)) continue;
    for (const dish of guideDishes()) {
      if (dish.cuisines.includes(cuisine)) add(dish, whole ? doubtIn(cuisine, dish) : DOUBT.some);
    }
  }
  return kitchen;
}

const MOST_REMEMBERED = 5000;
const built = new Map<string, Kitchen>();

/**
 * What a place probably serves, from its cuisines, its country and the folded words of its names
 * and foods. Places of one kind share one answer.
 */
export function kitchenOf(cuisines: readonly Cuisine[], words: string, country: string): Kitchen {
  const text = ` ${words} `;
  const parts = cuisines.map((cuisine) => ({
    cuisine,
    varieties: chosenVarieties(cuisine, text, country),
  }));
  const key = parts
    .flatMap(({ cuisine, varieties }) => [
      cuisine,
      ...varieties.map((each) => varietiesOf(cuisine).indexOf(each)),
    ])
    .join();
  const kitchen = built.get(key) ?? build(parts);
  if (built.size >= MOST_REMEMBERED) built.clear();
  built.set(key, kitchen);
  return kitchen;
}
