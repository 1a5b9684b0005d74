import type { PublishedReview } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DishPicker } from '@/components/match/DishPicker';
import { Button, Screen } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { MatchNews, OutcomeHead } from './OutcomeParts';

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
      <OutcomeHead
        icon={hidden ? 'eye-off' : 'check'}
        heading={t(hidden ? 'moderation.hidden.review' : saved)}
        stars={review.stars}
        hint={t(hidden ? 'reviews.hidden' : 'reviews.published.thanks')}
        earned={earned}
      />
      {dish && !hidden && (
        <MatchNews dish={dish} before={review.matchBefore} tagged={review.tasteTags !== null} />
      )}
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
