import { api, MAX_PAGE_SIZE, type ListEntry } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import ReorderableList, {
  reorderItems,
  useIsActive,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { moveActions } from '@/components/profile/moveActions';
import { useDragGesture } from '@/components/profile/useDragGesture';
import { ActionSheet, Card, IconButton, Loaded, MoreFooter, Text } from '@/components/shared';
import { DragSurface } from '@/components/shared/DragSurface';
import { usePages, write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { GUTTER, shadows } from '@/lib/theme';

function moveEntry(id: string, entries: ListEntry[], from: number, to: number): void {
  const moved = entries[from];
  if (!moved || from === to) return;
  const afterVenueId = reorderItems(entries, from, to)[to - 1]?.id ?? null;
  const inNewOrder = (shown: ListEntry[]): ListEntry[] => {
    const others = shown.filter((entry) => entry.id !== moved.id);
    const place = others.findIndex((entry) => entry.id === afterVenueId) + 1;
    return [...others.slice(0, place), moved, ...others.slice(place)];
  };
  void write(
    api.moveEntry,
    { params: { id, venueId: moved.id }, body: { afterVenueId } },
    {
      optimistic: (_, cache) =>
        cache.updateItems(api.listEntries, (shown, { params, query }) =>
          params.id === id && query?.limit === MAX_PAGE_SIZE ? inNewOrder(shown) : shown,
        ),
    },
  );
}

interface RowProps {
  entry: ListEntry;
  rank: number;
  touching: SharedValue<boolean>;
  onMenu: () => void;
}

function Row({ entry: { name, venue }, rank, touching, onMenu }: RowProps): ReactElement {
  const drag = useReorderableDrag();
  const lifted = useIsActive();
  return (
    <View className="pb-2">
      <Card
        padded={false}
        className="min-h-14 flex-row items-center gap-3 pl-3 pr-1"
        style={lifted && shadows.floating}
      >
        <Text variant="figure" tone="brand" className="min-w-6 text-center">
          {rank}
        </Text>
        <View className="flex-1 py-2">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          {venue && <Text variant="caption">{venue.city}</Text>}
        </View>
        <IconButton
          plain
          icon="menu"
          tone="ink-muted"
          label={t('lists.entry.dragHandle', { name })}
          className="web:cursor-grab web:touch-none"
          onPressIn={() => touching.get() && drag()}
          onPress={onMenu}
        />
      </Card>
    </View>
  );
}

/** The whole list in short rows, to drag into another order. */
export function EntryOrder({ listId }: { listId: string }): ReactElement {
  const pages = usePages(api.listEntries, {
    params: { id: listId },
    query: { limit: MAX_PAGE_SIZE },
  });
  const { items } = pages;
  const { touching, lifted, listProps } = useDragGesture();
  const [menu, setMenu] = useState<{ entry: ListEntry; visible: boolean }>();
  const index = items.findIndex(({ id }) => id === menu?.entry.id);
  const name = menu?.entry.name ?? '';
  return (
    <>
      <DragSurface lifted={lifted}>
        <ReorderableList
          data={items}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item: entry, index: place }) => (
            <Row
              entry={entry}
              rank={place + 1}
              touching={touching}
              onMenu={() => setMenu({ entry, visible: true })}
            />
          )}
          onReorder={({ from, to }) => moveEntry(listId, items, from, to)}
          shouldUpdateActiveItem
          ListHeaderComponent={
            <Text variant="caption" className="py-3">
              {t('lists.named.reorderHint')}
            </Text>
          }
          ListEmptyComponent={
            <View>
              <Loaded read={pages}>{() => null}</Loaded>
            </View>
          }
          ListFooterComponent={<MoreFooter pages={pages} />}
          onEndReached={() => !pages.moreError && pages.loadMore()}
          onEndReachedThreshold={1}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
          {...listProps}
        />
      </DragSurface>
      <ActionSheet
        visible={menu?.visible ?? false}
        title={name}
        actions={moveActions({ name, index, count: items.length }, (to) =>
          moveEntry(listId, items, index, to),
        )}
        onClose={() => setMenu(menu && { ...menu, visible: false })}
      />
    </>
  );
}
