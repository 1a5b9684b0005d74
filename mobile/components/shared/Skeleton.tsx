import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { t } from '@/lib/i18n';
import { Card } from './Card';

/** A grey block in the shape of what is loading. */
export function Skeleton({ className = '', ...rest }: ViewProps): ReactElement {
  const rounded = className.includes('rounded');
  return <View className={clsx('bg-line/70', !rounded && 'rounded-md', className)} {...rest} />;
}

export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  return (
    <View className="gap-3">
      {Array.from({ length: count }, (_, row) => (
        <Card key={row} className="flex-row items-center gap-3">
          <Skeleton className="h-14 w-14 rounded-control" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}

/** Tells a screen reader that the skeleton inside stands for something that is loading. */
export function Loading({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessible role="group" aria-busy aria-label={t('common.loading')} className="gap-3">
      {children ?? <SkeletonRows />}
    </View>
  );
}
