import { api, type Recommendation, type RecommendationsQuery } from '@food/core';
import { usePages, type Pages } from '@/lib/api';
import { usePosition } from '@/lib/position';
import type { DinerListProps } from './TabbedLists';

export function useRecommendations(
  { handle, frame, onRefresh }: DinerListProps,
  filter: Partial<Pick<RecommendationsQuery, 'sort' | 'cityId'>> = {},
): Pages<Recommendation> {
  const position = usePosition();
  const input = { params: { handle }, query: { ...filter, ...position } };
  const pages = usePages(api.userRecommendations, input, { keepPrevious: true });
  return {
    ...pages,
    ...(!frame.opened && { data: undefined, items: [] }),
    refresh: async () => {
      await Promise.all([pages.refresh(), onRefresh()]);
    },
  };
}
