import { api } from '@food/core';
import { useState, type ReactElement } from 'react';
import { FilteredList, useFilteredPages } from '@/components/filters/FilteredList';
import { FilterShortcuts, OrderButton } from '@/components/filters/FilterShortcuts';
import { NothingInReach } from '@/components/match/NothingInReach';
import { ScopePill } from '@/components/match/ScopePill';
import { VenueRow } from '@/components/match/VenueRow';
import { EmptyState, Pill, SectionTitle, Skeleton, SkeletonRows, Text } from '@/components/shared';
import { filterCount, filterQuery, toggleNeed, type Filters } from '@/lib/filters';
import { t } from '@/lib/i18n';
import { refreshPosition, usePosition } from '@/lib/position';
import { useScope } from '@/lib/scope';
import { setBrowsing, useBrowsing } from '@/stores/browsing';
import { useMe } from '@/stores/session';
import { HomeRails } from './HomeRails';
import { VenueTile } from './VenueTile';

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
  // The diet is remembered. The other filters suit one outing, and end with it.
  const [passing, setPassing] = useState<Filters>({});
  const filters = { ...passing, dietary: required };
  const change = ({ dietary = [], ...others }: Filters): void => {
    setPassing(others);
    setBrowsing({ required: dietary });
  };
  const tasted = {
    label: t('match.home.tastedOnly'),
    on: tastedOnly,
    toggle: () => setBrowsing({ tastedOnly: !tastedOnly }),
  };
  const choices = { value: filters, onChange: change, ownFilters: [tasted] };
  const query = { ...scope.query, ...filterQuery(filters) };
  const when = { enabled: scope.ready && scope.kind !== 'none' };
  const places = useFilteredPages(api.forYou, { query: { ...query, tastedOnly } }, when);

  // Without a scope, what is cached from the last position must not pass for an answer.
  const venues = scope.kind === 'none' ? [] : places.data;
  const listing = !places.error && venues?.length !== 0;
  const refresh = (): Promise<unknown> => Promise.all([refreshPosition(), places.refresh()]);
  const clearFilters = (): void => {
    setPassing({ sort: passing.sort });
    setBrowsing({ tastedOnly: false, required: [] });
  };

  const header = scope.kind !== 'none' && (
    <>
      <FilterShortcuts
        {...choices}
        shortcuts={['newToMe']}
        onClear={clearFilters}
        before={<ScopePill />}
        after={
          <>
            {needs.map((need) => (
              <Pill
                key={need}
                label={t(`common.dietary.${need}`)}
                selected={required.includes(need)}
                onPress={() => change(toggleNeed(filters, need))}
              />
            ))}
            <Pill label={tasted.label} selected={tasted.on} onPress={tasted.toggle} />
          </>
        }
        className="-my-1"
      />
      {scope.kind === 'city' && !located && listing && (
        <Text variant="caption">{t('match.scope.byCity', { city: scope.cityName })}</Text>
      )}
      {listing && <HomeRails query={query} {...when} tastedOnly={tastedOnly} list={venues} />}
      {listing && (
        <SectionTitle title={t('match.home.places')}>
          <OrderButton {...choices} />
        </SectionTitle>
      )}
    </>
  );
  const empty =
    scope.kind !== 'none' && (tastedOnly || filterCount(filters) > 0) ? (
      <EmptyState
        icon="filter"
        title={t('filters.none')}
        hint={tastedOnly ? t('match.home.noneTastedHint') : undefined}
        action={{ label: t('filters.clear'), onPress: clearFilters }}
      />
    ) : (
      <NothingInReach />
    );
  return (
    <FilteredList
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
