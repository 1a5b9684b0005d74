import { fold, type Taste } from '@food/core';
import { guideDishes, type GuideDish } from './entries';
import { isOrigin, modifiersIn, type Modifier, type Phrase } from './modifiers';
import { keyOf, wordsOf } from './words';

export interface GuideMatch {
  dish: GuideDish;
  /** What to call it: "Salmon carpaccio" is a "Carpaccio", not the entry's "Beef carpaccio". */
  name: string;
  /** The entry's words on what it is. Empty where the name changes what it is made of. */
  about: string;
  /** The entry's values, hotter where the name says "spicy". */
  taste: Taste;
  /** What the name puts in the place of the usual meat or fish. */
  filling: 'flesh' | 'meatless' | null;
}

interface Named {
  dish: GuideDish;
  written: string;
}

interface Found extends Named {
  around: Phrase[];
}

const MOST_WORDS = 24;
const MOST_REMEMBERED = 20_000;
const SPICY_AT_LEAST = 3;

const MENU_NUMBER = /^\s*(?:(?:no|nr)\.?\s*|#)?[a-z]?\d{1,3}[a-z]?\s*[.):–-]?\s+/iu;
const COOK = /^\s*(?:(?:chef|uncle|aunt|auntie)\s)?(\p{L}+)['’]s\s(.+)/iu;
const AMOUNT =
  /[$€£¥]\s?[\d.,]+|\bx\s?\d+\b|\d\s?[/⁄]\s?\d|\d[\d.,]*\s?(?:[$€£"”个個]|(?:x|g|gr|kg|oz|lb|ml|cl|l|cm|inch|pcs?|pieces?|un|uds?|kpl)\b)/giu;
const ASIDE = /[([【][^)\]】]*[)\]】]?/gu;
const DESCRIPTION = /\s[-–—|/]\s|[:;]/u;
const SERVED_WITH =
  /\s(?:(?:served|topped)\s)?(?:with|without|w\/|no|on|over|com|em|c\/|sem|con|sin|avec|sans|mit|ohne|с|со)(?:\s|(?<=\/))/giu;
const LISTED_WITH = /,|\s(?:and|ja|&|\+)\s/giu;
const LATIN = /[\p{sc=Latin}\d]+/gu;
const OTHER_SCRIPT = /(?:(?!\p{sc=Latin})\p{L}\p{M}*)+/gu;

let byKey: Map<string, Named> | undefined;

function named(words: readonly string[]): Named | undefined {
  byKey ??= new Map(
    guideDishes().flatMap((dish) =>
      [dish.name, ...dish.otherNames].map(
        (written) => [keyOf(written), { dish, written }] as const,
      ),
    ),
  );
  return byKey.get(words.join(''));
}

const isKind = (word = ''): boolean => modifiersIn([word]).phrases[0]?.modifier === 'kind';

/** Also with the kind of dish at the other end: "Diavola pizza" is "Pizza diavola". */
function namedEitherWay(words: readonly string[]): Named | undefined {
  return (
    named(words) ??
    (isKind(words[0]) ? named([...words.slice(1), ...words.slice(0, 1)]) : undefined) ??
    (isKind(words.at(-1)) ? named([...words.slice(-1), ...words.slice(0, -1)]) : undefined)
  );
}

const has = (phrases: Phrase[], ...wanted: Modifier[]): boolean =>
  phrases.some(({ modifier }) => wanted.includes(modifier));

const namesProtein = (name: string): boolean =>
  has(modifiersIn(wordsOf(name)).phrases, 'flesh', 'substitute');

/** "Lobster" and "Asparagus" are dishes, but beside other foods they are ingredients. */
const isIngredient = ({ written }: Named): boolean => {
  const { only, phrases } = modifiersIn(wordsOf(written));
  return only && !has(phrases, 'kind', 'pasta');
};

function allows(found: Named, { modifier, key }: Phrase): boolean {
  const { dish, written } = found;
  const sweet = dish.course === 'drink' || dish.course === 'sweet' || dish.taste.savory < 2;
  const savoury = !sweet && dish.course !== 'side' && !isIngredient(found);
  switch (modifier) {
    case 'plain':
    case 'hot':
    case 'meatless':
      return true;
    case 'flesh':
    case 'substitute':
    case 'vegetable':
      return savoury && !namesProtein(written);
    case 'topping':
      return savoury;
    case 'flavour':
      return sweet && dish.course !== 'side';
    case 'pasta':
      return dish.cuisines[0] === 'italian' && dish.course === 'main';
    case 'kind':
      return wordsOf(`${dish.name} ${dish.about}`).includes(key);
  }
}

/** "Spinach and ricotta" is two modifiers. */
const unjoined = (words: readonly string[]): string[] =>
  words.filter((word, at) => word !== 'and' || at === 0 || at === words.length - 1);

/** The longest name among the words that leaves only modifiers which suit its dish. */
function among(words: readonly string[]): Found | undefined {
  for (let size = words.length; size > 0; size -= 1) {
    // Of two names as long, the later is the dish: "falafel burrito".
    for (let start = words.length - size; start >= 0; start -= 1) {
      const found = namedEitherWay(words.slice(start, start + size));
      if (!found) continue;
      const [own] = found.dish.cuisines;
      const before = words.slice(0, start).filter((word) => !own || !isOrigin(word, own));
      const sides = [before, words.slice(start + size)].map(unjoined).map(modifiersIn);
      const around = sides.flatMap(({ phrases }) => phrases);
      if (sides.every(({ only }) => only) && around.every((each) => allows(found, each))) {
        return { ...found, around };
      }
    }
  }
  return undefined;
}

/** The dish that a name starts with, where the rest is what comes with it. */
function leading(text: string): Found | undefined {
  const whole = among(wordsOf(text));
  if (whole) return whole;
  for (const { index } of [...text.matchAll(SERVED_WITH)].reverse()) {
    const found = among(wordsOf(text.slice(0, index)));
    if (found) return found;
  }
  // "Burger and fries" is a burger, but "Bacon, leek and potato pie" is no list of dishes.
  for (const { index, 0: joiner } of text.matchAll(LISTED_WITH)) {
    const found = among(wordsOf(text.slice(0, index)));
    if (!found || isIngredient(found)) continue;
    const rest = wordsOf(text.slice(index + joiner.length));
    const { only, phrases } = modifiersIn(rest);
    const course = among(rest)?.dish.course;
    if (course === 'side' || course === 'drink' || (only && !has(phrases, 'kind'))) return found;
  }
  return undefined;
}

/** "Tony's carbonara", but not "Goat's cheese salad". */
function byCook(title: string): Found | undefined {
  const [, cook, rest] = COOK.exec(title) ?? [];
  return cook && rest && !namesProtein(cook) ? leading(rest) : undefined;
}

function find(name: string): Found | undefined {
  const exact = named(wordsOf(name));
  if (exact) return { ...exact, around: [] };
  const bare = name.replace(AMOUNT, ' ').replace(MENU_NUMBER, '');
  const [title = ''] = bare.replace(ASIDE, ' ').split(DESCRIPTION);
  if (wordsOf(title).length > MOST_WORDS) return undefined;
  const found = leading(title) ?? byCook(title);
  if (found || title.search(OTHER_SCRIPT) < 0) return found;
  // A name in two scripts says the same thing twice: "麻婆豆腐 Mapo tofu".
  return leading(bare.replace(OTHER_SCRIPT, ' ')) ?? leading(title.replace(LATIN, ' '));
}

function matchOf(name: string): GuideMatch | null {
  const found = find(name.normalize('NFKC'));
  if (!found) return null;
  const { dish, written, around } = found;
  // "Double" is a size, though "Doubles" are a dish.
  const { only, phrases } = modifiersIn(wordsOf(written));
  const sizeOnly = only && phrases.every(({ modifier }) => modifier === 'plain');
  if (sizeOnly && fold(name) !== fold(written)) return null;
  const all = modifiersIn(wordsOf(name)).phrases;
  // What is served with a dish of pork seldom replaces the pork: "Francesinha with prawns".
  const served =
    has(all, 'flesh', 'substitute') &&
    !namesProtein(written) &&
    !dish.contains.includes('pork') &&
    keyOf(name) !== keyOf(written);
  const refilled = served || has(around, 'flesh', 'substitute', 'vegetable');
  const spicy = Math.max(dish.taste.spicy, has(around, 'hot') ? SPICY_AT_LEAST : 0);
  const changed = refilled || has(all, 'meatless');
  return {
    dish,
    name: changed && namesProtein(dish.name) ? written : dish.name,
    about: changed && written !== name ? '' : dish.about,
    taste: { ...dish.taste, spicy },
    filling: refilled ? (has(all, 'flesh') ? 'flesh' : 'meatless') : null,
  };
}

const remembered = new Map<string, GuideMatch | null>();

/**
 * The guide's entry for a name on a menu. Every word before "with…" must belong to the entry's name
 * or be a known modifier, so it says nothing rather than name the wrong dish.
 */
export function lookUpDish(name: string): GuideMatch | null {
  const known = remembered.get(name);
  if (known !== undefined) return known;
  const match = matchOf(name);
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  remembered.set(name, match);
  return match;
}
