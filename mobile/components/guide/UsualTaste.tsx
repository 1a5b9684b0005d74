import { api, type Taste } from '@food/core';
import type { ReactNode } from 'react';
import { TasteBars, TasteLegend } from '@/components/match/TasteBars';
import { Card, SectionTitle, Text } from '@/components/shared';
import { PartFailed } from '@/components/shared/Rail';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { usualAgainst } from './words';

/** For a dish short of tags: what the guide says of its name, against the diner's marks. */
export function UsualTaste({ name, mine }: { name: string; mine: Taste }): ReactNode {
  const read = useRead(api.dishGuide, { query: { name } });
  if (read.error)
    return <PartFailed message={t('venue.guide.usually.failed')} onRetry={read.refresh} />;
  const dish = read.data?.dish;
  if (!dish) return null;
  return (
    <Card className="gap-3">
      <SectionTitle title={t('venue.guide.usually.title')}>
        <TasteLegend />
      </SectionTitle>
      <Text variant="label">{usualAgainst(dish.taste, mine)}</Text>
      {dish.about !== '' && <Text className="-mt-2">{dish.about}</Text>}
      <TasteBars dish={dish.taste} yours={mine} />
      <Text variant="caption">{t('venue.guide.usually.source', { name: dish.name })}</Text>
    </Card>
  );
}
