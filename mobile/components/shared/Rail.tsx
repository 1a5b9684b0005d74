import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '@/lib/i18n';
import { LinkButton } from './Button';
import { SectionTitle } from './Card';
import { Loading, Skeleton } from './Skeleton';
import type { ReadState } from './States';
import { Text } from './Text';

/** For a part of a screen that failed while the rest stands. */
export function PartFailed({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => unknown;
}): ReactElement {
  return (
    <View role="alert" className="flex-row items-center gap-3">
      <Text tone="ink-muted" className="flex-1">
        {message}
      </Text>
      <LinkButton icon="refresh-cw" label={t('common.retry')} onPress={() => void onRetry()} />
    </View>
  );
}

export function RailSkeleton(): ReactElement {
  return (
    <Loading>
      <Skeleton className="h-6 w-36 rounded-tag" />
      <View className="-mr-4 flex-row gap-3 overflow-hidden">
        {[0, 1, 2].map((place) => (
          <Skeleton key={place} className="h-[170px] w-40 rounded-card" />
        ))}
      </View>
    </Loading>
  );
}

interface Props<Item> {
  title: string;
  /** Beside the title. */
  action?: ReactNode;
  read: ReadState<{ items: Item[] }>;
  renderItem: (item: Item) => ReactNode;
}

/** A row of tiles that scrolls sideways. An empty one is left out, but one that failed says so. */
export function Rail<Item extends { id: string }>({
  title,
  action,
  read,
  renderItem,
}: Props<Item>): ReactNode {
  if (read.error) {
    return <PartFailed message={t('venue.guide.rail.failed', { title })} onRetry={read.refresh} />;
  }
  if (!read.data) return <RailSkeleton />;
  if (read.data.items.length === 0) return null;
  return (
    <View>
      <SectionTitle title={title} className={action ? '-my-2' : undefined}>
        {action}
      </SectionTitle>
      <View className="-mx-4 -mb-2">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className="flex-row gap-3 px-4 py-2.5">
            {read.data.items.map((item) => (
              <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
