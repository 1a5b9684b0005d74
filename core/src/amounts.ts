import { fold } from './fold';

const GROUPING = /[\s'’٬]/gu;
const SHAPE = /^(\d+|\d{1,3}(?:[.,]\d{2,3})*[.,]\d{3})(?:([.,])(\d{1,3}))?$/;

/** How many decimals a currency's prices have. */
export function decimalsOf(currency: string | null): number {
  if (!currency) return 2;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

/**
 * A number as people write prices: "4.50", "4,5", "1.234,50", "1 200". Three digits after the only
 * mark are thousands, unless the currency has three decimals. Null for anything else.
 */
export function readAmount(text: string, decimals: number): number | null {
  const plain = text
    .replace(/\p{Nd}/gu, fold)
    .replace(/[．٫]/gu, '.')
    .replace(GROUPING, '');
  const [, whole, mark, fraction = ''] = SHAPE.exec(plain) ?? [];
  if (whole === undefined) return null;
  const digits = whole.replace(/\D/g, '');
  if (mark && whole.includes(mark)) return fraction.length === 3 ? Number(digits + fraction) : null;
  const thousands = fraction.length === 3 && decimals < 3 && /^[1-9]\d{0,2}$/.test(whole);
  return Number(thousands ? digits + fraction : `${digits}.${fraction}0`);
}
