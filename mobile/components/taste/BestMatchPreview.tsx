import { api, mapDimensions, type TasteProfile } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DISH_ICON } from '@/components/match/DishRow';
import { MatchLabel } from '@/components/match/MatchBadge';
import { capitalised, distanceWords, gapWords, misleadingGap } from '@/components/match/words';
import { Photo, Text } from '@/components/shared';
import { useRead } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useScope } from '@/lib/scope';
import { DishDietNote } from '@/components/match/DietNotes';

/** Follows the sliders and needs. Without a dish or a connection it draws nothing. */
export function BestMatchPreview({
  taste,
  title,
}: {
  taste: TasteProfile;
  title?: string;
}): ReactElement | null {
  const scope = useScope();
  const query = {
    ...scope.query,
    ...mapDimensions((dimension) => taste[dimension]),
    dietary: taste.dietary.join(',') || undefined,
  };
  const { data } = useRead(
    api.previewTaste,
    { query },
    { keepPrevious: true, enabled: scope.ready },
  );
  // An answer for other needs, kept while the new one loads, may be a dish that these rule out.
  if (!data?.dish || taste.dietary.some((need) => !data.dish?.diet[need])) return null;
  const { dish, inReach } = data;
  const gap = misleadingGap(dish);
  return (
    <View accessible role="status" className="flex-row items-center gap-3 pb-1">
      <Photo
        path={dish.photoPath}
        size="thumb"
        icon={DISH_ICON}
        className="h-14 w-14 rounded-control"
      />
      <View className="flex-1">
        <Text variant="caption" numberOfLines={1}>
          {title ??
            t(inReach || scope.kind === 'none' ? 'match.setup.preview' : 'match.setup.previewFar')}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {dish.name}
        </Text>
        <Text variant="caption" tone={gap ? 'ember' : 'ink-muted'} numberOfLines={1}>
          {gap
            ? capitalised(gapWords(gap))
            : joinFacts(dish.sample && t('common.sample'), dish.venue.name, distanceWords(dish))}
        </Text>
        <DishDietNote dish={dish} />
      </View>
      <MatchLabel item={dish} />
    </View>
  );
}
