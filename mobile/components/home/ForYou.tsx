import { api, type DietaryFlag } from '@food/core';
import { useState, type ReactElement } from 'react';
import { NothingInReach } from '@/components/match/NothingInReach';
import { ScopePill } from '@/components/match/ScopePill';
import { VenueRow } from '@/components/match/VenueRow';
import {
  EmptyState,
  PagedList,
  Pill,
  PillRow,
  SectionTitle,
  Skeleton,
  SkeletonRows,
  Text,
} from '@/components/shared';
import { usePages, useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { refreshPosition, usePosition } from '@/lib/position';
import { useScope } from '@/lib/scope';
import { setBrowsing, useBrowsing } from '@/stores/browsing';
import { useMe } from '@/stores/session';
import { DishRail } from './DishRail';
import { VenueTile } from './VenueTile';

const RAIL_LENGTH = 10;

const skeleton = (
  <>
    <Skeleton className="h-60 rounded-card" />
    <SkeletonRows count={2} />
  </>
);

export function ForYou(): ReactElement {
  const scope = useScope();
  const located = usePosition() !== null;
  const { tastedOnly, required } = useBrowsing();
  const needs = useMe().taste?.dietary ?? [];
  const dietary = needs.filter((need) => required.includes(need));
  const toggle = (need: DietaryFlag): void =>
    setBrowsing({
      required: dietary.includes(need)
        ? dietary.filter((other) => other !== need)
        : [...dietary, need],
    });
  const [cafes, setCafes] = useState(false);
  const query = {
    ...scope.query,
    kind: cafes ? ('cafe' as const) : undefined,
    dietary: dietary.join(',') || undefined,
  };
  const when = { enabled: scope.ready && scope.kind !== 'none' };
  const places = usePages(api.forYou, { query: { ...query, tastedOnly } }, when);
  const dishes = useRead(api.dishesForYou, { query: { ...query, limit: RAIL_LENGTH } }, when);

  // Without a scope, what is cached from the last position must not pass for an answer.
  const venues = scope.kind === 'none' ? [] : places.data;
  const listing = !places.error && venues?.length !== 0;
  const railShown = listing && !dishes.error && dishes.data?.items.length !== 0;
  const refresh = (): Promise<unknown> =>
    Promise.all([refreshPosition(), places.refresh(), dishes.refresh()]);
  const clearFilters = (): void => {
    setCafes(false);
    setBrowsing({ tastedOnly: false, required: [] });
  };

  const header = scope.kind !== 'none' && (
    <>
      <PillRow label={t('match.home.filters')} className="-my-1">
        <ScopePill />
        {needs.map((need) => (
          <Pill
            key={need}
            label={t(`common.dietary.${need}`)}
            selected={dietary.includes(need)}
            onPress={() => toggle(need)}
          />
        ))}
        <Pill
          label={t('match.home.tastedOnly')}
          selected={tastedOnly}
          onPress={() => setBrowsing({ tastedOnly: !tastedOnly })}
        />
        <Pill label={t('match.home.cafes')} selected={cafes} onPress={() => setCafes(!cafes)} />
      </PillRow>
      {scope.kind === 'city' && !located && listing && (
        <Text variant="caption">{t('match.scope.byCity', { city: scope.cityName })}</Text>
      )}
      {railShown && <DishRail dishes={dishes.data?.items} />}
      {listing && <SectionTitle title={t('match.home.places')} />}
    </>
  );
  const empty =
    scope.kind !== 'none' && (tastedOnly || cafes || dietary.length > 0) ? (
      <EmptyState
        icon="filter"
        title={t('match.home.noneFiltered')}
        hint={tastedOnly ? t('match.home.noneTastedHint') : undefined}
        action={{ label: t('match.home.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <NothingInReach />
    );
  return (
    <PagedList
      pages={{ ...places, data: venues, hasMore: places.hasMore && when.enabled, refresh }}
      keyOf={(venue) => venue.id}
      getItemType={(venue) => (venue.photoPath ? 'tile' : 'row')}
      renderItem={(venue) =>
        venue.photoPath ? <VenueTile venue={venue} /> : <VenueRow venue={venue} />
      }
      header={header}
      empty={empty}
      skeleton={skeleton}
    />
  );
}
