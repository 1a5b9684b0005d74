import {
  api,
  type DiningTable,
  type TablePerson,
  type TablePlace,
  type VenueCard,
} from '@food/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { FilteredList } from '@/components/filters/FilteredList';
import { Button, EmptyState, IconButton, Screen, Text } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { ChosenPlace } from './ChosenPlace';
import { FromLists } from './FromLists';
import { GuestSheet } from './GuestSheet';
import { InviteSheet } from './InviteSheet';
import { PeopleCard } from './PeopleCard';
import { PeopleSheet } from './PeopleSheet';
import { BestPlace, PlaceRow } from './PlaceCards';
import { PlaceSheet } from './PlaceSheet';
import { PlacesHead } from './PlacesHead';
import { TableForm } from './TableForm';
import { useTablePlaces } from './useTablePlaces';
import { setVote } from './VoteButton';

type SheetName = 'invite' | 'people' | 'guest' | 'form' | 'lists' | 'place';

export function SeatedTable({ table }: { table: DiningTable }): ReactElement {
  const hosts = table.host.id === useMe().id;
  const places = useTablePlaces(table);
  const choice = useWrite(api.choosePlace);
  const list = useRef<FlashListRef<TablePlace>>(null);
  const [open, setOpen] = useState<SheetName | null>(null);
  // These outlast `open`, so that a sheet keeps its content while it closes.
  const [pressed, setPressed] = useState<TablePlace | null>(null);
  const [guest, setGuest] = useState<{ person?: TablePerson } | null>(null);
  const sheet = (name: SheetName): { visible: boolean; onClose: () => void } => ({
    visible: open === name,
    onClose: () => setOpen(null),
  });
  const openGuest = (person?: TablePerson): void => {
    setGuest({ person });
    setOpen('guest');
  };
  const choose = async (venueId: string): Promise<void> => {
    const { ok } = await choice.run({ params: { id: table.id }, body: { venueId } });
    if (ok) list.current?.scrollToTop({ animated: true });
  };
  const putForward = async (venue: VenueCard): Promise<void> => {
    setOpen(null);
    if (!(await setVote(table.id, venue, true))) return;
    places.showVoted(true);
    showToast(t('tables.lists.added', { name: venue.name }));
  };

  const { items } = places.pages;
  const leader = table.votes[0]?.venue ?? items[0];
  const footer = (): ReactElement | undefined => {
    if (table.chosen || !leader) return undefined;
    if (!hosts) {
      const name = table.host.displayName;
      return <Text className="text-center">{t('tables.places.hostChooses', { name })}</Text>;
    }
    return (
      <Button
        label={t('tables.place.choose', { name: leader.name })}
        busy={choice.pending}
        onPress={() => void choose(leader.id)}
      />
    );
  };
  const nothing = places.voted ? 'noVotes' : 'none';

  return (
    <Screen
      title={table.name}
      scroll={false}
      action={
        <IconButton
          icon="share"
          label={t('tables.invite.open')}
          onPress={() => setOpen('invite')}
        />
      }
      footer={footer()}
    >
      <FilteredList
        ref={list}
        pages={places.pages}
        keyOf={({ id }) => id}
        header={
          <>
            {table.chosen && <ChosenPlace table={table} venue={table.chosen} />}
            <PeopleCard
              table={table}
              onPeople={() => setOpen('people')}
              onAdd={() => setOpen('invite')}
            />
            <PlacesHead table={table} places={places} onFromLists={() => setOpen('lists')} />
          </>
        }
        renderItem={(place, index) => {
          const Place = index === 0 ? BestPlace : PlaceRow;
          const press = (): void => {
            setPressed(place);
            setOpen('place');
          };
          return <Place table={table} place={place} onPress={press} />;
        }}
        empty={
          <EmptyState
            icon={places.voted ? 'thumbs-up' : 'map-pin'}
            title={t(`tables.places.${nothing}`)}
            hint={t(`tables.places.${nothing}Hint`)}
          />
        }
      />
      <InviteSheet {...sheet('invite')} table={table} onAddGuest={() => openGuest()} />
      <PeopleSheet
        {...sheet('people')}
        table={table}
        onEditGuest={openGuest}
        onEditTable={() => setOpen('form')}
      />
      <FromLists {...sheet('lists')} onPick={(venue) => void putForward(venue)} />
      {hosts && <TableForm {...sheet('form')} table={table} />}
      {guest && (
        <GuestSheet
          key={guest.person?.id ?? 'new'}
          {...sheet('guest')}
          table={table}
          guest={guest.person}
          onSaved={() => setGuest(null)}
        />
      )}
      {pressed && (
        <PlaceSheet
          {...sheet('place')}
          table={table}
          place={items.find(({ id }) => id === pressed.id) ?? pressed}
          onChoose={hosts ? (): void => void choose(pressed.id) : undefined}
        />
      )}
    </Screen>
  );
}
