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

async function fix(): Promise<Position> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('No position in time')), FIX_TIMEOUT_MS);
  });
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
      (await Promise.race([
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
        tooSlow,
      ]));
    return { lat: coarse(coords.latitude), lon: coarse(coords.longitude) };
  } finally {
    clearTimeout(timer);
  }
}

async function locate(
  permission: () => Promise<Location.PermissionResponse>,
): Promise<Whereabouts> {
  const known = useWhereabouts.getState().position;
  try {
    const { status } = await permission();
    if (status === Location.PermissionStatus.DENIED) return { access: 'denied', position: null };
    if (status !== Location.PermissionStatus.GRANTED) return { access: 'unasked', position: null };
    const found = await fix();
    const stayed = known && distanceMeters(known, found) < WORTHWHILE_MOVE_METERS;
    return { access: 'granted', position: stayed ? known : found };
  } catch {
    return { access: known ? 'granted' : 'unavailable', position: known };
  }
}

let checking: Promise<void> | null = null;

/** Looks up the permission and the position again. It never prompts. */
export function refreshPosition(): Promise<void> {
  checking ??= locate(Location.getForegroundPermissionsAsync).then((whereabouts) => {
    checking = null;
    useWhereabouts.setState(whereabouts);
  });
  return checking;
}

/** Prompts for the permission where the system still allows that. */
export async function askForPosition(): Promise<Position | null> {
  const whereabouts = await locate(Location.requestForegroundPermissionsAsync);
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
