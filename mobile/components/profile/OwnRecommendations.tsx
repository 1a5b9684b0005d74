import { RECOMMENDATIONS, type Recommendation } from '@food/core';
import { cloneElement, useCallback, useRef, useState, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { FilteredFooter } from '@/components/filters/FilteredList';
import { ListFilters, NothingFits, useListChoice } from '@/components/filters/ListFilters';
import {
  ActionSheet,
  EmptyState,
  KEYBOARD_SCROLLING,
  LeaveGuard,
  LinkButton,
  Loaded,
  pullToRefresh,
  SectionTitle,
  Text,
  useBottomClearance,
  type SheetAction,
} from '@/components/shared';
import { DragSurface } from '@/components/shared/DragSurface';
import { useTopOnTabPress } from '@/components/shared/Pane';
import { t } from '@/lib/i18n';
import { openTab, useNav } from '@/lib/navigation';
import { moveEntry, removeEntry } from './listChanges';
import { moveActions } from './moveActions';
import { OwnEntry } from './OwnEntry';
import type { DinerListProps } from './TabbedLists';
import { useDragGesture } from './useDragGesture';
import { useNoteEditors } from './useNoteEditors';
import { useRecommendations } from './useRecommendations';
import { useRecommendedCities } from './useRecommendedCities';

/** A lifted row tilts by itself, in place of the list's own fading. */
const NO_CELL_ANIMATIONS = { opacity: 1, transform: [] };

/** Everything that a drag or a swipe does, for those who cannot make one. */
function actionsFor(
  items: Recommendation[],
  id: string | undefined,
  movable: boolean,
  edit: (item: Recommendation) => void,
): (SheetAction | false)[] {
  const index = items.findIndex((item) => item.id === id);
  const item = items[index];
  if (!item) return [];
  const row = { name: item.venue.name, index, count: items.length };
  return [
    ...(movable ? moveActions(row, (to) => moveEntry(items, index, to)) : []),
    { icon: 'edit-2', label: t('profile.list.editNote'), onPress: () => edit(item) },
    {
      icon: 'trash-2',
      label: t('common.remove'),
      danger: true,
      onPress: () => void removeEntry(item.venue),
    },
  ];
}

function Toolbar({ movable }: { movable: boolean }): ReactElement {
  const nav = useNav();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="caption" className="shrink py-3">
        {t(movable ? 'profile.list.hint' : 'profile.list.hintFiltered')}
      </Text>
      <LinkButton
        icon="share"
        label={t('common.share')}
        aria-label={t('profile.share.list')}
        onPress={() => nav.push('ShareList', { id: RECOMMENDATIONS })}
      />
    </View>
  );
}

export function OwnRecommendations(props: DinerListProps): ReactElement {
  const { attach, top, contentStyle, tabsHeight } = props.frame;
  const choice = useListChoice();
  const cities = useRecommendedCities(props.handle);
  const movable = !choice.arranged;
  const pages = useRecommendations(props, choice.query);
  const { items } = pages;
  const { touching, lifted, dragging, listProps } = useDragGesture();
  const clearance = useBottomClearance();
  const [menu, setMenu] = useState<{ item: Recommendation; visible: boolean }>();

  const list = useRef<FlatList<Recommendation>>(null);
  useTopOnTabPress(list);
  const keepList = useCallback(
    (mounted: FlatList<Recommendation> | null) => {
      list.current = mounted;
      attach(mounted);
    },
    [attach],
  );

  const notes = useNoteEditors((id) => {
    const item = items.find((other) => other.id === id);
    if (item) list.current?.scrollToItem({ item, viewOffset: tabsHeight });
  });
  // On Android, pulling a lifted row down would also pull the list to refresh.
  const refreshControl = cloneElement(pullToRefresh(pages.refreshing, pages.refresh), {
    enabled: !dragging,
  });

  const empty = (): ReactElement =>
    choice.filtered ? (
      <NothingFits choice={choice} />
    ) : (
      <EmptyState
        icon="thumbs-up"
        title={t('profile.list.emptyOwn')}
        hint={t('profile.list.emptyOwnHint')}
        action={{ label: t('profile.list.find'), onPress: () => openTab('Search') }}
      />
    );
  return (
    <>
      <DragSurface lifted={lifted}>
        <ReorderableList
          ref={keepList}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <>
              {index === pages.unknownFrom && (
                <SectionTitle title={t('filters.unknownHours.title')} className="pb-3" />
              )}
              <OwnEntry
                movable={movable}
                item={item}
                touching={touching}
                editor={notes.editorOf(item)}
                onEdit={() => notes.open(item)}
                onMenu={() => setMenu({ item, visible: true })}
              />
            </>
          )}
          onReorder={({ from, to }) => moveEntry(items, from, to)}
          shouldUpdateActiveItem
          cellAnimations={NO_CELL_ANIMATIONS}
          autoscrollThresholdOffset={{ start: tabsHeight, end: clearance }}
          ListHeaderComponent={
            <>
              {top}
              {(items.length > 0 || choice.arranged) && (
                <ListFilters choice={choice} cities={cities} ownOrder={t('lists.ownOrder')} />
              )}
              {items.length > 0 && <Toolbar movable={movable} />}
            </>
          }
          ListEmptyComponent={
            <View>
              <Loaded read={pages}>{empty}</Loaded>
            </View>
          }
          ListFooterComponent={<FilteredFooter pages={pages} />}
          onEndReached={() => !pages.moreError && pages.loadMore()}
          onEndReachedThreshold={1}
          windowSize={7}
          // Scrolling to a row that is not yet measured would throw; the focus reveals it anyway.
          onScrollToIndexFailed={() => undefined}
          refreshControl={refreshControl}
          contentContainerStyle={contentStyle}
          {...KEYBOARD_SCROLLING}
          {...listProps}
        />
      </DragSurface>
      <ActionSheet
        visible={menu?.visible ?? false}
        title={menu?.item.venue.name}
        actions={actionsFor(items, menu?.item.id, movable, notes.open)}
        onClose={() => setMenu(menu && { ...menu, visible: false })}
      />
      <LeaveGuard when={items.some(notes.isUnsaved)} />
    </>
  );
}
