import type { PlaceFiltersInput, Sent } from '@food/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, MoreFooter, PagedList, SectionTitle, Text } from '@/components/shared';
import { usePages } from '@/lib/api';
import type { ItemOf, ListRoute, Pages } from '@/lib/api/reads';
import { t } from '@/lib/i18n';

export interface FilteredPages<Item> extends Omit<Pages<Item>, 'firstPage'> {
  /** Set while places with unknown hours can follow the open ones. */
  showUnknown?: () => void;
  /** Where they start among the items, once they are shown. */
  unknownFrom?: number;
}

/** `usePages` for a route that takes the shared filters. */
export function useFilteredPages<R extends ListRoute>(
  route: R,
  input: Sent<R> & { query: Pick<PlaceFiltersInput, 'openAt' | 'hoursUnknown'> },
  options: Parameters<typeof usePages>[2] = {},
): FilteredPages<ItemOf<R>> {
  const known = usePages(route, input, options);
  const ended = known.data !== undefined && !known.hasMore;
  const enabled = options.enabled !== false && input.query.openAt !== undefined && ended;
  const query = { ...input.query, hoursUnknown: true };
  const unknown = usePages(route, { ...input, query }, { enabled });
  const [shownFor, setShownFor] = useState<string>();
  const asked = JSON.stringify(input);

  if (!enabled) return known;
  if (unknown.error)
    return { ...known, moreError: unknown.error, loadMore: () => void unknown.refresh() };
  if (unknown.items.length === 0) return known;
  if (shownFor !== asked) return { ...known, showUnknown: () => setShownFor(asked) };
  const items = [...known.items, ...unknown.items];
  const { refresh, refreshing } = known;
  return { ...unknown, items, data: items, refresh, refreshing, unknownFrom: known.items.length };
}

type Props<Item> = ComponentProps<typeof PagedList<Item>> & {
  pages: Pick<FilteredPages<Item>, 'showUnknown' | 'unknownFrom'>;
};

/** The end of a list of places. When it keeps the open ones, it offers those with unknown hours. */
export function FilteredFooter({ pages }: Pick<Props<unknown>, 'pages'>): ReactElement {
  if (!pages.showUnknown) return <MoreFooter pages={pages} />;
  return (
    <View className="gap-2 py-2">
      <Text tone="ink-muted" className="text-center">
        {t('filters.unknownHours.hint')}
      </Text>
      <Button variant="mint" label={t('filters.unknownHours.show')} onPress={pages.showUnknown} />
    </View>
  );
}

export function FilteredList<Item>({ renderItem, ...list }: Props<Item>): ReactElement {
  const { pages } = list;
  return (
    <PagedList
      {...list}
      renderItem={(item, index) => (
        <View className="gap-3">
          {index === pages.unknownFrom && <SectionTitle title={t('filters.unknownHours.title')} />}
          {renderItem(item, index)}
        </View>
      )}
      {...(pages.showUnknown && { ListFooterComponent: <FilteredFooter pages={pages} /> })}
    />
  );
}
