import type { DiningTable, PersonsMatch, TablePlace } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DishDietNote } from '@/components/match/DietNotes';
import { MatchLabel } from '@/components/match/MatchBadge';
import { afterOverlays, Button, Sheet, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { Face } from './PeopleCard';
import { PlaceNotes } from './PlaceCards';
import { VoteButton } from './VoteButton';
import { lowestWords, placeFacts } from './words';

function OnePerson({ table, match }: { table: DiningTable; match: PersonsMatch }): ReactElement {
  const { personId, dish, dishForThem, rough, estimate, percent } = match;
  const name = personId === useMe().id ? t('tables.you') : match.name;
  const person = table.people.find(({ id }) => id === personId);
  return (
    <View accessible className="min-h-11 flex-row items-center gap-3">
      {person && <Face person={person} />}
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        {dish && dishForThem && (
          <>
            <Text tone="brand">
              {t('tables.place.dish', { dish: dish.name, percent: dishForThem.match.percent })}
            </Text>
            <DishDietNote dish={dishForThem} />
          </>
        )}
        {!dish && !estimate && percent !== null && (
          <Text variant="caption">{t('tables.place.noDish')}</Text>
        )}
      </View>
      <View className="max-w-[38%] items-center">
        <MatchLabel item={{ match, fit: match.fit }} />
        {rough && <Text variant="caption">{t('tables.rough')}</Text>}
      </View>
    </View>
  );
}

interface Props {
  table: DiningTable;
  place: TablePlace;
  visible: boolean;
  onClose: () => void;
  /** For the host. */
  onChoose?: () => void;
}

/** A place as each person would find it, with the dish that suits them. */
export function PlaceSheet({ table, place, onChoose, ...sheet }: Props): ReactElement {
  const nav = useNav();
  const closeThen = (action: () => void) => (): void => {
    if (!sheet.visible) return;
    sheet.onClose();
    afterOverlays(action);
  };
  return (
    <Sheet
      {...sheet}
      title={place.name}
      footer={
        <>
          {onChoose && place.id !== table.chosen?.id && (
            <Button
              label={t('tables.place.choose', { name: place.name })}
              onPress={closeThen(onChoose)}
            />
          )}
          <Button
            variant="secondary"
            label={t('tables.place.page')}
            onPress={closeThen(() => nav.push('Venue', { id: place.id }))}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="label">{lowestWords(place, true)}</Text>
          <Text variant="caption">{placeFacts(place)}</Text>
          <PlaceNotes table={table} place={place} />
        </View>
        <VoteButton table={table} venue={place} />
      </View>
      {place.matches.map((match) => (
        <OnePerson key={match.personId} table={table} match={match} />
      ))}
    </Sheet>
  );
}
