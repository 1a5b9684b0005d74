import { nameKey } from '@food/core';

const NAMES = new Intl.DisplayNames('en', { type: 'region' });

// prettier-ignore
const OTHER_NAMES = {
  USA: 'US', 'United States of America': 'US', UK: 'GB', 'Great Britain': 'GB', England: 'GB',
  Scotland: 'GB', Wales: 'GB', 'Northern Ireland': 'GB', UAE: 'AE', Turkey: 'TR', Korea: 'KR',
  'Czech Republic': 'CZ', 'The Netherlands': 'NL', 'Hong Kong': 'HK', Macao: 'MO', Myanmar: 'MM',
  'Ivory Coast': 'CI', Palestine: 'PS',
};

export function countryName(code: string): string {
  return NAMES.of(code) ?? code;
}

/** Each country's code under the name keys of the code, its English name and its own name. */
export function indexCountries(codes: Iterable<string>): Map<string, string> {
  const named = [...codes].flatMap((code) => {
    const language = new Intl.Locale('und', { region: code }).maximize().language;
    const own = new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code) ?? code;
    return [own, countryName(code), code].map((name) => [name, code] as const);
  });
  return new Map(
    [...named, ...Object.entries(OTHER_NAMES)].map(([name, code]) => [nameKey(name), code]),
  );
}
