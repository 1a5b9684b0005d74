// prettier-ignore
const NUMBER_FIRST = new Set([
  'AU', 'CA', 'DZ', 'FR', 'GB', 'HK', 'IE', 'IN', 'LK', 'LU', 'MA', 'MY', 'NG', 'NZ', 'PH', 'PK',
  'SG', 'TH', 'TN', 'US', 'VN', 'ZA',
]);

/** A street and house number in the order that the country writes them. */
export function streetAddress(street: string, number: string, country: string): string {
  return (NUMBER_FIRST.has(country) ? `${number} ${street}` : `${street} ${number}`).trim();
}

/** How far away an address may be for a venue to be called near it. */
export const NEAR_ADDRESS_METERS = 200;
