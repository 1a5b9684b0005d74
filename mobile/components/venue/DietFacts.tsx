import type { DishDetail, VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { unconfirmedWords } from '@/components/match/words';
import { Card, SectionTitle, Tag, Text } from '@/components/shared';
import { t } from '@/lib/i18n';

type Facts = Pick<VenueDetail | DishDetail, 'dietary' | 'dietarySource' | 'fit'>;

/** What a venue is said to cater for and by whom, and which of the diner's needs it leaves open. */
export function DietFacts({
  of: { dietary, dietarySource, fit },
}: {
  of: Facts;
}): ReactElement | null {
  if (dietary.length === 0 && fit.unconfirmed.length === 0) return null;
  const source =
    dietary.length > 0
      ? `${t(`match.diet.source.${dietarySource === 'moderator' ? 'diner' : dietarySource}`)}. `
      : '';
  return (
    <Card className="gap-2">
      <SectionTitle title={t('match.diet.title')} />
      <View className="flex-row flex-wrap gap-2">
        {dietary.map((flag) => (
          <Tag key={flag} label={t(`common.dietary.${flag}`)} />
        ))}
        {fit.unconfirmed.map((flag) => (
          <Tag key={flag} tone="peach" icon="alert-circle" label={unconfirmedWords([flag])} />
        ))}
      </View>
      <Text variant="caption">{source + t('match.diet.ask')}</Text>
    </Card>
  );
}
