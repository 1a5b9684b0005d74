import type { VenueDetail } from '@food/core';
import { setStringAsync } from 'expo-clipboard';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

type Addressed = Pick<VenueDetail, 'name' | 'address' | 'city' | 'lat' | 'lon'>;

/** Its own address, or else the closest one. */
export function streetWords({
  address,
  nearAddress,
}: Partial<Pick<VenueDetail, 'address' | 'nearAddress'>>): string {
  return address || (nearAddress ? t('venue.near', { address: nearAddress }) : '');
}

export function positionWords({
  lat,
  lon,
}: Partial<Pick<Addressed, 'lat' | 'lon'>>): string | null {
  return typeof lat === 'number' && typeof lon === 'number'
    ? `${lat.toFixed(5)}, ${lon.toFixed(5)}`
    : null;
}

/** What a maps app can find: the address, or else the position, or else the name. */
export function findableAddress(venue: Addressed): string {
  const { name, address, city } = venue;
  return address ? `${address}, ${city}` : (positionWords(venue) ?? `${name}, ${city}`);
}

export async function copyAddress(venue: Addressed): Promise<void> {
  const copied = await setStringAsync(findableAddress(venue)).catch(() => false);
  showToast(t(copied ? 'venue.go.copied' : 'venue.go.notCopied'));
}
