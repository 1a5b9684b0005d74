import { MIN_TAGS, type DishDetail } from '@food/core';
import type { ReactElement } from 'react';
import { UsualTaste } from '@/components/guide/UsualTaste';
import { TagProgress } from '@/components/match/TagProgress';
import { TasteBars, TasteLegend } from '@/components/match/TasteBars';
import { dishSummary } from '@/components/match/words';
import { Card, Notice, SectionTitle } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';

export function HowItTastes({ dish }: { dish: DishDetail }): ReactElement {
  const nav = useNav();
  const { taste } = useMe();
  const yours = dish.why?.yours ?? taste;
  const bars = dish.tasteAvg && yours && <TasteBars dish={dish.tasteAvg} yours={yours} />;
  const review = (): void =>
    nav.navigate('WriteReview', { venueId: dish.venueId, dishId: dish.id });
  return (
    <>
      <Card className="gap-3">
        <SectionTitle title={t('match.bars.title')}>{bars && <TasteLegend />}</SectionTitle>
        {!dish.why && <TagProgress dish={dish} onReview={review} />}
        {bars}
        {dish.why && (
          <Notice tone={dish.fit.gap?.wide ? 'peach' : 'mint'}>{dishSummary(dish)}</Notice>
        )}
      </Card>
      {dish.tagCount < MIN_TAGS && yours && <UsualTaste name={dish.name} mine={yours} />}
    </>
  );
}
