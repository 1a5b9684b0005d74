import { fold } from '@food/core';
import { termsOf } from '../../../domain/name-index/terms';

// The lists here are model-labelled. Each group holds the folded spellings of one word.

const groupsOf = (text: string): string[][] =>
  text.split(',').map((group) => group.trim().split(' '));

const STREET_TYPES = groupsOf(`street st str, road rd, avenue ave av, boulevard blvd bd, lane ln,
  court ct, highway hwy, parkway pkwy, place pl, square sq, drive dr, terrace ter, crescent cres, way,
  rua r, avenida av avda, travessa tv trav, praca pc pr, largo lg, alameda al, estrada estr, beco,
  calle c cl, plaza pl pza, paseo, carrer, rue r, chemin ch, quai, impasse imp, via v, viale vle,
  piazza pza, corso, strasse str, platz pl, gasse, weg, allee, straat str, laan, plein, gatan, gata,
  gade, vagen, vej, veien, katu, tie, ulica ul, aleja al, caddesi cad cd, sokak sok sk, jalan jl,
  duong, улица ул, проспект пр просп, переулок пер, бульвар бул, площадь пл, вулиця вул`);
const DIRECTIONS = groupsOf(`north n, south s, east e, west w, northeast ne, northwest nw,
  southeast se, southwest sw`);
const TITLES = groupsOf(`saint st, sainte ste, sankt st, mount mt, fort ft, sao s, santa sta,
  santo sto, doutor dr, doctor dr, doktor dr, dom d, dona d, professor prof, general gen, junior jr`);
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/,
);
const PARTICLES = new Set(
  'de da do das dos del della delle dei di du des la le les el los las the of van von der den'.split(
    ' ',
  ),
);
/** A street's type, where it is written as one word with the name. */
const COMPOUND =
  /^(\p{L}{3,}?)(strasse|str|platz|gasse|weg|allee|straat|laan|plein|gatan|gata|gade|vagen|vej|veien|katu|tie)$/u;
const NUMBER_SIGN =
  /(?<![\p{L}\d])(?:n ?\.? ?[º°]|n[or]|n(?=\.)|n[uú]m(?:ero)?|№|#|д|дом)\.? ?(?=\d+(?!\d|st|nd|rd|th))/giu;
/** A flat or a floor, which says nothing of where the house is. */
const UNIT =
  /(?<= )(?:apt|apartment|flat|floor|suite|unit|apto|andar|piso|whg|кв)\.?(?: ?#?\d+\p{L}?| #?\p{L}\d*)(?=[ ,]|$)/giu;

const SPELLINGS = new Map<string, string[]>();
for (const group of [...STREET_TYPES, ...DIRECTIONS, ...TITLES]) {
  for (const word of group)
    SPELLINGS.set(word, [...new Set([...(SPELLINGS.get(word) ?? []), ...group])]);
}
const TYPE_WORDS = new Set(STREET_TYPES.flat());
const DIRECTION_WORDS = new Set(DIRECTIONS.flat());

/** What stands between two spaces, as it was written. */
export interface Chunk {
  text: string;
  /** How many commas come before it. */
  part: number;
}

export interface Word {
  /** Folded; an ordinal as its digits. */
  text: string;
  /** The whole of a compound such as "quendelstrasse", on the word that is its first half. */
  compound?: string;
  chunk: Chunk;
}

export const isParticle = (word: string): boolean => PARTICLES.has(word);
export const isStreetType = (word: string): boolean => TYPE_WORDS.has(word);
export const isDirection = (word: string): boolean => DIRECTION_WORDS.has(word);
export const isNumeric = (word: string): boolean => /^\d/.test(word);
export const withoutUnit = (address: string): string => address.replace(UNIT, '');

/** The ways to write a word, itself among them. */
export function spellingsOfWord(word: string): string[] {
  if (!/^\d+$/.test(word)) return SPELLINGS.get(word) ?? [word];
  const spelled = ORDINALS[Number(word) - 1];
  return [
    ...['', 'st', 'nd', 'rd', 'th', 'o'].map((end) => word + end),
    ...(spelled ? [spelled] : []),
  ];
}

function wordsIn(chunk: Chunk): Word[] {
  const folded = fold(chunk.text);
  if (/^\d+(?:[^\p{sc=Han}\p{sc=Hangul}]|$)/u.test(folded) && !/\p{L}{5}/u.test(folded)) {
    return [{ text: folded.replace(/^(\d+)(?:st|nd|rd|th| ?o)$/, '$1'), chunk }];
  }
  return termsOf(chunk.text).flatMap((text): Word[] => {
    const [, name, type] = COMPOUND.exec(text) ?? [];
    if (name && type)
      return [
        { text: name, compound: text, chunk },
        { text: type, chunk },
      ];
    return [{ text: String(ORDINALS.indexOf(text) + 1 || text), chunk }];
  });
}

/** What two spellings of one street's name share: "Rua de Santa Catarina", "R. Sta. Catarina". */
export function streetKey(name: string): string {
  return wordsOf(name)
    .filter(({ text }) => !isParticle(text))
    .map(({ text }) => spellingsOfWord(text)[0])
    .join(' ');
}

/** The words of a street's name or of a typed address. */
export function wordsOf(text: string): Word[] {
  return text
    .replace(NUMBER_SIGN, ' ')
    .replace(/(\p{L}{3}\.?)(?=\d)/gu, '$1 ')
    .split(/[,，、،]/)
    .flatMap((section, part) =>
      section.split(/\s+/).flatMap((chunk) => wordsIn({ text: chunk, part })),
    );
}
