import { GOOD_MATCH, type api, type Mood, type Sent } from '@food/core';
import { useState } from 'react';
import type { FilterProps } from '@/components/filters/FilterSheet';
import { filterCount, filterQuery, type Filters } from '@/lib/filters';
import { t } from '@/lib/i18n';
import { useScope } from '@/lib/scope';

const MINIMUMS = [GOOD_MATCH, 85];

interface OwnChoices {
  mood?: Mood;
  minMatch?: number;
  cityOnly?: boolean;
}

export interface PlaceSearch {
  query: NonNullable<Sent<typeof api.search>['query']>;
  /** False while the position is being found. */
  ready: boolean;
  filters: FilterProps;
  /** Whether a mood or a filter leaves something out. */
  filtered: boolean;
  setMood: (mood: Mood | undefined) => void;
  clear: () => void;
}

/** The state of a search for places or dishes: the shared filters, and Search's own. */
export function usePlaceSearch(q: string): PlaceSearch {
  const scope = useScope();
  const [value, onChange] = useState<Filters>({});
  const [own, setOwn] = useState<OwnChoices>({});
  const { mood, minMatch } = own;
  const city = scope.cityName;
  // Without text, the list never leaves the city.
  const mayLeaveCity = city !== null && q !== '';
  const cityOnly = mayLeaveCity && own.cityOnly === true;
  const ownFilters = MINIMUMS.map((percent) => ({
    label: t('search.minMatch', { percent }),
    on: minMatch === percent,
    toggle: () => setOwn({ ...own, minMatch: minMatch === percent ? undefined : percent }),
  }));
  if (mayLeaveCity) {
    const toggle = (): void => setOwn({ ...own, cityOnly: !cityOnly });
    ownFilters.push({ label: t('search.inCity', { city }), on: cityOnly, toggle });
  }
  return {
    query: {
      ...scope.query,
      ...filterQuery(value),
      q: q || undefined,
      mood,
      minMatch,
      everywhere: (mayLeaveCity && !cityOnly) || undefined,
    },
    ready: scope.ready,
    filters: {
      value,
      onChange,
      ownFilters,
      ownOrder: q ? t('search.byName') : undefined,
      located: scope.kind !== 'none',
    },
    filtered: filterCount(value) > 0 || mood !== undefined || ownFilters.some(({ on }) => on),
    setMood: (chosen) => setOwn({ ...own, mood: chosen }),
    clear: () => {
      onChange({});
      setOwn({});
    },
  };
}
