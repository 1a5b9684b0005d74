import { api, positionOf, type Position, type VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useVenue } from '@/components/owners/Editing';
import { streetWords } from '@/components/places/address';
import { LocationSearch, type Spot } from '@/components/places/LocationSearch';
import { OpenMap } from '@/components/places/map/OpenMap';
import { useVenueScene } from '@/components/places/map/useVenueScene';
import { isRough } from '@/components/places/venue-form';
import {
  Button,
  EmptyState,
  FieldNote,
  LeaveGuard,
  LinkButton,
  Loaded,
  Screen,
  Sheet,
  Skeleton,
  Text,
} from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useParams } from '@/lib/navigation';
import { showToast } from '@/stores/toast';

type NewPin = Position & { pinRough: boolean };

function PinnedVenue({ venue, pin }: { venue: VenueDetail; pin: Position }): ReactElement {
  const [moving, setMoving] = useState(Boolean(useParams('VenueMap').move) && venue.mayEdit);
  const [found, setFound] = useState<Position | null>(null);
  const [placed, setPlaced] = useState<NewPin | null>(null);
  const [searching, setSearching] = useState(false);
  const save = useWrite(api.editVenue, { errors: 'form' });
  const scene = useVenueScene(found ?? pin);
  // The world's outlines are too coarse to place a pin on.
  const draggable = typeof scene !== 'string' && scene.view.base === 'street';

  const stop = (): void => {
    setMoving(false);
    setFound(null);
    setPlaced(null);
    save.reset();
  };
  const pick = (spot: Spot): void => {
    setSearching(false);
    setFound(spot.pin);
    setPlaced(spot.pin && { ...spot.pin, pinRough: isRough(spot) });
  };
  const submit = async (body: NewPin): Promise<void> => {
    if (!(await save.run({ params: { id: venue.id }, body })).ok) return;
    showToast(t('venue.pin.saved'));
    stop();
  };

  const footer = moving ? (
    <>
      <Text>
        {t(draggable || scene === 'loading' ? 'venue.pin.moveHint' : 'venue.pin.searchHint')}
      </Text>
      <FieldNote error={save.error?.message} />
      <Button
        label={t('venue.pin.save')}
        disabled={!placed}
        busy={save.pending}
        onPress={() => placed && void submit(placed)}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <LinkButton icon="search" label={t('venue.pin.find')} onPress={() => setSearching(true)} />
        <LinkButton label={t('common.cancel')} onPress={stop} />
      </View>
    </>
  ) : (
    <>
      <Text variant="label">{[streetWords(venue), venue.city].filter(Boolean).join(', ')}</Text>
      {venue.pinRough && <Text variant="caption">{t('venue.pin.roughHint')}</Text>}
      {venue.mayEdit && (
        <Button
          variant="mint"
          icon="move"
          label={t('venue.pin.move')}
          onPress={() => setMoving(true)}
        />
      )}
    </>
  );
  return (
    <Screen scroll={false} title={venue.name} footer={footer}>
      {scene === 'loading' ? (
        <Skeleton className="flex-1" />
      ) : scene === 'unavailable' ? (
        <EmptyState icon="map" title={t('venue.pin.none')} />
      ) : (
        <OpenMap
          key={`${scene.view.base} ${scene.view.center.join()} ${moving}`}
          {...scene}
          onPlace={
            moving && draggable ? (spot) => setPlaced({ ...spot, pinRough: false }) : undefined
          }
        />
      )}
      <Sheet visible={searching} onClose={() => setSearching(false)} title={t('venue.pin.find')}>
        <LocationSearch pinsOnly onPick={pick} />
      </Sheet>
      <LeaveGuard when={placed !== null} />
    </Screen>
  );
}

export default function VenueMapScreen(): ReactElement {
  const read = useVenue(useParams('VenueMap').id);
  const pin = read.data && positionOf(read.data);
  if (read.data && pin) return <PinnedVenue venue={read.data} pin={pin} />;
  return (
    <Screen title={t('venue.pin.title')}>
      <Loaded read={read} skeleton={<Skeleton className="h-96" />}>
        {() => <EmptyState icon="map" title={t('places.map.unverified')} />}
      </Loaded>
    </Screen>
  );
}
