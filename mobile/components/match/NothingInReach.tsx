import { api, NEARBY_METERS } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, EmptyState, ListRow, SectionTitle } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useLocationAccess, usePosition } from '@/lib/position';
import { lookInCity, lookNearby, useScope } from '@/lib/scope';
import { CityPicker, CityRow } from './CityPicker';

const CITIES_OFFERED = 5;

function Situation({ onChooseCity }: { onChooseCity: () => void }): ReactElement {
  const nav = useNav();
  const { kind, cityName } = useScope();
  const mayAsk = useLocationAccess() === 'unasked';
  if (kind !== 'none') {
    const km = NEARBY_METERS / 1000;
    return (
      <EmptyState
        icon="map-pin"
        title={
          cityName ? t('match.scope.noneIn', { city: cityName }) : t('match.scope.noneNear', { km })
        }
        hint={t('match.scope.noneHint')}
        action={{ label: t('match.scope.addPlace'), onPress: () => nav.navigate('AddVenue') }}
        className="-my-5"
      />
    );
  }
  return mayAsk ? (
    <EmptyState
      icon="navigation"
      title={t('match.scope.askTitle')}
      hint={t('match.scope.askHint')}
      action={{ label: t('match.scope.useLocation'), onPress: () => void lookNearby() }}
      className="-my-5"
    />
  ) : (
    <EmptyState
      icon="map"
      title={t('match.scope.deniedTitle')}
      hint={t('match.scope.deniedHint')}
      action={{ label: t('match.scope.choose'), onPress: onChooseCity }}
      className="-my-5"
    />
  );
}

/** For a list with no scope, or with no venue in it: the ways to get some. */
export function NothingInReach(): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const cities = useRead(api.listCities, { query: { ...usePosition(), limit: CITIES_OFFERED } });
  const offered = cities.data?.items ?? [];
  return (
    <View className="gap-3">
      <Situation onChooseCity={() => setChoosing(true)} />
      {offered.length > 0 && <SectionTitle title={t('match.scope.cities')} />}
      <Card padded={false} className="px-4 py-1">
        {offered.map((city) => (
          <CityRow key={city.id} city={city} onPress={() => void lookInCity(city)} />
        ))}
        <ListRow icon="search" title={t('match.scope.another')} onPress={() => setChoosing(true)} />
      </Card>
      <CityPicker
        visible={choosing}
        onClose={() => setChoosing(false)}
        onPick={(city) => void lookInCity(city)}
      />
    </View>
  );
}
