import countryToCurrency from 'country-to-currency';

const CURRENCIES: Partial<Record<string, string>> = countryToCurrency;

export function currencyOf(country: string): string | null {
  return CURRENCIES[country] ?? null;
}
