import { api, type LoggedMeal } from '@food/core';
import { useState, type ReactElement } from 'react';
import { RecommendSheet } from '@/components/profile/RecommendSheet';
import { MatchNews, OutcomeHead } from '@/components/reviews/OutcomeParts';
import { Button, Card, ListRow, Notice, Screen } from '@/components/shared';
import { useRead } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { AskCompanions } from './AskCompanions';

interface Props {
  meal: LoggedMeal;
  venue: { id: string; name: string };
}

function isFiveStar({ stars, dishes }: LoggedMeal): boolean {
  return stars === null
    ? dishes.length > 0 && dishes.every((dish) => dish.stars === 5)
    : stars === 5;
}

function madeWords({ stars, reviewId, dishes, postId }: LoggedMeal): string {
  const opinions = [...(stars === null ? [] : [{ reviewId }]), ...dishes];
  const reviews = opinions.filter((opinion) => opinion.reviewId).length;
  const ratings = opinions.length - reviews;
  return joinFacts(
    ratings > 0 && t('reviews.ratingCount', { count: ratings }),
    reviews > 0 && t('meal.done.reviews', { count: reviews }),
    postId !== null && t('meal.done.post'),
  );
}

function RecommendOffer({ venue }: Pick<Props, 'venue'>): ReactElement {
  const [open, setOpen] = useState(false);
  const saved = useRead(api.ownRecommendation, { params: { venueId: venue.id } }).data?.saved;
  return (
    <Card className="py-1">
      <ListRow
        icon={saved ? 'check' : 'thumbs-up'}
        title={t(saved ? 'meal.recommend.already' : 'meal.recommend.offer', { name: venue.name })}
        hint={saved ? undefined : t('meal.recommend.offerHint')}
        onPress={() => setOpen(true)}
      />
      <RecommendSheet venue={venue} visible={open} onClose={() => setOpen(false)} />
    </Card>
  );
}

/** After saving: what the meal earned and unlocked, and what its dishes still need. */
export function MealOutcome({ meal, venue }: Props): ReactElement {
  const nav = useNav();
  const { dishes, earned, postId } = meal;
  const withNews = dishes.filter(
    ({ unlocked, match, matchBefore }) =>
      match.percent !== null && (unlocked || match.percent !== matchBefore),
  );
  return (
    <Screen
      title={venue.name}
      footer={<Button label={t('common.done')} onPress={() => nav.goBack()} />}
    >
      <OutcomeHead
        icon="check"
        heading={t('meal.done.title')}
        stars={meal.stars}
        hint={madeWords(meal)}
        earned={earned}
      />
      {earned?.capped && (
        <Notice tone="peach" icon="award">
          {t('meal.done.capped')}
        </Notice>
      )}
      {meal.held && (
        <Notice tone="peach" icon="eye-off">
          {t('meal.done.held')}
        </Notice>
      )}
      {withNews.map((dish) => (
        <MatchNews key={dish.id} dish={dish} before={dish.matchBefore} tagged={dish.taggedByMe} />
      ))}
      <AskCompanions venue={venue} dishes={dishes} />
      {isFiveStar(meal) && !meal.recommended && <RecommendOffer venue={venue} />}
      {postId !== null && (
        <Card className="py-1">
          <ListRow
            icon="grid"
            title={t('meal.done.seePost')}
            onPress={() => nav.push('Post', { id: postId })}
          />
        </Card>
      )}
    </Screen>
  );
}
