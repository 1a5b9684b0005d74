import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { t } from '@/lib/i18n';
import { colors, GUTTER } from '@/lib/theme';
import { LinkButton } from './Button';
import { useTopOnTabPress } from './Pane';
import { pullToRefresh } from './refreshControl';
import { KEYBOARD_SCROLLING, useBottomClearance } from './Screen';
import { ErrorState, Loaded, type ReadState } from './States';
import { Text } from './Text';

interface Paging {
  hasMore: boolean;
  loadingMore: boolean;
  moreError: { message: string } | null;
  loadMore: () => unknown;
}

export function MoreFooter({ pages }: { pages: Paging }): ReactElement | null {
  if (pages.loadingMore) {
    return (
      <View className="py-4">
        <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />
      </View>
    );
  }
  if (!pages.moreError) return null;
  return (
    <View role="alert" className="flex-row flex-wrap items-center justify-center gap-x-3 py-2">
      <Text tone="ink-muted">{t('common.failure.more')}</Text>
      <LinkButton label={t('common.retry')} onPress={() => void pages.loadMore()} />
    </View>
  );
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  pages: ReadState<readonly Item[]> & Paging;
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf: (item: Item) => string;
  /** Stays while the list is loading, empty or failed. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  gap?: number;
  padded?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item>({
  pages,
  renderItem,
  keyOf,
  header,
  empty,
  skeleton,
  gap = 12,
  padded = true,
  ref,
  ...list
}: Props<Item>): ReactElement {
  const paddingBottom = useBottomClearance();
  const own = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => own.current as FlashListRef<Item>, []);
  useTopOnTabPress(own);
  return (
    <FlashList
      ref={own}
      data={pages.data}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={
        <Loaded read={pages} skeleton={skeleton}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={
        // Rows from the phone, such as a queued post, must not pass for the whole list.
        pages.error && pages.data?.length ? (
          <ErrorState message={pages.error.message} onRetry={pages.refresh} />
        ) : (
          <MoreFooter pages={pages} />
        )
      }
      onEndReached={() => {
        if (pages.hasMore && !pages.loadingMore && !pages.moreError) void pages.loadMore();
      }}
      onEndReachedThreshold={1}
      refreshControl={pullToRefresh(pages.refreshing, pages.refresh)}
      // By default the list follows its first row, which hides a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingBottom,
        ...(padded && { paddingTop: 12, paddingHorizontal: GUTTER }),
      }}
      {...KEYBOARD_SCROLLING}
      {...list}
    />
  );
}
