import { DAILY_POINT_CAP, type PointEvent, type PointKind } from '@food/core';
import type { ReactElement } from 'react';
import { Card, ListRow, Text, type IconName } from '@/components/shared';
import { formatAgo, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

const ICONS: Record<PointKind, IconName> = {
  post: 'camera',
  review: 'edit-3',
  rating: 'star',
  recommendation: 'thumbs-up',
  comment: 'message-circle',
};

export function PointEventRow({ event }: { event: PointEvent }): ReactElement {
  const { points, capped, createdAt, venueName, dishName } = event;
  const kind = t(`points.kind.${event.kind}`);
  const reversed = points < 0;
  return (
    <Card padded={false} accessible role="article" className="px-4 py-1">
      <ListRow
        icon={reversed ? 'rotate-ccw' : ICONS[event.kind]}
        title={reversed ? t('points.reversed', { kind }) : kind}
        hint={joinFacts(
          dishName,
          venueName,
          formatAgo(createdAt),
          capped && t('points.capped', { cap: DAILY_POINT_CAP }),
        )}
        trailing={
          <Text variant="figure" tone={points > 0 ? 'brand' : 'ink-muted'}>
            {`${reversed ? '−' : '+'}${Math.abs(points)}`}
          </Text>
        }
      />
    </Card>
  );
}
