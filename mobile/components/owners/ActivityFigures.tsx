import { MIN_VIEWERS, STATISTICS_DAYS, type VenueStatistics } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, SectionTitle, Skeleton, StatTile, Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatDay } from './days';

function ViewsChart({ days }: Pick<VenueStatistics, 'days'>): ReactElement {
  const peak = days.reduce((best, day) => (day.views >= best.views ? day : best));
  const title = t('owners.statistics.chart');
  const summary =
    peak.views === 0
      ? t('owners.statistics.noViews')
      : t('owners.statistics.peak', { views: peak.views, date: formatDay(peak.day) });
  return (
    <View accessible role="img" aria-label={joinFacts(title, summary)} className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{summary}</Text>
      </View>
      <View className="h-16 flex-row items-end gap-0.5">
        {days.map(({ day, views }) => (
          <View
            key={day}
            className={clsx('min-h-0.5 flex-1 rounded-sm', views > 0 ? 'bg-leaf' : 'bg-line')}
            style={{ height: `${(100 * views) / Math.max(1, peak.views)}%` }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption">{days[0] && formatDay(days[0].day)}</Text>
        <Text variant="caption">{t('owners.statistics.today')}</Text>
      </View>
    </View>
  );
}

export function ActivityFigures({ statistics }: { statistics: VenueStatistics }): ReactElement {
  const { averageMatch: percent, viewers, days } = statistics;
  return (
    <Card className="gap-3">
      <SectionTitle title={t('owners.statistics.title', { days: STATISTICS_DAYS })} />
      <View className="flex-row flex-wrap gap-1.5">
        {(['views', 'saves', 'reviews'] as const).map((kind) => (
          <StatTile
            key={kind}
            value={statistics[kind]}
            label={t(`owners.statistics.${kind}`, { count: statistics[kind] })}
          />
        ))}
        <StatTile
          value={
            percent === null
              ? t('owners.statistics.withheld')
              : t('owners.statistics.percent', { percent })
          }
          label={t('owners.statistics.match')}
        />
      </View>
      <Text variant="caption" className="-mt-1">
        {percent === null
          ? t('owners.statistics.fewViewers', { viewers: MIN_VIEWERS })
          : t('owners.statistics.viewers', { count: viewers })}
      </Text>
      <ViewsChart days={days} />
    </Card>
  );
}

export function ActivitySkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <Skeleton className="h-6 w-2/5" />
      <Skeleton className="h-[52px] rounded-control" />
      <Skeleton className="h-3 w-3/5" />
      <Skeleton className="h-28 rounded-control" />
    </Card>
  );
}
