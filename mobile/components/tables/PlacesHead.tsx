import type { DiningTable } from '@food/core';
import type { ReactElement } from 'react';
import { FilterShortcuts } from '@/components/filters/FilterShortcuts';
import { TryRail } from '@/components/guide/TryRail';
import { LinkButton, Notice, Pill, SectionTitle, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { TablePlaces } from './useTablePlaces';
import { bestForWords } from './words';

interface Props {
  table: DiningTable;
  places: TablePlaces;
  onFromLists: () => void;
}

/** What stands between the people and the places. */
export function PlacesHead({ table, places, onFromLists }: Props): ReactElement {
  const { pages, toTry, filters, voted, showVoted } = places;
  const fromLists = (
    <Pill icon="bookmark" label={t('tables.places.fromLists')} onPress={onFromLists} />
  );
  if (voted) {
    return (
      <SectionTitle title={t('tables.places.voted')}>
        <LinkButton
          label={t('tables.places.showAll')}
          onPress={() => showVoted(false)}
          className="-my-2"
        />
      </SectionTitle>
    );
  }
  const { sort = 'match' } = filters.value;
  const allEstimates = pages.items.every(({ match }) => match.estimate);
  const count = table.votes.length;
  return (
    <>
      <FilterShortcuts
        {...filters}
        shortcuts={[]}
        onClear={places.clear}
        after={fromLists}
        className="-my-1"
      />
      {toTry && (
        <>
          <Notice tone="grey" icon="info">
            {t(allEstimates ? 'tables.places.estimates' : 'tables.places.someEstimates')}
          </Notice>
          <TryRail read={toTry} forTable />
        </>
      )}
      <SectionTitle
        title={sort === 'match' ? bestForWords(table.size) : t(`tables.places.${sort}`)}
      >
        {count > 0 && (
          <LinkButton
            label={t('tables.places.showVoted', { count })}
            onPress={() => showVoted(true)}
            className="-my-2"
          />
        )}
      </SectionTitle>
      <Text variant="caption" className="-mt-2.5">
        {table.spot
          ? t('tables.places.fromSpot')
          : t('tables.places.fromCentre', { city: table.city?.name })}
      </Text>
    </>
  );
}
