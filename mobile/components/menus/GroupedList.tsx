import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList, Text } from '@/components/shared';
import type { ReadState } from '@/components/shared/States';

export interface Group<Item> {
  key: string;
  title: string;
  items: Item[];
}

type Row<Item> = { key: string; last: boolean } & ({ title: string } | { item: Item });

interface Props<Item> {
  groups: Group<Item>[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** What a pull refreshes. */
  read?: Pick<ReadState<unknown>, 'refreshing' | 'refresh'>;
  header?: ReactNode;
  footer?: ReactElement | null;
  empty?: ReactNode;
}

const nothing = (): void => undefined;
const WHOLE = {
  error: null,
  hasMore: false,
  loadingMore: false,
  moreError: null,
  loadMore: nothing,
};

/** Headed groups on one card. Only the rows in view are drawn, so 500 cost no more than ten. */
export function GroupedList<Item>(props: Props<Item>): ReactElement {
  const { groups, keyOf, renderItem, read, header, footer, empty } = props;
  const filled = groups.filter(({ items }) => items.length > 0);
  const final = filled.at(-1)?.items.at(-1);
  const rows = filled.flatMap(({ key, title, items }): Row<Item>[] => [
    { key, title, last: false },
    ...items.map((item) => ({ key: `item ${keyOf(item)}`, item, last: item === final })),
  ]);
  return (
    <PagedList
      pages={{ refreshing: false, refresh: nothing, ...read, ...WHOLE, data: rows }}
      {...(!read && { refreshControl: undefined })}
      gap={0}
      keyOf={({ key }) => key}
      getItemType={(row) => ('title' in row ? 'title' : 'item')}
      header={header}
      ListFooterComponent={footer}
      empty={empty}
      renderItem={(row, index) => (
        <View
          className={clsx(
            'bg-card px-4',
            index === 0 && 'rounded-t-card',
            row.last && 'mb-3 rounded-b-card pb-3',
          )}
        >
          {'title' in row ? (
            <Text variant="section" className="pb-1 pt-4">
              {row.title}
            </Text>
          ) : (
            renderItem(row.item)
          )}
        </View>
      )}
    />
  );
}
