import { fold } from '@food/core';

const UNSPACED = '\\p{sc=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{sc=Hangul}\\p{sc=Thai}';
const WORD = new RegExp(`[${UNSPACED}]|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`, 'gu');

/** One form for a singular and its plural. Short words keep theirs: "fries" is not "fry". */
function singular(word: string): string {
  if (word.length <= 3 || word === 'fries') return word;
  return word
    .replace(/(?<!s)s$/, '')
    .replace(/(?<=..(?:o|ch|sh))e$/, '')
    .replace(/(?<=..)ie$/, 'y');
}

/** Slips and variants that menus often have. A nearest spelling would read "beet" as "beef". */
const SPELLINGS = new Map(
  Object.entries({
    bolognese: 'bolognaise bolognesa',
    broccoli: 'brocoli brocolli',
    bruschetta: 'bruscheta brushetta bruchetta',
    caesar: 'ceasar cesar ceaser',
    cappuccino: 'cappucino capuccino capucino',
    chicken: 'chiken chikken',
    chilli: 'chili chilly',
    croissant: 'croisant',
    dal: 'daal dhal dahl',
    fettuccine: 'fetuccine fettucine fettuccini fettucini',
    focaccia: 'foccacia focacia',
    gnocchi: 'gnochi',
    hummu: 'humu houmou hommu',
    linguine: 'linguini',
    margherita: 'margharita margerita margheritta',
    mozzarella: 'mozarella mozzarela',
    omelette: 'omelet omlette omlet',
    pepperoni: 'peperoni',
    prosciutto: 'proscuitto prosciuto',
    quesadilla: 'quesadila',
    risotto: 'risoto rissoto',
    sandwich: 'sandwhich sandwitch',
    schnitzel: 'schnitzle shnitzel',
    shawarma: 'shawarmah shwarma schawarma',
    spaghetti: 'spagetti spagheti',
    tiramisu: 'tiramissu tiramisou',
    yogurt: 'yoghurt',
  }).flatMap(([usual, others]) => others.split(' ').map((other) => [other, usual] as const)),
);

/** A name's words as the guide compares them. In a script without spaces, each character is one. */
export function wordsOf(text: string): string[] {
  return (fold(text).match(WORD) ?? []).map(singular).map((word) => SPELLINGS.get(word) ?? word);
}

/** Spaces do not count: "cheese burger" is "cheeseburger". */
export function keyOf(text: string): string {
  return wordsOf(text).join('');
}
