import type { SuggestedChanges, Suggestion } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cuisineNames } from '@/components/match/words';
import { Card, ListRow, Text } from '@/components/shared';
import { AuthorLine } from '@/components/shared/AuthorLine';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { WeekHours } from '@/components/match/WeekHours';
import { Decision } from './Decision';

/** Each fact's label, with its new value: undefined where it stays, empty where it goes. */
function linesOf(changes: SuggestedChanges): [string, string | null | undefined][] {
  const { kind, lat, lon, cuisines, wheelchair, outdoorSeating, closedDown } = changes;
  const either = (
    flag: boolean | null | undefined,
    yes: string,
    no: string,
  ): string | null | undefined => (typeof flag === 'boolean' ? (flag ? yes : no) : flag);
  return [
    [
      t('venue.suggest.status'),
      either(closedDown, t('venue.suggest.closed'), t('venue.suggest.reopened')),
    ],
    [t('places.form.name'), changes.name],
    [t('venue.suggest.kind'), kind && t(`common.kind.${kind}`)],
    [t('places.form.address'), changes.address],
    [t('places.form.city'), changes.city],
    [t('places.form.country'), changes.country],
    [
      t('venue.suggest.pin'),
      typeof lat === 'number' ? `${lat.toFixed(5)}, ${lon?.toFixed(5)}` : lat,
    ],
    [t('places.form.cuisines'), cuisines && cuisineNames(cuisines)],
    [t('venue.facts.phone'), changes.phone],
    [t('venue.facts.website'), changes.website],
    [t('venue.facts.wheelchairTitle'), wheelchair && t(`venue.facts.answer.${wheelchair}`)],
    [
      t('venue.facts.outdoorTitle'),
      either(outdoorSeating, t('venue.facts.answer.yes'), t('venue.facts.answer.no')),
    ],
    [t('venue.hours.title'), changes.hours === null ? null : undefined],
  ];
}

export function SuggestionCase({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { id, venue, author, changes, week, note, createdAt } = suggestion;
  const nav = useNav();
  const me = useMe();
  const lines = linesOf(changes).filter(([, value]) => value !== undefined);
  return (
    <Card className="gap-3">
      <View className="-mt-2">
        <ListRow
          icon="map-pin"
          title={venue.name}
          hint={joinFacts(venue.address, venue.city)}
          onPress={() => nav.navigate('Venue', { id: venue.id })}
        />
        <AuthorLine of={{ author, createdAt }} />
      </View>
      <View className="gap-1 rounded-control bg-page p-3">
        {lines.map(([label, value]) => (
          <Text key={label} selectable variant="label">
            {t('venue.suggest.change', { label, value: value || t('venue.suggest.removed') })}
          </Text>
        ))}
        {week && <WeekHours week={week} />}
        {note !== '' && <Text>{note}</Text>}
      </View>
      <Decision
        kind="suggestion"
        id={id}
        own={author.id === me.id || venue.ownerId === me.id}
        effects={{
          approve: t(
            lines.length > 0 || week ? 'venue.suggest.approve' : 'venue.suggest.approveNote',
          ),
          reject: t('venue.suggest.reject'),
        }}
      />
    </Card>
  );
}
