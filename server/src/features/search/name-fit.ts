import { nameKey } from '@food/core';
import { wholeName } from '../../domain/name-index/terms';
import type { Filters, IndexedVenue, VenueIndex } from '../../domain/ranking';
import { typedWords, type TypedWord } from './typed-words';

/** With more venues than this to look up, reading a whole city is quicker. */
const MOST_CANDIDATES = 10_000;

/** The `searchText`s that a venue or a dish is found by. */
interface Texts {
  name: string;
  topics: string;
  /** A venue's menu, or a dish's venue. Like the city, it narrows a search but finds nothing alone. */
  context: string;
  city: string;
}

type Fit = (texts: Texts) => boolean;

function loosely(words: TypedWord[], way: 'related' | 'forgiving'): Fit {
  return ({ name, topics, context, city }) => {
    let found = false;
    for (const { [way]: pattern, filler } of words) {
      if (pattern.test(name) || pattern.test(topics)) found = true;
      else if (!filler && !pattern.test(context) && !pattern.test(city)) return false;
    }
    return found;
  };
}

function venueTexts({ words, topics, menu, city }: IndexedVenue): Texts {
  return { name: words, topics, context: menu.words, city: city.words };
}

/** A venue's diets never describe a dish, so a dish has no topics. */
function dishTexts(name: string, { words, city }: IndexedVenue): Texts {
  return { name, topics: '', context: words, city: city.words };
}

/** Keeps what `fits` and is not `taken` by an earlier group. */
function filtersOf(fits: Fit, taken: Fit = () => false): Filters {
  return {
    venues: {
      venue: (venue) => fits(venueTexts(venue)),
      confirmVenue: (venue) => !taken(venueTexts(venue)),
    },
    dishes: {
      // Where one dish fits, the names of the whole menu together do.
      venue: (venue) => fits(dishTexts(venue.menu.words, venue)),
      confirmDish: (_, venue, at) => {
        const texts = dishTexts(venue.menu.words.split('\n')[at] ?? '', venue);
        return fits(texts) && !taken(texts);
      },
    },
  };
}

/** The venues with the rarest word that must be there, or null where that is no help. */
function candidatesFor(index: VenueIndex, typed: string, words: TypedWord[]): Set<string> | null {
  const cities = [...index.cities.values()];
  const [rarest] = words
    .filter(
      ({ filler, forgiving }) => !filler && !cities.some((city) => forgiving.test(city.words)),
    )
    .map(({ clues }) => [...clues, nameKey(typed)].map((word) => index.words.venuesWith(word)))
    .map((lists) => ({ lists, count: lists.reduce((total, ids) => total + ids.length, 0) }))
    .sort((one, other) => one.count - other.count);
  return rarest && rarest.count <= MOST_CANDIDATES ? new Set(rarest.lists.flat()) : null;
}

export interface NameFit {
  /** The very name; its words; related words, cuisines, foods and diets; a typo. None is in two. */
  groups: Filters[];
  /** All the groups as one. */
  any: Filters;
  /** No other venue, nor a dish of one, fits. */
  candidates: Set<string> | null;
}

export function nameFit(index: VenueIndex, typed: string): NameFit {
  const words = typedWords(typed, index.words);
  const whole = `${wholeName(typed)} `;
  const isWhole: Fit = ({ name }) => name.includes(whole);
  const starts: Fit = ({ name }) =>
    words.length > 0 && words.every((word) => word.starts.test(name));
  const [related, forgiving] = [loosely(words, 'related'), loosely(words, 'forgiving')];
  const orWhole =
    (fits: Fit): Fit =>
    (texts) =>
      fits(texts) || isWhole(texts);
  return {
    groups: [
      filtersOf(isWhole),
      filtersOf(starts, isWhole),
      filtersOf(related, orWhole(starts)),
      filtersOf(forgiving, orWhole(related)),
    ],
    any: filtersOf(orWhole(forgiving)),
    candidates: candidatesFor(index, typed, words),
  };
}
