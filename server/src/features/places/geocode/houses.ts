import { distanceMeters, fold, nameKey, type Position } from '@food/core';
import { cheapest } from '../collections';
import type { NameMatch } from './name-match';
import { isNumeric, type Chunk, type Word } from './street-words';

export interface House extends Position {
  number: string;
}

export interface FoundHouse {
  /** As mapped if it is exact, and otherwise as typed; empty if none was typed. */
  number: string;
  exact: boolean;
  /** Null where the street has no number to go by. */
  position: Position | null;
  /** The typed text that is the number. */
  chunks: Chunk[];
}

/** What may follow a number and still be part of it: "21 A", "12 bis", "17 к2", "12 1/2". */
const SUFFIX = /^(?:\p{L}|bis|ter|(?:к|корп|с|стр) ?\d*|1 2)$/u;
const POSTCODE = /^(?:\d{5,}|\d{4,5}-\d{3,4})$/;
const MAX_CHUNKS = 4;
const WIDEST_RANGE = 50;
/** Two numbers further apart than this are not on one stretch of street. */
const NEIGHBOURS_METERS = 1500;
const OTHER_SIDE_FACTOR = 4;
/** Here "3-15" is a block and a lot, and not a range of houses. */
const BLOCK_NUMBERS = ['CO', 'JP', 'KR', 'TW'];

const chunksOf = (words: Word[]): Chunk[] => [...new Set(words.map(({ chunk }) => chunk))];
const textOf = (chunks: Chunk[]): string => chunks.map(({ text }) => text).join(' ');
const startsNumber = ({ text }: Chunk): boolean =>
  isNumeric(fold(text)) && !/^\d+(?:st|nd|rd|th)$/i.test(text);

/** The number that starts a row of chunks, with its suffixes. */
function numberAtStart([first, ...rest]: Chunk[]): Chunk[] {
  if (!first || !startsNumber(first)) return [];
  const chunks = [first];
  for (const chunk of rest) {
    const followsBlock = /^(?:к|корп|стр)$/.test(fold(chunks.at(-1)?.text ?? ''));
    if (chunk.part !== first.part || !(followsBlock || SUFFIX.test(fold(chunk.text)))) break;
    chunks.push(chunk);
  }
  return chunks;
}

function typedNumber(before: Chunk[], after: Chunk[]): Chunk[] {
  const leading = before
    .map((_, at) => numberAtStart(before.slice(at)))
    .find((chunks) => chunks.at(-1) === before.at(-1));
  if (leading) return leading;
  const [first, next] = after;
  const text = first?.text ?? '';
  const opensTown = !!first?.part && first.part === next?.part;
  const isPostcode = POSTCODE.test(text) || (opensTown && /^\d{4}$/.test(text));
  return isPostcode ? [] : numberAtStart(after);
}

function holds({ number }: House, wanted: number): boolean {
  const [from = NaN, to = NaN] = /^(\d+) ?[-–] ?(\d+)$/.exec(number)?.slice(1).map(Number) ?? [];
  const sameSide = (to - from) % 2 === 1 || (wanted - from) % 2 === 0;
  return from < to && to - from <= WIDEST_RANGE && from <= wanted && wanted <= to && sameSide;
}

/** Where a number would stand between its neighbours, on its own side of the street if it can. */
function estimate(houses: House[], wanted: number): Position | null {
  // "5. krs" and "2º" are floors.
  const numbered = houses.map((house) => ({
    ...house,
    value: Number(/^\d+(?![\d.º])/.exec(house.number)?.[0]),
  }));
  const gap = ({ value }: { value: number }): number => Math.abs(value - wanted);
  const sameSide = numbered.filter((house) => gap(house) % 2 === 0);
  // The other side's numbers may run far ahead, so they count for less.
  const guides = sameSide.length > 0 ? sameSide : numbered;
  const below = cheapest(
    guides.filter(({ value }) => value <= wanted),
    gap,
  );
  const above = cheapest(
    guides.filter(({ value }) => value > wanted),
    gap,
  );
  if (!below || !above || distanceMeters(below, above) > NEIGHBOURS_METERS)
    return cheapest(
      numbered,
      (house) => gap(house) * (guides.includes(house) ? 1 : OTHER_SIDE_FACTOR),
    );
  const share = (wanted - below.value) / (above.value - below.value);
  return {
    lat: below.lat + (above.lat - below.lat) * share,
    lon: below.lon + (above.lon - below.lon) * share,
  };
}

/** The typed house among a street's. Several are found where a city has two streets of one name. */
export function findHouses(match: NameMatch, houses: House[], country: string): FoundHouse[] {
  const [before, after] = [chunksOf(match.before), chunksOf(match.after)];
  const typed = typedNumber(before, after);
  const exactly = (found: House[], chunks: Chunk[]): FoundHouse[] =>
    found.map((house) => ({ number: house.number, exact: true, position: house, chunks }));
  const keys = houses.map(({ number }) => nameKey(number));
  // Mappers write numbers in every way, so any text beside the name is tried, the longest first.
  for (let count = MAX_CHUNKS; count > 0; count--) {
    for (const chunks of [before.slice(-count), after.slice(0, count)]) {
      if (chunks.length < count || !typed.every((chunk) => chunks.includes(chunk))) continue;
      const key = nameKey(textOf(chunks));
      const found = houses.filter((_, at) => keys[at] === key);
      if (found.length > 0) return exactly(found, chunks);
    }
  }
  const number = textOf(typed);
  const wanted = parseInt(fold(number), 10);
  const inRange =
    String(wanted) === fold(number) &&
    !BLOCK_NUMBERS.includes(country) &&
    houses.find((house) => holds(house, wanted));
  if (inRange) return exactly([inRange], typed);
  return [
    { number, exact: false, position: number ? estimate(houses, wanted) : null, chunks: typed },
  ];
}
