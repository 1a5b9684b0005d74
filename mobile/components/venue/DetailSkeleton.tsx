import type { ReactElement } from 'react';
import { Card, Skeleton } from '@/components/shared';

/** For a detail screen that was opened by a link, with no card to draw its head from. */
export function HeadSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="-mx-4 -mt-3 h-52 rounded-none" />
      <Card className="mt-4 gap-3">
        <Skeleton className="h-7 w-3/5" />
        <Skeleton className="h-3 w-4/5" />
        <Skeleton className="h-3 w-2/5" />
      </Card>
    </>
  );
}

export function FactsSkeleton(): ReactElement {
  return (
    <Card className="gap-4">
      <Skeleton className="h-5 w-2/5" />
      {[0, 1, 2, 3].map((row) => (
        <Skeleton key={row} className="h-10" />
      ))}
    </Card>
  );
}
