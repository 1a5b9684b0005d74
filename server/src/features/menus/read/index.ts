import {
  decimalsOf,
  DISH_LIMITS,
  MENU_TOO_LONG,
  menuEntryBody,
  nameKey,
  venueDietary,
  type DietaryFlag,
  type MenuEntry,
} from '@food/core';
import { textOf, unreadable } from '../../../domain/brought-files';
import { MAX_LINES, type Draft, type DraftDish } from './draft';
import { isTable, readMenuTable } from './table';
import { readMenuText } from './text';
import { recased } from './words';

const OTHER_FORMAT = /^\s*(%PDF|\{\\rtf|<[!?a-z]|[{[]\s*["{])/i;
/** Between digits, such a space groups thousands and stays. */
const ODD_SPACE = /(?<!\d)\p{Zs}|\p{Zs}(?!\d{3}(?!\d))/gu;
/** "Chicken 65 180" is no 65,180, so only these currencies' "1 500" is read as one number. */
const SPACED_THOUSANDS = new Set(['RUB', 'UAH', 'KZT', 'UZS', 'AMD', 'HUF', 'XOF', 'XAF', 'CZK']);
const SURE_GROUP = /(?<=\d) (?=0\d0(?!\d))/g;
const LIKELY_GROUP = /(?<=\d) (?=0\d0(?!\d))|(?<=(?<!\d[.,]?)\d\d?) (?=\d\d0(?!\d))/g;
const MAX_LENGTH = 300_000;
const SHOWN_LENGTH = 400;

export interface ReadMenu {
  dishes: MenuEntry[];
  leftOut: string[];
  /** The flags that this menu speaks of. */
  flags: DietaryFlag[];
}

function withPlainSpaces(text: string, currency: string | null): string {
  const grouping = SPACED_THOUSANDS.has(currency ?? '') ? LIKELY_GROUP : SURE_GROUP;
  return text.replace(ODD_SPACE, ' ').replace(grouping, '\u00a0');
}

function draftOf(text: string, decimals: number): Draft {
  if (text.trim() === '') throw unreadable('This menu is empty.');
  if (OTHER_FORMAT.test(text)) {
    throw unreadable('This file is not plain text or CSV. Copy the menu’s words and paste them.');
  }
  if (text.length > MAX_LENGTH) throw unreadable(`This file is too long. ${MENU_TOO_LONG}`);
  const rows = text.trim().split(/\r\n|[\n\r\v\f\u2028\u2029]/u, MAX_LINES + 1);
  if (rows.length > MAX_LINES) {
    throw unreadable(
      `This file has over ${MAX_LINES.toLocaleString('en')} lines. ${MENU_TOO_LONG}`,
    );
  }
  return isTable(text) ? readMenuTable(text, decimals) : readMenuText(rows, decimals);
}

function entryOf(dish: DraftDish): MenuEntry | null {
  const entry = {
    name: recased(dish.name),
    section: dish.section || null,
    description: recased(dish.description.filter(Boolean).join(' ')) || null,
    price: dish.price,
    dietary: venueDietary([...new Set(dish.dietary)]),
  };
  return /\p{L}/u.test(entry.name) && menuEntryBody.safeParse(entry).success ? entry : null;
}

/** The dishes of a menu in text or CSV. One that is past a limit, or there twice, is left out. */
export function readMenu(file: Uint8Array, currency: string | null): ReadMenu {
  const draft = draftOf(withPlainSpaces(textOf(file), currency), decimalsOf(currency));
  const byName = new Map<string, MenuEntry>();
  for (const dish of draft.dishes) {
    const entry = entryOf(dish);
    if (entry && !byName.has(nameKey(entry.name))) byName.set(nameKey(entry.name), entry);
    else draft.leftOut.push(dish.line);
    if (byName.size > DISH_LIMITS.perVenue) throw unreadable(MENU_TOO_LONG);
  }
  const dishes = [...byName.values()];
  if (dishes.length === 0) {
    throw unreadable('No dish was found. Put each on its own line, such as “Mapo tofu 11.50”.');
  }
  return {
    dishes,
    leftOut: draft.leftOut.map((line) => line.slice(0, SHOWN_LENGTH)),
    flags: [...new Set([...draft.flagColumns, ...dishes.flatMap(({ dietary }) => dietary)])],
  };
}
