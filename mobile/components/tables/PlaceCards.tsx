import { artOf, GOOD_MATCH, type DiningTable, type TablePlace, type VenueCard } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MatchLabel } from '@/components/match/MatchBadge';
import { OpenLine } from '@/components/match/OpenLine';
import { Avatar, Card, CuisineArt, LinkButton, Photo, Text, Touch } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useCramped } from '@/lib/useCramped';
import { useMe } from '@/stores/session';
import { VoteButton } from './VoteButton';
import { lowestWords, needWords, placeFacts, whenWords } from './words';

interface Props {
  table: DiningTable;
  place: TablePlace;
  onPress: () => void;
}

export function Thumbnail({ venue }: { venue: VenueCard }): ReactElement {
  return venue.photoPath ? (
    <Photo path={venue.photoPath} size="thumb" className="h-14 w-14 rounded-control" />
  ) : (
    <CuisineArt name={artOf(venue)} className="h-14 w-14 rounded-control" />
  );
}

/** Whether it is open at the table's time, or without one now, and how it meets the needs. */
export function PlaceNotes({ table, place }: Omit<Props, 'onPress'>): ReactElement {
  const needs = needWords(place, table.needs);
  const { openThen } = place;
  return (
    <>
      {table.at && openThen ? (
        <Text variant="caption" tone={openThen === 'closed' ? 'danger' : undefined}>
          {t(`tables.place.${openThen}`, { when: whenWords(table.at) })}
        </Text>
      ) : (
        <OpenLine venue={place} />
      )}
      {needs !== '' && <Text variant="caption">{needs}</Text>}
    </>
  );
}

function Lowest({ place }: { place: TablePlace }): ReactElement | null {
  if (place.lowest === null) return null;
  const good = place.lowest >= GOOD_MATCH;
  const { estimate } = place.match;
  const solid = good ? 'bg-mint' : 'bg-peach';
  return (
    <View className="absolute inset-x-3 top-3 flex-row">
      <View
        className={clsx(
          'shrink rounded-full px-2.5 py-1',
          estimate
            ? 'border border-dashed border-ink-muted bg-card'
            : ['border-2 border-card', solid],
        )}
      >
        <Text variant="tag" tone={estimate ? 'ink-body' : good ? 'brand-deep' : 'ember-deep'}>
          {lowestWords(place, true)}
        </Text>
      </View>
    </View>
  );
}

function Everyone({ table, place }: Omit<Props, 'onPress'>): ReactElement {
  const me = useMe();
  const columns = Math.min(place.matches.length, useCramped() ? 2 : 4);
  return (
    <View className="flex-row flex-wrap justify-center gap-y-2">
      {place.matches.map((match) => {
        const { personId, name, rough } = match;
        const avatarPath = table.people.find(({ id }) => id === personId)?.avatarPath ?? null;
        return (
          <View
            key={personId}
            accessible
            className="items-center gap-0.5 px-0.5"
            style={{ width: `${Math.floor(100 / columns)}%` }}
          >
            <Avatar person={{ displayName: name, avatarPath }} size={32} />
            <Text variant="caption" numberOfLines={1} className="max-w-full">
              {personId === me.id ? t('tables.you') : name}
            </Text>
            <MatchLabel item={{ match, fit: match.fit }} />
            {rough && <Text variant="caption">{t('tables.rough')}</Text>}
          </View>
        );
      })}
    </View>
  );
}

/** The first place of the list, with everyone's match. */
export function BestPlace({ table, place, onPress }: Props): ReactElement {
  return (
    <Card padded={false}>
      <Touch onPress={onPress}>
        {place.photoPath ? (
          <Photo path={place.photoPath} className="h-32" />
        ) : (
          <CuisineArt name={artOf(place)} size={64} className="h-32 pt-6" />
        )}
        <Lowest place={place} />
      </Touch>
      <View className="gap-2.5 px-4 py-3">
        <View className="flex-row items-center gap-2">
          <Touch onPress={onPress} className="min-h-11 flex-1 gap-0.5">
            <Text variant="name" numberOfLines={2}>
              {place.name}
            </Text>
            <Text variant="caption">{placeFacts(place)}</Text>
            <PlaceNotes table={table} place={place} />
          </Touch>
          <VoteButton table={table} venue={place} />
        </View>
        <Everyone table={table} place={place} />
        {place.matches.some(({ dish }) => dish) && (
          <LinkButton label={t('tables.place.dishes')} onPress={onPress} className="-my-2" />
        )}
      </View>
    </Card>
  );
}

export function PlaceRow({ table, place, onPress }: Props): ReactElement {
  return (
    <Card padded={false} className="flex-row items-center gap-2 p-3">
      <Touch onPress={onPress} className="flex-1 flex-row items-center gap-3">
        {!useCramped() && <Thumbnail venue={place} />}
        <View className="min-h-11 flex-1 gap-0.5">
          <Text variant="name" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="caption">{joinFacts(lowestWords(place, false), placeFacts(place))}</Text>
          <PlaceNotes table={table} place={place} />
        </View>
      </Touch>
      <VoteButton table={table} venue={place} />
    </Card>
  );
}
