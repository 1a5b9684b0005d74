import { MIN_TAGS, type DishRef, type Earned } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import {
  Card,
  IconTile,
  Stars,
  Tag,
  Text,
  useAnnouncement,
  type IconName,
} from '@/components/shared';
import { t } from '@/lib/i18n';

interface HeadProps {
  icon: IconName;
  heading: string;
  stars: number | null;
  hint: string;
  earned: Earned | null;
}

export function OutcomeHead({ icon, heading, stars, hint, earned }: HeadProps): ReactElement {
  useAnnouncement(heading);
  return (
    <View className="items-center gap-2 px-4 pb-4 pt-8">
      <IconTile icon={icon} size={64} />
      <Text variant="title" className="pt-2 text-center">
        {heading}
      </Text>
      {stars !== null && <Stars value={stars} size={22} />}
      <Text tone="ink-muted" className="text-center">
        {hint}
      </Text>
      {earned !== null && earned.points > 0 && (
        <Tag icon="award" label={t('points.gained', { count: earned.points })} />
      )}
    </View>
  );
}

interface NewsProps {
  dish: DishRef;
  /** The diner's match until now. */
  before: number | null;
  tagged: boolean;
}

/** What the diner's tags did to the dish's match, or `null` if they had no part in it. */
function newsOf({ dish, before, tagged }: NewsProps): [string, string] | null {
  const { name, tagCount } = dish;
  const after = dish.match.percent;
  if (after === null) {
    const count = MIN_TAGS - tagCount;
    return [
      t('reviews.published.needsMore', { name }),
      t('reviews.published.needsMoreHint', { count }),
    ];
  }
  if (before === null)
    return [t('reviews.published.unlocked', { name }), t('reviews.published.unlockedHint')];
  if (before !== after) {
    return [
      t('reviews.published.moved', { name }),
      t('reviews.published.movedHint', { before, after }),
    ];
  }
  if (!tagged) return null;
  return [
    t('reviews.published.steady', { name }),
    t('reviews.published.steadyHint', { count: tagCount }),
  ];
}

export function MatchNews(props: NewsProps): ReactElement | null {
  const { dish } = props;
  const news = newsOf(props);
  if (!news) return null;
  return (
    <Card className="items-center gap-1.5">
      {dish.match.percent !== null && <MatchBadge large dish={dish} />}
      <Text variant="section" className="text-center">
        {news[0]}
      </Text>
      <Text className="text-center">{news[1]}</Text>
      <FitNote item={dish} />
    </Card>
  );
}
