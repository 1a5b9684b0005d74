import type { Position, VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconButton, LinkButton, ListRow, Skeleton, Tag, Touch } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { copyAddress, streetWords } from './address';
import { CentrePin, MapCredit } from './map/MapMarks';
import { useVenueScene } from './map/useVenueScene';

const MAP_HEIGHT = 'h-48';

function PinnedMap({
  name,
  pin,
  onOpen,
}: {
  name: string;
  pin: Position;
  onOpen: () => void;
}): ReactElement | null {
  const scene = useVenueScene(pin);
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
        className="flex-1"
      >
        <Canvas view={view} onFail={onFail} />
        <CentrePin />
      </View>
      <Touch label={t('venue.pin.openMap')} onPress={onOpen} className="absolute inset-0" />
      <MapCredit credit={scene.credit} />
    </View>
  );
}

/** The address, under a map where the venue has a pin and this build can draw one. */
export function VenueMap({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  const { id, name, lat, lon, city } = venue;
  const pinned = lat !== null && lon !== null;
  const street = streetWords(venue);
  const doubt = pinned ? venue.pinRough && t('venue.pin.rough') : t('places.map.unverified');
  const movable = pinned && venue.mayEdit;
  return (
    <Card padded={false}>
      {pinned && (
        <PinnedMap name={name} pin={{ lat, lon }} onOpen={() => nav.navigate('VenueMap', { id })} />
      )}
      <View className="px-4 py-2">
        <ListRow
          icon="map-pin"
          title={street || city}
          hint={joinFacts(
            street && city,
            pinned && venue.factSources.pin === 'diner' && t('venue.pin.diner'),
          )}
          trailing={
            <IconButton
              icon="copy"
              label={t('venue.go.copy')}
              onPress={() => void copyAddress(venue)}
            />
          }
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          {doubt && <Tag tone="peach" icon="alert-circle" label={doubt} className="mb-2" />}
          {movable && (
            <LinkButton
              icon="move"
              label={t('venue.pin.move')}
              onPress={() => nav.navigate('VenueMap', { id, move: '1' })}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
