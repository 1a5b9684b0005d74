/** Such as "€4.50". Null without a price. */
export function priceText(price: number | null, currency: string | null): string | null {
  if (price === null) return null;
  return price.toLocaleString('en', currency ? { style: 'currency', currency } : undefined);
}
