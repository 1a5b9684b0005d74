import { fold, readAmount } from '@food/core';
import { phrases } from './words';

const SIGN = `(?:(?:r|us|a|c|nz|hk|s|nt)?\\p{Sc}|[円元원đ]|บาท|(?<!\\p{L})(?:s/\\.?|r(?=\\d))|(?<!\\p{L})(?:${[
  'eur|euros?|usd|gbp|chf|sek|nok|dkk|pln|czk|huf|brl|mxn|inr|jpy|cny|thb|vnd|idr|aed|aud|cad',
  'kr|zł|kč|ft|lei|rs|rp|rm|tl|fr|kd|baht|yen|sar|dhs?|egp|ksh|zar|php|rub|uah|cfa',
  'руб|р|грн|лв|дин|тг|ر\\.س|د\\.إ|د\\.ك|ريال|درهم|دينار|جنيه|ש["״]ח|रु',
].join('|')})\\.?(?!\\p{L}))`;
const NUMBER = "\\p{Nd}+(?:[.,．٫٬'’\\u00a0\\u202f]\\p{Nd}+)*";
const AMOUNT = `(?:${SIGN}\\s?)?${NUMBER}(?:k|[.,:/][-–]{1,2}|€\\d\\d)?(?:\\s?${SIGN})?`;
const SIGNED = `(?:${SIGN}\\s?${NUMBER}|${NUMBER}\\s?${SIGN})`;
const EXACT = `(?:${SIGNED}|\\d+[.,]\\d\\d)`;
/** Such as "4.50 / 18" for a glass and a bottle. */
const AMOUNTS = `${EXACT}(?:(?:,\\s|[\\s|])+${EXACT})+|${AMOUNT}(?:(?:\\s?/\\s?|[-–])${AMOUNT})*`;
/** Not inside a word, a number, a time or a date, and no surcharge. */
const START = '(?<![\\p{sc=Latin}\\p{Nd}+/#]|\\p{Nd}[.,:-]|\\+\\s?\\p{Sc}?|\\p{Sc}\\s?)';

const SIZE = `(?:${[
  'small|sm|medium|med|large|lg|regular|reg|[sml]|xl|half|full|whole|single|double|starter|main',
  'glass|bottle|carafe|jug|(?:half )?pint|cup|bowl|(?:1/2 |meia )?dose|copo|garrafa|jarro|copa',
  'botella|tapa|media|(?:media )?ración|pequeñ[oa]|pequen[oa]|mediana|grande|piccola|klein|groß',
  'glas|flasche|verre|bouteille|petite?|[小中大並]份?|大盛り?',
  '\\d+(?:[.,]\\d+)?\\s?(?:[mc]?l|oz|cm|["”]|pcs)',
].join('|')})`;
const SIZED = `(?<![\\p{sc=Latin}\\p{Nd}'’.,/])\\(?${SIZE}\\)?[\\s:.…=]*`;
const LITRES = '0[.,]|\\d[.,]\\d\\d\\s?l\\b';
/** Such as "small 8 / large 12" or "3.00, large 3.50". The first amount is caught. */
const SIZES_AT_END = new RegExp(
  `(?:${SIZED}(${AMOUNT})|${START}(?!${LITRES})(${EXACT}))(?:[\\s,;/|·–—-]+${SIZED}${AMOUNT})+$`,
  'iu',
);
const ONE_SIZE = new RegExp(`^${SIZE}$`, 'iu');
/** What a price is for, or that it is the least. */
const TERMS =
  '\\s?(?:/\\s?|per |por |pro )(?:100\\s?g|\\p{L}{1,8})|\\+|\\s?[(（](?:税込み?|税抜き?)[)）]';

const UNPRICED = [
  'market price|mp|poa|price on request|preço do dia|sob consulta|según mercado|prix du marché',
  'tagespreis|時価|时价',
].join('|');
const UNPRICED_END = new RegExp(`(?:^|[\\s(.,;|–—-])(?:${UNPRICED})\\)?$`, 'iu');
const UNPRICED_CELLS = phrases('market, seasonal, ask, varies, n/a, na, null, none, tbd');

const AT_END = new RegExp(
  `(?:${START}|(?=\\p{Sc})(?<!\\+\\s?|\\p{Nd}))(${AMOUNTS})(?:\\s?(?:each|pp|p\\.p\\.)|(${TERMS}))?$`,
  'iu',
);
const WITHIN = new RegExp(`${START}(${SIGNED}|(?<=[\\t;|]\\s?)${NUMBER}(?=\\s?[\\t;|]))`, 'iu');
const AT_START = /^(\d+[.,]\d\d)(?=[\s\t;|–—-]+\p{L}{3})/u;
const WHOLE = new RegExp(`^(?:${AMOUNTS})$`, 'iu');
const ONE = new RegExp(`^(?:${AMOUNT})$`, 'iu');
const FIRST = new RegExp(`(${NUMBER})(?:(k)(?!\\p{L})|€(\\d\\d))?`, 'iu');
/** A price is looked for this far from a line's end. */
const TAIL = 80;

/** Other ways to end a line with a price, and the plain way to write each. */
const RESPELLINGS: [RegExp, string][] = [
  [/(?<=[\p{Nd}\p{Sc}])(?:[\s*.!\p{Extended_Pictographic}]|\ufe0f)+$/u, ''],
  [new RegExp(`[([（](${EXACT})[)\\]）]$`, 'iu'), ' $1'],
  [/(?<=\p{L} |\p{Sc})\.(\d\d)$/u, '0.$1'],
  [/(?<=[\s.…])(\d\d)p$/u, '0.$1'],
];

export const isSize = (text: string): boolean => ONE_SIZE.test(text);

export interface Price {
  price: number | null;
  /** As written, where there are several, or terms such as "/kg". `price` is the first. */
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

function sizedPrices(line: string, decimals: number): PricedLine | null {
  const [several, sized, exact] = SIZES_AT_END.exec(line.slice(-TAIL)) ?? [];
  const first = several && readPrice(sized ?? exact ?? '', decimals);
  if (!first) return null;
  return { price: first.price, several, before: line.slice(0, -several.length), after: '' };
}

/** A line's price, with the words on each side of it. */
export function findPrice(written: string, decimals: number): PricedLine | null {
  const tail = RESPELLINGS.reduce(
    (end, [way, plain]) => end.replace(way, plain),
    written.slice(-TAIL),
  );
  const line = written.slice(0, -TAIL) + tail;
  const sized = sizedPrices(line, decimals);
  if (sized) return sized;
  const unpriced = UNPRICED_END.exec(tail);
  if (unpriced) return { price: null, before: line.slice(0, -unpriced[0].length), after: '' };
  const end = AT_END.exec(tail);
  const found = end ?? WITHIN.exec(line) ?? AT_START.exec(line);
  const price = found && readPrice(found[1] ?? '', decimals);
  if (!price) return null;
  const at = end ? line.length - end[0].length : found.index;
  if (end?.[2]) price.several = end[0];
  return { ...price, before: line.slice(0, at), after: line.slice(at + found[0].length) };
}
