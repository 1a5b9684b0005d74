import { api, type Recommendation, type Sent } from '@food/core';
import { useFilteredPages, type FilteredPages } from '@/components/filters/FilteredList';
import { usePosition } from '@/lib/position';
import type { DinerListProps } from './TabbedLists';

export function useRecommendations(
  { handle, frame, onRefresh }: DinerListProps,
  filter: Sent<typeof api.userRecommendations>['query'],
): FilteredPages<Recommendation> {
  const position = usePosition();
  const input = { params: { handle }, query: { ...filter, ...position } };
  const pages = useFilteredPages(api.userRecommendations, input, { keepPrevious: true });
  return {
    ...pages,
    ...(!frame.opened && { data: undefined, items: [] }),
    refresh: async () => {
      await Promise.all([pages.refresh(), onRefresh()]);
    },
  };
}
