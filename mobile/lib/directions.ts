import { mapsAddress, phoneSystemOf, type Destination } from '@food/core';
import { Linking, Platform } from 'react-native';

export type { Destination };

/** Hands a venue to the phone's own maps app. False where there is none. */
export async function openDirections(venue: Destination): Promise<boolean> {
  const { OS } = Platform;
  const system = OS === 'ios' || OS === 'android' ? OS : phoneSystemOf(navigator.userAgent);
  return (
    system !== null &&
    Linking.openURL(mapsAddress(system, venue)).then(
      () => true,
      () => false,
    )
  );
}
