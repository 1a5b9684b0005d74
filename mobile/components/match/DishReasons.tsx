import type { DishDetail } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, Notice, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { TagProgress } from './TagProgress';
import { TasteBars, TasteLegend } from './TasteBars';
import { WhyLine } from './WhyLine';
import { dishSummary, unconfirmedWords } from './words';

export function DishReasons({
  dish,
  onReview,
}: {
  dish: DishDetail;
  onReview: () => void;
}): ReactElement {
  const { why, tasteAvg, fit } = dish;
  if (!why || !tasteAvg) return <TagProgress dish={dish} onReview={onReview} />;
  return (
    <>
      <Notice tone={fit.gap?.wide ? 'peach' : 'mint'}>{dishSummary(dish)}</Notice>
      {fit.unconfirmed.length > 0 && (
        <Notice tone="peach" icon="alert-circle">
          {unconfirmedWords(fit.unconfirmed)}
        </Notice>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{t('match.bars.costs')}</Text>
        <TasteLegend />
      </View>
      <TasteBars dish={tasteAvg} yours={why.yours} costs={why.costs} />
      <Divider />
      <WhyLine
        title={t('match.why.total')}
        detail={t('match.why.dishTotal')}
        figure={t('match.badge.percent', { percent: dish.match.percent })}
      />
    </>
  );
}
