import type { VenueDetail } from '@food/core';
import { Linking, Platform } from 'react-native';

export type Destination = Pick<
  VenueDetail,
  'name' | 'lat' | 'lon' | 'pinRough' | 'address' | 'city'
>;

/** Whose maps app this device has. A desktop has none. */
function system(): 'ios' | 'android' | null {
  if (Platform.OS === 'ios' || Platform.OS === 'android') return Platform.OS;
  if (/Android/.test(navigator.userAgent)) return 'android';
  return /iPhone|iPad/.test(navigator.userAgent) ? 'ios' : null;
}

/** The maps app finds a typed address better than a rough pin marks it. */
function mapsAddress({ name, lat, lon, pinRough, address, city }: Destination): string | null {
  const pin = lat === null || (pinRough && address) ? null : `${lat},${lon}`;
  const written = encodeURIComponent(`${address || name}, ${city}`);
  // Android reads a label between round brackets, so the name's own must go.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  switch (system()) {
    case 'ios':
      return `maps:?daddr=${pin ?? written}`;
    case 'android':
      return pin ? `geo:${pin}?q=${pin}(${label})` : `geo:0,0?q=${written}`;
    case null:
      return null;
  }
}

/** Hands a venue to the phone's own maps app. False where there is none. */
export async function openDirections(venue: Destination): Promise<boolean> {
  const address = mapsAddress(venue);
  return (
    address !== null &&
    Linking.openURL(address).then(
      () => true,
      () => false,
    )
  );
}
