import { wholeName } from '../../domain/name-index/terms';
import type { WordIndex } from '../../domain/name-index/word-index';
import type { Filter, IndexedVenue, VenueIndex } from '../../domain/ranking';
import { typedWords, type Leniency, type TypedWord } from './typed-words';

/** With more venues than this to look at, reading a whole city in order is quicker. */
const MOST_CANDIDATES = 8000;

/** The `searchText`s that a venue or a dish is found by. */
interface Texts {
  name: string;
  topics: string;
  /** A venue's menu, or a dish's venue. Like the city, it narrows a search but finds nothing alone. */
  context: () => string;
  city: string;
}

type Serves = (venue: IndexedVenue) => boolean;
type Lists = (readonly IndexedVenue[])[];

/** One way in which a name can fit what was typed. */
interface Fit {
  test: (texts: Texts) => boolean;
  /** Lists that hold every venue that passes, from the indexes of `name` and of `context`. */
  lists: (own: WordIndex<IndexedVenue>, context: WordIndex<IndexedVenue>) => Lists;
}

/** The venues or the dishes that fit in one way. With null `candidates`, any venue may. */
export type Group = (kind: 'venues' | 'dishes') => {
  filter: Filter;
  candidates: Set<IndexedVenue> | null;
};

const countOf = (lists: Lists): number => lists.reduce((total, { length }) => total + length, 0);

function shortest(choices: Lists[]): Lists {
  return choices.toSorted((one, other) => countOf(one) - countOf(other))[0] ?? [];
}

function listsOf(word: TypedWord, way: Leniency, index: WordIndex<IndexedVenue>): Lists {
  return word[way].clues.map((clue) => index.withWord(clue));
}

function byWholeName(typed: string): Fit {
  const whole = wholeName(typed);
  return { test: ({ name }) => name.includes(` ${whole} `), lists: (own) => [own.withName(whole)] };
}

function byStarts(words: TypedWord[]): Fit {
  return {
    test: ({ name }) => words.length > 0 && words.every(({ starts }) => starts.pattern.test(name)),
    lists: (own) => shortest(words.map((word) => listsOf(word, 'starts', own))),
  };
}

function loosely(words: TypedWord[], way: Leniency, cityWords: string): Fit {
  const needed = words.filter((word) => !word.filler && !word[way].pattern.test(cityWords));
  return {
    test: ({ name, topics, context, city }) => {
      const isOwn = (word: TypedWord): boolean =>
        word[way].pattern.test(name) || word[way].pattern.test(topics);
      const isAround = (word: TypedWord): boolean =>
        word[way].pattern.test(city) || word[way].pattern.test(context());
      return (
        words.some(isOwn) && words.every((word) => word.filler || isOwn(word) || isAround(word))
      );
    },
    lists: (own, context) =>
      shortest([
        words.flatMap((word) => listsOf(word, way, own)),
        ...needed.map((word) => [...listsOf(word, way, own), ...listsOf(word, way, context)]),
      ]),
  };
}

function venueTexts({ words, topics, menu, city }: IndexedVenue): Texts {
  return { name: words, topics, context: () => menu.words(), city: city.words };
}

/** A venue's diets never describe a dish, so a dish has no topics. Without `at`, the whole menu. */
function dishTexts({ words, menu, city }: IndexedVenue, at?: number): Texts {
  return { name: menu.words(at), topics: '', context: () => words, city: city.words };
}

/** The venues that probably serve what was typed: besides those `named`, or `merged` with them. */
function withLikely(named: Group, serves: Serves, merged: boolean): Group {
  return (kind) => {
    const group = named(kind);
    if (kind === 'dishes') return merged ? group : { filter: {}, candidates: new Set() };
    const fits = (venue: IndexedVenue): boolean => group.filter.confirmVenue?.(venue) !== false;
    return {
      filter: {
        confirmVenue: (venue) =>
          merged ? serves(venue) || fits(venue) : serves(venue) && !fits(venue),
      },
      candidates: null,
    };
  };
}

function groupOf({ venueWords, dishWords }: VenueIndex, fits: Fit[], earlier: Fit[]): Group {
  const fitsAny = (texts: Texts): boolean => fits.some(({ test }) => test(texts));
  const belongs = (texts: Texts): boolean =>
    fitsAny(texts) && !earlier.some(({ test }) => test(texts));
  return (kind) => {
    const lists = fits.flatMap((fit) =>
      kind === 'venues' ? fit.lists(venueWords, dishWords) : fit.lists(dishWords, venueWords),
    );
    const filter: Filter =
      kind === 'venues'
        ? { confirmVenue: (venue) => belongs(venueTexts(venue)) }
        : {
            // Where one dish fits, the names of the whole menu together do.
            confirmVenue: (venue) => fitsAny(dishTexts(venue)),
            confirmDish: (venue, at) => belongs(dishTexts(venue, at)),
          };
    return { filter, candidates: countOf(lists) > MOST_CANDIDATES ? null : new Set(lists.flat()) };
  };
}

/**
 * The very name; its words; related words, cuisines, foods and diets; a typo; the words less any
 * food; a place that probably `serves` it. None is in two groups. `merged` gives them all as one,
 * for an order that the diner chose.
 */
export function groupsByFit(
  index: VenueIndex,
  typed: string,
  merged: boolean,
  serves?: Serves,
): Group[] {
  const words = typedWords(typed, [index.venueWords, index.dishWords]);
  const cityWords = [...index.cities.values()].map((city) => city.words).join('');
  const whole = byWholeName(typed);
  const forgiving = loosely(words, 'forgiving', cityWords);
  // A place may be known for a food that it does not list: "francesinha santiago".
  const named = words.filter(({ filler }) => !filler);
  const besidesFoods = named.filter(({ term }) => !index.foods.has(term));
  const lastResort = besidesFoods.length < named.length ? [byStarts(besidesFoods)] : [];
  const anyFit = groupOf(index, [whole, forgiving, ...lastResort], []);
  const likely = serves && withLikely(anyFit, serves, merged);
  if (merged) return [likely ?? anyFit];
  const fits = [
    whole,
    byStarts(words),
    loosely(words, 'related', cityWords),
    forgiving,
    ...lastResort,
  ];
  const groups = fits.map((fit, at) => groupOf(index, [fit], fits.slice(0, at)));
  return likely ? [...groups, likely] : groups;
}
