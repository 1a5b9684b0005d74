import { api, type ScopeQuery } from '@food/core';
import { Linking, Platform } from 'react-native';
import { write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { askForPosition, locationAccess, useLocationAccess, usePosition } from '@/lib/position';
import { setBrowsing, useBrowsing } from '@/stores/browsing';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

interface Scope {
  kind: 'near' | 'city' | 'none';
  query: ScopeQuery;
  cityName: string | null;
  /** False while the position is being found; a read should wait for it. */
  ready: boolean;
}

/** Where lists look: the city that the diner picked, else around them, else their home city. */
export function useScope(): Scope {
  const { homeCity } = useMe();
  const browsing = useBrowsing();
  const position = usePosition();
  const locating = useLocationAccess() === 'checking';
  const ready = browsing.restored && (browsing.city !== null || !locating);
  const city = browsing.city ?? (position || locating ? null : homeCity);
  // In any city, distances are from the diner where their position is known.
  if (city)
    return { kind: 'city', query: { cityId: city.id, ...position }, cityName: city.name, ready };
  return {
    kind: position || !ready ? 'near' : 'none',
    query: { ...position },
    cityName: null,
    ready,
  };
}

/** It also ends a visit to another city, which would hide it. */
export async function chooseHomeCity(cityId: string): Promise<void> {
  if ((await write(api.saveHomeCity, { body: { cityId } })).ok) setBrowsing({ city: null });
}

/** Without a position it becomes the home city; with one, it is only visited. */
export async function lookInCity({ id, name }: { id: string; name: string }): Promise<void> {
  if (locationAccess() === 'granted') setBrowsing({ city: { id, name } });
  else await chooseHomeCity(id);
}

export async function lookNearby(): Promise<void> {
  if (await askForPosition()) {
    setBrowsing({ city: null });
  } else if (locationAccess() === 'unavailable') {
    showToast(t('match.scope.unavailable'));
  } else {
    const settings = {
      label: t('match.scope.openSettings'),
      onPress: () => void Linking.openSettings(),
    };
    showToast(t('match.scope.denied'), Platform.OS === 'web' ? undefined : settings);
  }
}
