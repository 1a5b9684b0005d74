import { CUISINES, fold, type Cuisine } from '@food/core';
import { append } from '../collections';
import data from './cuisine-words.json';
import { cuisineValues } from './cuisines';
import type { Tags } from './pbf';
import { kindOf, valuesOf } from './venue-tags';

/** The surest kind of clue in a name decides; in this order. */
const STRENGTH = { brand: 0, word: 1, local: 2, hint: 3 };

interface Clue {
  strength: number;
  cuisines: Cuisine[];
  food?: string;
  /** Where it holds, if not everywhere. */
  countries?: string[];
}

const MAX_FOODS = 10;
const MAX_GUESSES = 3;
const LONGEST_PHRASE = 4;
const UNSPACED = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
const FOOD_VALUE = /^[\p{L}\p{M} ]{2,30}$/u;
const NOT_FOODS = new Set(data.notFoods.split(', '));

/** Each script's cuisine, for a name written in it outside the country that uses it. */
const SCRIPTS: [RegExp, string, Cuisine][] = [
  [/\p{sc=Hangul}/u, 'KR', 'korean'],
  [/\p{sc=Thai}/u, 'TH', 'thai'],
  [/[\p{sc=Hiragana}\p{sc=Katakana}]/u, 'JP', 'japanese'],
  [/\p{sc=Ethiopic}/u, 'ET', 'ethiopian'],
  [/[ơưạảấầậắặếềệịọốồộớờợụứừự]/iu, 'VN', 'vietnamese'],
];
const BY_KIND: Partial<Record<string, Cuisine>> = {
  bakery: 'bakery',
  pastry: 'bakery',
  ice_cream: 'dessert',
};

function cuisinesIn(text: string): Cuisine[] {
  return text
    .split(' ')
    .filter(Boolean)
    .map((slug) => {
      const cuisine = CUISINES.find((known) => known === slug);
      if (!cuisine) throw new Error(`cuisine-words.json names the unknown cuisine ${slug}.`);
      return cuisine;
    });
}

/** The clues by whole word or phrase, and those that may lie inside a word. */
class Clues {
  private readonly whole = new Map<string, Clue[]>();
  private readonly inside = new Map<string, Clue[]>();
  private readonly insidePattern: RegExp;

  constructor() {
    const addAll = (
      groups: Record<string, string>,
      strength: number,
      countries?: string[],
    ): void => {
      for (const [slugs, words] of Object.entries(groups)) {
        this.add(words, { strength, cuisines: cuisinesIn(slugs), countries });
      }
    };
    addAll(data.brands, STRENGTH.brand);
    addAll(data.words, STRENGTH.word);
    addAll(data.hints, STRENGTH.hint);
    for (const [codes, groups] of Object.entries(data.local))
      addAll(groups, STRENGTH.local, codes.split(' '));
    for (const [food, [slugs = '', words = '']] of Object.entries(data.foods)) {
      this.add(words, { strength: STRENGTH.word, cuisines: cuisinesIn(slugs), food });
    }
    const longestFirst = [...this.inside.keys()].sort((one, other) => other.length - one.length);
    this.insidePattern = new RegExp(longestFirst.join('|'), 'gu');
  }

  private add(words: string, clue: Clue): void {
    for (const word of words.split(', ')) {
      append(
        word.endsWith('*') || UNSPACED.test(word) ? this.inside : this.whole,
        fold(word),
        clue,
      );
    }
  }

  in(name: string): Clue[] {
    const folded = fold(name);
    const words = folded.split(' ');
    const found = [...folded.matchAll(this.insidePattern)].flatMap(
      ([part]) => this.inside.get(part) ?? [],
    );
    for (let start = 0; start < words.length; start++) {
      // The longest phrase wins, so that "french fries" is not French.
      for (let end = Math.min(words.length, start + LONGEST_PHRASE); end > start; end--) {
        const clues = this.whole.get(words.slice(start, end).join(' '));
        if (!clues) continue;
        found.push(...clues);
        start = end - 1;
        break;
      }
    }
    return found;
  }
}

let shared: Clues | undefined;
const cluesIn = (name: string): Clue[] => (shared ??= new Clues()).in(name);

/** Whether a word says what a venue serves, and so not which venue it is. */
export function isFoodWord(word: string): boolean {
  return cluesIn(word).some(
    ({ strength, food, countries }) => food ?? countries ?? strength === STRENGTH.word,
  );
}

/**
 * What a venue probably serves, by its names, brand and kind, and never by its `cuisine` tag; and
 * the foods that its names and that tag mention.
 */
export function guessFood(
  name: string,
  tags: Tags,
  country: string,
): { cuisines: Cuisine[]; foods: string[] } {
  const names = new Set([
    name,
    tags.brand,
    tags['name:en'],
    tags['brand:en'],
    tags.alt_name,
    tags.official_name,
  ]);
  const clues = [...names]
    .flatMap((text) => (text ? cluesIn(text) : []))
    .filter(({ countries }) => countries?.includes(country) ?? true);
  for (const kind of [...valuesOf(tags.shop), ...valuesOf(tags.amenity)]) {
    const cuisine = Object.hasOwn(BY_KIND, kind) && BY_KIND[kind];
    if (cuisine)
      clues.unshift({
        strength: STRENGTH.brand,
        cuisines: [cuisine],
        food: kind === 'ice_cream' ? 'ice cream' : undefined,
      });
  }
  const script = SCRIPTS.find(([letters, home]) => home !== country && letters.test(name));
  if (script) clues.push({ strength: STRENGTH.local, cuisines: [script[2]] });

  // A restaurant that calls itself a café may serve anything.
  const misleads = ({ strength, cuisines }: Clue): boolean =>
    strength === STRENGTH.hint && cuisines.includes('coffee') && kindOf(tags) !== 'cafe';
  const telling = clues.filter((clue) => clue.cuisines.length > 0 && !misleads(clue));
  const surest = Math.min(...telling.map(({ strength }) => strength));
  const cuisines = telling
    .filter(({ strength }) => strength === surest)
    .flatMap((clue) => clue.cuisines);
  const tagged = cuisineValues(tags.cuisine).filter(
    (value) =>
      FOOD_VALUE.test(value) &&
      !NOT_FOODS.has(value) &&
      !CUISINES.some((slug) => slug === value.replace(' ', '_')),
  );
  const foods = [
    ...tagged,
    ...[...tagged.flatMap(cluesIn), ...clues].flatMap(({ food }) => food ?? []),
  ];
  return {
    cuisines: [...new Set(cuisines)].slice(0, MAX_GUESSES),
    foods: [...new Set(foods)].slice(0, MAX_FOODS),
  };
}
