import { MIN_TAGS, type DishRef, type PublishedReview } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DishPicker } from '@/components/match/DishPicker';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import {
  Button,
  Card,
  IconTile,
  Screen,
  Stars,
  Tag,
  Text,
  useAnnouncement,
} from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

/** What the review did to the dish's match, or `null` if it had no part in it. */
function matchNews(
  { matchBefore: before, tasteTags }: PublishedReview,
  dish: DishRef,
): [string, string] | null {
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
  return (
    tasteTags && [
      t('reviews.published.steady', { name }),
      t('reviews.published.steadyHint', { count: tagCount }),
    ]
  );
}

function MatchNews({
  review,
  dish,
}: {
  review: PublishedReview;
  dish: DishRef;
}): ReactElement | null {
  const news = matchNews(review, dish);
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

interface Props {
  review: PublishedReview;
  onNextDish: (dish: { dishId?: string; dishName?: string }) => void;
}

/** After publishing: what the review earned and changed, and the way on to the next dish. */
export function ReviewOutcome({ review, onNextDish }: Props): ReactElement {
  const nav = useNav();
  const [picking, setPicking] = useState(false);
  const { dish, earned, hidden } = review;
  const saved = earned ? 'reviews.published.title' : 'reviews.write.updated';
  const heading = t(hidden ? 'moderation.hidden.review' : saved);
  useAnnouncement(heading);
  return (
    <Screen
      title={dish?.name ?? t('reviews.yours')}
      footer={
        <View className="flex-row gap-2">
          <Button variant="secondary" label={t('common.done')} onPress={() => nav.goBack()} />
          <Button
            label={t(dish ? 'reviews.published.another' : 'reviews.published.aDish')}
            onPress={() => setPicking(true)}
            className="flex-1"
          />
        </View>
      }
    >
      <View className="items-center gap-2 px-4 pb-4 pt-8">
        <IconTile icon={hidden ? 'eye-off' : 'check'} size={64} />
        <Text variant="title" className="pt-2 text-center">
          {heading}
        </Text>
        <Stars value={review.stars} size={22} />
        <Text tone="ink-muted" className="text-center">
          {t(hidden ? 'reviews.hidden' : 'reviews.published.thanks')}
        </Text>
        {earned !== null && earned.points > 0 && (
          <Tag icon="award" label={t('points.gained', { count: earned.points })} />
        )}
      </View>
      {dish && !hidden && <MatchNews review={review} dish={dish} />}
      <DishPicker
        venueId={review.venueId}
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ id }) => onNextDish({ dishId: id })}
        onNew={(dishName) => onNextDish({ dishName })}
      />
    </Screen>
  );
}
