import { DAILY_POINT_CAP, POINT_KINDS, POINT_VALUES, TIER_POINTS, TIERS } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Divider, ProgressBar, Tag, Text, TierTag } from '@/components/shared';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { usePendingPoints } from '@/lib/outbox';
import { useMe } from '@/stores/session';

export function BalanceCard(): ReactElement {
  const { points, pointsToday, tier } = useMe();
  const pending = usePendingPoints();
  const next = TIERS[TIERS.indexOf(tier) + 1];
  const floor = TIER_POINTS[tier];
  return (
    <Card className="gap-3">
      <View className="items-center gap-1">
        <View
          accessible
          role="group"
          aria-label={t('common.menu.balance', { count: points })}
          className="items-center"
        >
          <Text variant="caption">{t('points.balance')}</Text>
          <Text variant="display" tone="brand-deep">
            {formatNumber(points)}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-center gap-2">
          <TierTag tier={tier} />
          {pending > 0 && (
            <Tag tone="peach" icon="clock" label={t('points.pending', { count: pending })} />
          )}
        </View>
      </View>
      <ProgressBar value={next ? (points - floor) / (TIER_POINTS[next] - floor) : 1} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">
          {next
            ? t('points.toNext', {
                count: TIER_POINTS[next] - points,
                tier: t(`common.tier.${next}`),
              })
            : t('points.topTier')}
        </Text>
        <Text tone="ink-muted">
          {t('points.today', { count: pointsToday, cap: DAILY_POINT_CAP })}
        </Text>
      </View>
      <Divider />
      <View role="group" aria-label={t('points.earning')} className="flex-row flex-wrap gap-1.5">
        {POINT_KINDS.map((kind) => (
          <Tag
            key={kind}
            tone="grey"
            label={t('points.value', { kind: t(`points.kind.${kind}`), count: POINT_VALUES[kind] })}
          />
        ))}
      </View>
    </Card>
  );
}
