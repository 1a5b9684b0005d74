import { api, type ScopeQuery } from '@food/core';
import { Linking, Platform } from 'react-native';
import { write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { askForPosition, locationAccess, useLocationAccess, usePosition } from '@/lib/position';
import { setBrowsing, useBrowsing } from '@/stores/browsing';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

export interface Scope {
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
  if (city) return { kind: 'city', query: { cityId: city.id }, cityName: city.name, ready };
  return {
    kind: position || !ready ? 'near' : 'none',
    query: { ...position },
    cityName: null,
    ready,
  };
}

/** Without a position it becomes the home city; with one, it is only visited. */
export async function lookInCity({ id, name }: { id: string; name: string }): Promise<void> {
  if (locationAccess() === 'granted') return setBrowsing({ city: { id, name } });
  const saved = await write(api.saveHomeCity, { body: { cityId: id } });
  if (saved.ok) setBrowsing({ city: null });
}

export async function lookNearby(): Promise<void> {
  if (await askForPosition()) return setBrowsing({ city: null });
  if (locationAccess() === 'unavailable') return showToast(t('match.scope.unavailable'));
  const settings = {
    label: t('match.scope.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  showToast(t('match.scope.denied'), Platform.OS === 'web' ? undefined : settings);
}
