import { DIETARY_FLAGS, fold, type DietaryFlag } from '@food/core';
import { hasHeader, readTable, unreadable } from '../../../domain/brought-files';
import { flagNamed, flagsIn, takeMarks } from './diet-marks';
import { MAX_LINES, type Draft, type DraftDish } from './draft';
import { isSize, readPrice, type Price } from './prices';
import { isHeading, isNote, phrases, sectionName } from './words';

const COLUMNS = {
  name: phrases(`dish, dishes, dish name, name, item, items, item name, menu item, product,
    product name, title, prato, nome, plato, nombre, plat, nom, piatto, gericht, gerecht, naam`),
  section: phrases(`section, menu section, category, course, group, secção, seção, categoria,
    sección, catégorie, sezione, kategorie, categorie`),
  price: phrases('price, prices, unit price, preço, precio, prix, prezzo, preis, prijs, pvp'),
  description: phrases(`description, item description, details, ingredients, descrição,
    descripción, descrizione, beschreibung, omschrijving`),
  diet: phrases('diet, diets, dietary, diet flags, dietary flags, tags, dieta'),
};
type Column = keyof typeof COLUMNS | DietaryFlag;

const YES = phrases('yes, y, true, 1, x, ✓, ✔, sim, s, sí, oui, ja, wahr, verdadeiro, vrai');

function columnOf(heading: string): Column | undefined {
  const words = fold(heading.slice(0, 60).replace(/\(.*\)|\p{Sc}|\b(eur|usd|gbp)$/giu, ''));
  const named = Object.entries(COLUMNS).find(([, names]) => names.has(words));
  return named ? (named[0] as Column) : flagNamed(words);
}

/** Two known headings, and not just a key such as "vegan, gluten-free". */
function isHeader(cells: string[]): boolean {
  const known = cells.map(columnOf).filter((column) => column !== undefined);
  const named = known.includes('name') && cells.length > 1 && !/\d/.test(cells.join(''));
  return named || (known.length > 1 && known.some((column) => column in COLUMNS));
}

export const isTable = (text: string): boolean => hasHeader(text, isHeader);

/** A price with a decimal comma and no quotes falls into two cells. */
function rejoinPrice(cells: string[], at: number): string[] {
  const price = cells.slice(at, at + 2).join(',');
  return at >= 0 && /\d,\d{1,2}(\D|$)/.test(price) ? cells.toSpliced(at, 2, price) : cells;
}

/** From columns such as Small and Large. */
function priceOfSizes(header: string[], cells: string[], decimals: number): Price | null {
  const sized = header.flatMap((size, at) =>
    isSize(size) && cells[at] ? { size, cell: cells[at] } : [],
  );
  const first = readPrice(sized[0]?.cell ?? '', decimals);
  return (
    first && { ...first, several: sized.map(({ size, cell }) => `${size} ${cell}`).join(' / ') }
  );
}

export function readMenuTable(text: string, decimals: number): Draft {
  const { separator, titles, header, rows } = readTable(text, isHeader, MAX_LINES);
  const columns = (header ?? []).map(columnOf);
  if (!columns.includes('name')) {
    throw unreadable('No column holds the dishes’ names. Give it the heading “Dish”.');
  }
  const lineOf = (cells: string[]): string => cells.filter(Boolean).join(' · ');
  const flagColumns = DIETARY_FLAGS.filter((flag) => columns.includes(flag));
  const dishes: DraftDish[] = [];
  const leftOut = titles.map(lineOf);
  let section: string | null = null;

  for (const row of rows.filter((cells) => cells.join() !== header?.join())) {
    const split = separator === ',' && row.length > columns.length;
    const cells = split ? rejoinPrice(row, columns.indexOf('price')) : row;
    const cell = (column: Column): string => cells[columns.indexOf(column)] ?? '';
    const line = lineOf(row);
    const alone = row.filter(Boolean).length === 1;
    const { text: name, flags } = takeMarks(cell('name'));
    const price = cell('price')
      ? readPrice(cell('price'), decimals)
      : priceOfSizes(header ?? [], cells, decimals);
    if (alone && !isNote(line) && (cell('section') || isHeading(line))) {
      section = sectionName(line);
      continue;
    }
    // A spreadsheet's merged cells name a section once.
    if (name && cell('section')) section = sectionName(cell('section'));
    if (!name || !price || isNote(name) || cells.slice(columns.length).some(Boolean)) {
      leftOut.push(line);
      continue;
    }
    dishes.push({
      line,
      name,
      section,
      description: [cell('description'), price.several ?? ''],
      price: price.price,
      dietary: [
        ...flags,
        ...flagsIn(cell('diet')).flags,
        ...flagColumns.filter(
          (flag) => YES.has(fold(cell(flag))) || flagNamed(cell(flag)) === flag,
        ),
      ],
    });
  }
  return {
    dishes,
    leftOut,
    flagColumns: columns.includes('diet') ? [...DIETARY_FLAGS] : flagColumns,
  };
}
