import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/lib/i18n';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Loading } from './Skeleton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View className={clsx('items-center gap-2 px-6 py-10', className)}>
      <IconTile icon={icon} size={64} />
      <Text variant="section" className="pt-2 text-center">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text tone="ink-muted" className="text-center">
          {hint}
        </Text>
      )}
      {action && <Button {...action} className="mt-3 min-w-40" />}
    </View>
  );
}

interface ErrorStateProps {
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const hint = message ?? t('common.failure.message');
  useAnnouncement(hint);
  return (
    <View role="alert">
      <EmptyState
        icon="cloud-off"
        title={t('common.failure.title')}
        hint={hint}
        action={{ label: t('common.retry'), onPress: () => void onRetry() }}
      />
    </View>
  );
}

/** What the kit needs of `useRead` and `usePages`. */
export interface ReadState<Data> {
  data: Data | undefined;
  error: { message: string } | null;
  refreshing: boolean;
  refresh: () => unknown;
}

interface LoadedProps<Data> {
  read: ReadState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ read, skeleton, children }: LoadedProps<Data>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  if (read.error && !read.refreshing) {
    return <ErrorState message={read.error.message} onRetry={read.refresh} />;
  }
  return <Loading>{skeleton}</Loading>;
}
