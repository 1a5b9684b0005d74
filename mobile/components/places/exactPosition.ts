import type { Position } from '@food/core';
import * as Location from 'expo-location';

const WORST_ACCURACY_METERS = 100;
const TIMEOUT_MS = 15_000;

/** A fresh, close fix: the position that ranks venues may be minutes old and a street away. */
export async function exactPosition(): Promise<Position | 'denied' | 'vague'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), TIMEOUT_MS))),
    ]);
    if (!fix || (fix.coords.accuracy ?? 0) > WORST_ACCURACY_METERS) return 'vague';
    return { lat: fix.coords.latitude, lon: fix.coords.longitude };
  } catch {
    return 'vague';
  } finally {
    clearTimeout(timer);
  }
}
