import { api, type MatchComparison } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Notice, SectionTitle, StatTile, Text } from '@/components/shared';
import { useRead } from '@/lib/api';
import { formatAverage } from '@/lib/format';
import { t } from '@/lib/i18n';

const TONES = { working: 'mint', unclear: 'grey', notWorking: 'peach' } as const;

function Side({ of, side }: { of: MatchComparison; side: 'high' | 'low' }): ReactElement {
  const { count, avgStars } = of[side];
  return (
    <StatTile
      value={t('match.facts.stars', { value: formatAverage(avgStars) })}
      label={t('taste.comparison.side', {
        range: t(`taste.comparison.${side}`, { percent: of.highFrom }),
        ratings: t('match.facts.ratings', { count }),
      })}
    />
  );
}

/** Whether the match foretells the diner's stars. From too few ratings it draws nothing. */
export function StarsAndMatches(): ReactElement | null {
  const comparison = useRead(api.matchComparison, {}).data?.comparison;
  if (!comparison) return null;
  return (
    <Card className="gap-3">
      <SectionTitle title={t('taste.comparison.title')} />
      <View className="flex-row flex-wrap gap-2">
        <Side of={comparison} side="high" />
        <Side of={comparison} side="low" />
      </View>
      <Notice tone={TONES[comparison.finding]}>
        {t(`taste.comparison.${comparison.finding}`)}
      </Notice>
      <Text variant="caption">{t('taste.comparison.basis')}</Text>
    </Card>
  );
}
