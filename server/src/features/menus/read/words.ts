import { fold, tidyLine } from '@food/core';

/** Folded phrases, from a list with commas. */
export function phrases(list: string): Set<string> {
  return new Set(list.split(',').map(fold));
}

const SECTIONS = phrases(`starters, starter, appetizers, appetisers, small plates, snacks, tapas,
  soups, salads, mains, main, main courses, main dishes, entrees, large plates, specials, sides,
  side dishes, extras, desserts, puddings, sweets, cakes, pastries, drinks, beverages, hot drinks,
  cold drinks, soft drinks, wines, beers, cocktails, breakfast, brunch, lunch, dinner, kids, pizzas,
  pastas, burgers, sandwiches, curries, breads, entradas, petiscos, sopas, saladas, pratos,
  pratos principais, peixes, carnes, acompanhamentos, sobremesas, bebidas, vinhos, entrantes,
  raciones, ensaladas, principales, platos principales, postres, plats, boissons, antipasti, primi,
  primi piatti, secondi, secondi piatti, contorni, dolci, bevande, vorspeisen, suppen, salate,
  hauptgerichte, hauptspeisen, beilagen, nachspeisen, getränke, voorgerechten, hoofdgerechten,
  nagerechten, dranken, khai vị, món chính, tráng miệng, đồ uống, закуски, супы, салаты, десерты,
  напитки, 前菜, 凉菜, 热菜, 主菜, 主食, 甜品, 饮料, デザート, 飲み物`);

/** What a menu says besides its dishes. It is matched against folded text. */
const NOTE = new RegExp(
  `\\b(${[
    'prices?( are)? (incl\\w*|excl\\w*|in|subject|may)|all (prices|our|dishes)|vat|mwst|iva|tva|btw',
    'tax(es)?|service charge|gratuity|allerg\\w*|alerg\\w*|please|thank you|ask (about|your|our|us)',
    'opening (hours|times)|open (daily|every|from|mon\\w*|tue\\w*)|www|https?|wi ?fi',
  ].join('|')})\\b|^(tel(?! aviv)|phone|page|total|subtotal|updated|printed|exported|generated)\\b`,
);

const TITLE = /\b(menu|ementa|cardapio|carta|carte|speisekarte|price list|thuc don)\b|^dish(es)?$/;
const DAY = '(?:mon|tue|wed|thu|fri|sat|sun)(?:s|r|[a-z]*day)?';
const OPENING_TIME = new RegExp(`^${DAY}\\s?(?:[–-]|to)\\s?${DAY}[\\s:,]+\\d`, 'i');
const DECORATION = /^(?:#+|[=*_~[【]+|[-–—]{2,})\s*|(?<![\s=*_~#:：–—-])[\s=*_~#:：\]】–—-]+$/gu;
const MARKED_HEADING = /[:：]$|^#+\s|^[=*_~[【–—-].*[=*_~\]】–—-]$/u;
const INITIALS = /\b(bbq|blt|ipa|xl|xo)\b|(?<=\d[ ,/]{1,3})[ml](?= \p{Sc}?\d)/giu;

export const isNote = (line: string): boolean => NOTE.test(fold(line));
export const isOpeningTime = (line: string): boolean => OPENING_TIME.test(line);
export const isTitle = (line: string): boolean => TITLE.test(fold(line));
export const isKnownSection = (line: string): boolean => SECTIONS.has(fold(line));
export const isHeading = (line: string): boolean =>
  MARKED_HEADING.test(line) || isKnownSection(line);

export function inCapitals(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** One tidy line. Text that is all in one case gets a capital first letter and no others. */
export function recased(text: string): string {
  const line = tidyLine(text).normalize('NFC');
  if (line !== line.toUpperCase() && line !== line.toLowerCase()) return line;
  return line
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replace(/^\p{L}/u, (letter) => letter.toUpperCase())
    .replace(INITIALS, (word) => word.toUpperCase());
}

export function sectionName(heading: string): string {
  return recased(heading.replace(DECORATION, ''));
}
