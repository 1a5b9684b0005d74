import type { ListCity, PlaceFiltersInput, ScopeQuery } from '@food/core';
import { useState, type ReactElement } from 'react';
import { EmptyState, Pill, Text } from '@/components/shared';
import { filterCount, filterQuery, type Filters } from '@/lib/filters';
import { t } from '@/lib/i18n';
import { askForPosition, usePosition } from '@/lib/position';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { CityFilter, type CityChoice } from './CityFilter';
import { FilterShortcuts } from './FilterShortcuts';

export interface ListChoice {
  filters: Filters;
  setFilters: (filters: Filters) => void;
  city: ListCity | null;
  setCity: (city: ListCity | null) => void;
  query: PlaceFiltersInput & ScopeQuery;
  /** Something is left out. */
  filtered: boolean;
  /** The list is not whole and in its own order. */
  arranged: boolean;
  clear: () => void;
}

/** The city, the filters and the order of one of the diner's own lists. */
export function useListChoice(): ListChoice {
  const [filters, setFilters] = useState<Filters>({});
  const [city, setCity] = useState<ListCity | null>(null);
  const position = usePosition();
  const filtered = city !== null || filterCount(filters) > 0;
  return {
    filters,
    setFilters,
    city,
    setCity,
    query: { ...filterQuery(filters), cityId: city?.id, ...position },
    filtered,
    arranged: filtered || filters.sort !== undefined,
    clear: () => {
      setFilters({ sort: filters.sort });
      setCity(null);
    },
  };
}

interface Props {
  choice: ListChoice;
  cities: Pick<CityChoice, 'read' | 'onOpen'>;
  ownOrder: string;
}

export function ListFilters({ choice, cities, ownOrder }: Props): ReactElement {
  const { filters, setFilters, city } = choice;
  const { homeCity } = useMe();
  const position = usePosition();
  const centre = position ? null : (city ?? homeCity);
  const located = position !== null || centre !== null;

  const order = async (sort: 'distance' | 'match'): Promise<void> => {
    if (filters.sort === sort) {
      setFilters({ ...filters, sort: undefined });
      return;
    }
    const lost = sort === 'distance' && !position && !(await askForPosition()) && !centre;
    if (lost) showToast(t('lists.noPosition'));
    else setFilters({ ...filters, sort });
  };
  const measures = filters.sort === 'distance' || filters.withinMeters !== undefined;
  return (
    <>
      <FilterShortcuts
        value={filters}
        onChange={setFilters}
        onClear={choice.clear}
        ownOrder={ownOrder}
        located={located}
        shortcuts={[]}
        before={<CityFilter {...cities} city={city} onChange={choice.setCity} />}
        orders={(['distance', 'match'] as const).map((sort) => (
          <Pill
            key={sort}
            label={t(`filters.order.${sort}`)}
            selected={filters.sort === sort}
            onPress={() => void order(sort)}
          />
        ))}
      />
      {measures && !position && (
        <Text variant="caption">
          {centre ? t('filters.fromCentre', { city: centre.name }) : t('lists.noPosition')}
        </Text>
      )}
    </>
  );
}

export function NothingFits({ choice }: { choice: ListChoice }): ReactElement {
  return (
    <EmptyState
      icon="filter"
      title={t('filters.none')}
      action={{ label: t('filters.clear'), onPress: choice.clear }}
    />
  );
}
