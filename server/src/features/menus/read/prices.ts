import { fold, readAmount } from '@food/core';
import { phrases } from './words';

const SIGN = `(?:(?:r|us|a|c|nz|hk|s|nt)?\\p{Sc}|[円元원đ]|(?<!\\p{L})(?:${[
  'eur|euros?|usd|gbp|chf|sek|nok|dkk|pln|czk|huf|brl|mxn|inr|jpy|cny|thb|vnd|idr|aed|aud|cad',
  'kr|zł|kč|ft|lei|rs|rp|rm|tl|fr|kd|baht|yen|руб',
].join('|')})\\.?(?!\\p{L}))`;
const NUMBER = "\\p{Nd}+(?:[.,．٫٬'’\\u00a0\\u202f]\\p{Nd}+)*";
const AMOUNT = `(?:${SIGN}\\s?)?${NUMBER}(?:k|[.,][-–]|€\\d\\d)?(?:\\s?${SIGN})?`;
const SIGNED = `(?:${SIGN}\\s?${NUMBER}|${NUMBER}\\s?${SIGN})`;
const EXACT = `(?:${SIGNED}|\\d+[.,]\\d\\d)`;
/** Such as "4.50 / 18" for a glass and a bottle. */
const AMOUNTS = `${EXACT}(?:\\s+${EXACT})+|${AMOUNT}(?:(?:\\s?/\\s?|[-–])${AMOUNT})*`;
/** Not inside a word, a number, a time or a date, and no surcharge. */
const START = '(?<![\\p{sc=Latin}\\p{Nd}+/#]|\\p{Nd}[.,:-]|\\+\\s?\\p{Sc}?|\\p{Sc}\\s?)';

const UNPRICED = [
  'market price|mp|poa|price on request|preço do dia|sob consulta|según mercado|prix du marché',
  'tagespreis|時価|时价',
].join('|');
const UNPRICED_END = new RegExp(`(?:^|[\\s(.,;|–—-])(?:${UNPRICED})\\)?$`, 'iu');
const UNPRICED_CELLS = phrases('market, seasonal, ask, varies, n/a, na, null, none, tbd');

const AT_END = new RegExp(
  `(?:${START}|(?=\\p{Sc})(?<!\\+\\s?|\\p{Nd}))(${AMOUNTS})(?:\\s?(?:each|pp|p\\.p\\.))?$`,
  'iu',
);
const WITHIN = new RegExp(`${START}(${SIGNED}|(?<=[\\t;|]\\s?)${NUMBER}(?=\\s?[\\t;|]))`, 'iu');
const WHOLE = new RegExp(`^(?:${AMOUNTS})$`, 'iu');
const ONE = new RegExp(`^(?:${AMOUNT})$`, 'iu');
const FIRST = new RegExp(`(${NUMBER})(?:(k)(?!\\p{L})|€(\\d\\d))?`, 'iu');
/** A price is looked for this far from a line's end. */
const TAIL = 60;

export interface Price {
  price: number | null;
  /** As written, where there are several. `price` is the first. */
  several?: string;
}

/** Text that is a price and nothing else, or that says there is none. Otherwise null. */
export function readPrice(text: string, decimals: number): Price | null {
  if (text.length > TAIL) return null;
  const words = fold(text);
  if (words === '' || UNPRICED_CELLS.has(words) || UNPRICED_END.test(text)) return { price: null };
  const written = text.replace(/(?<=^\D*\d{1,3}(?: \d{3})*) (?=\d{3}(?!\d))/g, '\u00a0');
  if (!WHOLE.test(written)) return null;
  const [, number = '', thousands, cents] = FIRST.exec(written) ?? [];
  const amount = readAmount(cents ? `${number}.${cents}` : number, decimals);
  if (amount === null) return null;
  return {
    price: thousands ? amount * 1000 : amount,
    ...(!ONE.test(written) && { several: text }),
  };
}

export interface PricedLine extends Price {
  before: string;
  after: string;
}

/** A line's price, with the words on each side of it. */
export function findPrice(line: string, decimals: number): PricedLine | null {
  const tail = line.slice(-TAIL);
  const unpriced = UNPRICED_END.exec(tail);
  if (unpriced) return { price: null, before: line.slice(0, -unpriced[0].length), after: '' };
  const end = AT_END.exec(tail);
  const found = end ?? WITHIN.exec(line);
  const price = found && readPrice(found[1] ?? '', decimals);
  if (!price) return null;
  const at = end ? line.length - end[0].length : found.index;
  return { ...price, before: line.slice(0, at), after: line.slice(at + found[0].length) };
}
