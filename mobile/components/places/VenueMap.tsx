import { api, type Position, type VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, ListRow, Skeleton, Tag, Text } from '@/components/shared';
import { useOnline, useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { shadows } from '@/lib/theme';
import { useMapScene } from './map/useMapScene';

interface Props {
  venue: Pick<VenueDetail, 'name' | 'lat' | 'lon' | 'address' | 'city'>;
}

const MAP_HEIGHT = 'h-48';

function PinnedMap({ name, lat, lon }: Position & { name: string }): ReactElement | null {
  const online = useOnline();
  const coverage = useRead(api.mapCoverage, { query: { lat, lon } });
  const streets = online && !coverage.error && coverage.data?.streets;
  const base = streets === undefined ? null : streets ? 'street' : 'world';
  const scene = useMapScene(base, lat, lon);
  if (scene === 'unavailable') return null;
  if (scene === 'loading') return <Skeleton className={MAP_HEIGHT} />;
  const { Canvas, view, onFail } = scene;
  return (
    <View className={`${MAP_HEIGHT} bg-field`}>
      {/* The map is a picture: the screen scrolls under a finger that lands on it. */}
      <View
        accessible
        role="img"
        aria-label={t('places.map.label', { name })}
        pointerEvents="none"
        className="flex-1 items-center justify-center"
      >
        <Canvas view={view} onFail={onFail} />
        <View
          className="h-6 w-6 rounded-full border-4 border-white bg-brand"
          style={shadows.floating}
        />
      </View>
      <View className="absolute bottom-0 right-0 rounded-tl-tag bg-card px-2 py-0.5">
        <Text variant="caption">{t(`places.map.${view.base}Credit`)}</Text>
      </View>
    </View>
  );
}

/** The address, under a map where the venue has a pin and this build can draw one. */
export function VenueMap({ venue: { name, lat, lon, address, city } }: Props): ReactElement {
  const pinned = lat !== null && lon !== null;
  return (
    <Card padded={false}>
      {pinned && <PinnedMap name={name} lat={lat} lon={lon} />}
      <View className="px-4 py-2">
        <ListRow icon="map-pin" title={address || city} hint={address && city} />
        {!pinned && (
          <Tag
            tone="peach"
            icon="alert-circle"
            label={t('places.map.unverified')}
            className="mb-2"
          />
        )}
      </View>
    </Card>
  );
}
