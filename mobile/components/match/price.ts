import { t } from '@/lib/i18n';

const COUNTRIES_BY_SIGN = {
  '€': 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK',
  '£': 'GB GG GI IM JE',
  '¥': 'CN JP',
  '₹': 'IN',
  '₩': 'KR',
};

export const PRICE_BANDS = [1, 2, 3, 4] as const;

/** Such as "€€". Where a currency has no single sign, the dollar's is the custom. */
export function priceSigns({
  priceBand,
  country,
}: {
  priceBand: number | null;
  country: string;
}): string | null {
  if (!priceBand) return null;
  const [sign = '$'] =
    Object.entries(COUNTRIES_BY_SIGN).find(([, codes]) => codes.includes(country)) ?? [];
  return sign.repeat(priceBand);
}

/** Such as "€€ Moderate". */
export function priceWords(priceBand: number, country: string): string {
  const band = PRICE_BANDS[priceBand - 1] ?? 1;
  return `${priceSigns({ priceBand, country })} ${t(`venue.facts.band.${band}`)}`;
}
