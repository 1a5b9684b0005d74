import { distanceMeters, type Position } from '@food/core';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { create } from 'zustand';

type LocationAccess = 'checking' | 'unasked' | 'granted' | 'denied' | 'unavailable';

interface Whereabouts {
  access: LocationAccess;
  position: Position | null;
}

const RECENT_FIX_MS = 120_000;
const FIX_TIMEOUT_MS = 8000;
/** A smaller move keeps the old position, so that lists do not reload under the diner's thumb. */
const WORTHWHILE_MOVE_METERS = 100;

const useWhereabouts = create<Whereabouts>(() => ({ access: 'checking', position: null }));

/** Four decimals are about ten metres, which is all that a distance needs to leave the phone. */
function coarse(degrees: number): number {
  return Math.round(degrees * 1e4) / 1e4;
}

/**
 * With Location off, Android offers to turn it on. Closing that dialog makes the app active, which
 * looks again, so only a tap may open it.
 */
async function fix(tapped: boolean): Promise<Position> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('No position in time')), FIX_TIMEOUT_MS);
  });
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
      (await Promise.race([
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: tapped,
        }),
        tooSlow,
      ]));
    return { lat: coarse(coords.latitude), lon: coarse(coords.longitude) };
  } finally {
    clearTimeout(timer);
  }
}

async function locate({ tapped }: { tapped: boolean }): Promise<Whereabouts> {
  try {
    const { status } = await (tapped
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status === Location.PermissionStatus.DENIED) return { access: 'denied', position: null };
    if (status !== Location.PermissionStatus.GRANTED) return { access: 'unasked', position: null };
    const found = await fix(tapped);
    const known = useWhereabouts.getState().position;
    const stayed = known && distanceMeters(known, found) < WORTHWHILE_MOVE_METERS;
    return { access: 'granted', position: stayed ? known : found };
  } catch {
    // Read only now: a prompt makes the app active, so a second look may have finished meanwhile.
    const known = useWhereabouts.getState().position;
    return { access: known ? 'granted' : 'unavailable', position: known };
  }
}

let checking: Promise<void> | null = null;

/** Looks up the permission and the position again. It never prompts. */
export function refreshPosition(): Promise<void> {
  checking ??= locate({ tapped: false }).then((whereabouts) => {
    checking = null;
    useWhereabouts.setState(whereabouts);
  });
  return checking;
}

/** Prompts for the permission where the system still allows that. */
export async function askForPosition(): Promise<Position | null> {
  const whereabouts = await locate({ tapped: true });
  useWhereabouts.setState(whereabouts);
  return whereabouts.position;
}

export function locationAccess(): LocationAccess {
  return useWhereabouts.getState().access;
}

export function useLocationAccess(): LocationAccess {
  const access = useWhereabouts((state) => state.access);
  useEffect(() => {
    if (access === 'checking') void refreshPosition();
  }, [access]);
  return access;
}

/** Null until it is known, and without the permission. */
export function usePosition(): Position | null {
  useLocationAccess();
  return useWhereabouts((state) => state.position);
}
