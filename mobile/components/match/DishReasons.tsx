import { DIMENSIONS, hasConflict, type DishDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, Notice, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { TagProgress } from './TagProgress';
import { TasteBars, TasteLegend } from './TasteBars';
import { SumToggle, WhyLine } from './WhyLine';
import { dishSummary, misleadingGap } from './words';
import { DishDietNote } from './DietNotes';
import { formatAverage } from '@/lib/format';

export function DishReasons({
  dish,
  onReview,
}: {
  dish: DishDetail;
  onReview: () => void;
}): ReactElement {
  const [summed, setSummed] = useState(false);
  const { why, tasteAvg } = dish;
  if (!why || !tasteAvg) return <TagProgress dish={dish} onReview={onReview} />;
  const left = DIMENSIONS.reduce((rest, dimension) => rest - why.costs[dimension], 100);
  return (
    <>
      <Notice tone={misleadingGap(dish) ? 'peach' : 'mint'}>{dishSummary(dish)}</Notice>
      {Object.keys(dish.diet).length > 0 && (
        <Notice tone={hasConflict(dish) ? 'peach' : 'grey'} icon="info">
          <DishDietNote dish={dish} />
        </Notice>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{t(summed ? 'match.bars.costs' : 'match.bars.title')}</Text>
        <TasteLegend />
      </View>
      <TasteBars dish={tasteAvg} yours={why.yours} costs={summed ? why.costs : undefined} />
      {summed && (
        <>
          <Divider />
          <WhyLine
            title={t('match.why.total')}
            detail={t('match.why.dishTotal', { left: formatAverage(Math.abs(left)) })}
            figure={t('match.badge.percent', { percent: dish.match.percent })}
          />
        </>
      )}
      <SumToggle shown={summed} onChange={setSummed} />
    </>
  );
}
