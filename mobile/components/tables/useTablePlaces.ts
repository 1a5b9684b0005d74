import { api, type DiningTable, type PlaceToTry, type Page, type TablePlace } from '@food/core';
import { useEffect, useRef, useState } from 'react';
import { useFilteredPages, type FilteredPages } from '@/components/filters/FilteredList';
import type { FilterProps } from '@/components/filters/FilterSheet';
import { useRead, type Read } from '@/lib/api';
import { refreshRoute } from '@/lib/api/cache';
import { filterQuery, type Filters } from '@/lib/filters';
import { t } from '@/lib/i18n';

export interface TablePlaces {
  pages: FilteredPages<TablePlace>;
  /** Set where the list opens with an estimate. */
  toTry: Read<Page<PlaceToTry>> | null;
  filters: FilterProps;
  clear: () => void;
  voted: boolean;
  showVoted: (voted: boolean) => void;
}

/** Fetches the places again when the table changes in a way that they depend on. */
function useFollowing(table: DiningTable, voted: boolean): void {
  const { people, at, city, spot } = table;
  const votes = voted && table.votes.map(({ venue, count }) => [venue.id, count]);
  const state = JSON.stringify([people, at, city, spot, votes]);
  const last = useRef(state);
  useEffect(() => {
    if (last.current === state) return;
    last.current = state;
    for (const route of [api.tablePlaces, api.tableWorthATry]) void refreshRoute(route);
  }, [state]);
}

/** Each person's filters are their own. */
export function useTablePlaces(table: DiningTable): TablePlaces {
  const [value, onChange] = useState<Filters>({});
  const [skipClosed, setSkipClosed] = useState(true);
  const [tastedOnly, setTastedOnly] = useState(false);
  const [voted, showVoted] = useState(false);
  const params = { id: table.id };
  const query = { ...filterQuery(value), skipClosed, tastedOnly };
  const pages = useFilteredPages(api.tablePlaces, { params, query: voted ? { voted } : query });
  const estimated = !voted && pages.items[0]?.match.estimate === true;
  const toTry = useRead(api.tableWorthATry, { params, query }, { enabled: estimated });
  useFollowing(table, voted);

  const ownFilters = [
    {
      label: t('tables.places.tastedOnly'),
      on: tastedOnly,
      toggle: () => setTastedOnly(!tastedOnly),
    },
  ];
  if (table.at) {
    const toggle = (): void => setSkipClosed(!skipClosed);
    ownFilters.push({ label: t('tables.places.skipClosed'), on: skipClosed, toggle });
  }
  return {
    pages,
    toTry: estimated ? toTry : null,
    filters: { value, onChange, ownFilters },
    clear: () => {
      onChange({});
      setSkipClosed(false);
      setTastedOnly(false);
    },
    voted,
    showVoted,
  };
}
