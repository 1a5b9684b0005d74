export type PhoneSystem = 'ios' | 'android';

export interface Destination {
  name: string;
  lat: number | null;
  lon: number | null;
  pinRough: boolean;
  address: string;
  city: string;
}

/** Whose maps app a browser's device has. A desktop has none. */
export function phoneSystemOf(userAgent: string): PhoneSystem | null {
  if (/Android/.test(userAgent)) return 'android';
  return /iPhone|iPad/.test(userAgent) ? 'ios' : null;
}

/** The maps app finds a typed address better than a rough pin marks it. */
export function mapsAddress(
  system: PhoneSystem,
  { name, lat, lon, pinRough, address, city }: Destination,
): string {
  const pin = lat === null || (pinRough && address) ? null : `${lat},${lon}`;
  const written = encodeURIComponent(`${address || name}, ${city}`);
  if (system === 'ios') return `maps:?daddr=${pin ?? written}`;
  // Android reads a label between round brackets, so the name's own must go.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return pin ? `geo:${pin}?q=${pin}(${label})` : `geo:0,0?q=${written}`;
}
