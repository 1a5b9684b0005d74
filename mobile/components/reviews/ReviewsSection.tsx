import type { Review, ReviewSummary } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, EmptyState, Loaded, SectionTitle } from '@/components/shared';
import { useRead, type Read } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { OwnReview } from './OwnReview';
import { hasRatings, RatingsCard, RatingsSkeleton } from './RatingsCard';
import { ReviewEntry, ReviewSkeletons } from './ReviewEntry';
import { paramsOf, routesOf, useSummary, type TargetIds } from './target';

const SHOWN = 3;

export function NoReviews({ summary }: { summary: ReviewSummary }): ReactElement {
  const audience = summary.ownVenue ? 'owner' : summary.dish ? 'dish' : 'venue';
  return (
    <EmptyState
      icon="message-square"
      title={t('reviews.none.title')}
      hint={t(`reviews.none.${audience}`)}
    />
  );
}

interface ContentProps {
  summary: ReviewSummary;
  first: Read<{ items: Review[] }>;
}

function Content({ summary, first }: ContentProps): ReactElement {
  const nav = useNav();
  const { venue, dish, myReview, reviewCount, ownVenue } = summary;
  const openAll = (stars?: number): void =>
    nav.push('Reviews', { venueId: venue.id, dishId: dish?.id, stars: stars?.toString() });
  return (
    <>
      {hasRatings(summary) && <RatingsCard summary={summary} onChoose={openAll} />}
      <OwnReview summary={summary} />
      <Loaded read={first} skeleton={<ReviewSkeletons count={Math.min(reviewCount, SHOWN)} />}>
        {({ items }) =>
          items
            .filter(({ id }) => id !== myReview?.id)
            .slice(0, SHOWN)
            .map((review) => (
              <ReviewEntry
                key={review.id}
                review={review}
                venueName={venue.name}
                namesDish={!dish}
                canReply={ownVenue}
              />
            ))
        }
      </Loaded>
      {reviewCount > 0 && (
        <Button
          variant="secondary"
          label={t('reviews.seeAll', { count: reviewCount })}
          onPress={() => openAll()}
        />
      )}
      {reviewCount === 0 && !myReview && (
        <Card padded={false}>
          <NoReviews summary={summary} />
        </Card>
      )}
    </>
  );
}

/** A venue's or a dish's ratings, and the reviews by the tastes nearest the viewer's. */
export function ReviewsSection({ target }: { target: TargetIds }): ReactElement {
  const summary = useSummary(target);
  const first = useRead(routesOf(target).list, {
    params: paramsOf(target),
    query: { sort: 'similar', limit: SHOWN + 1 },
  });
  const refresh = (): Promise<unknown> => Promise.all([summary.refresh(), first.refresh()]);
  return (
    <View className="gap-3">
      <SectionTitle title={t('reviews.title')} className="pt-2" />
      <Loaded read={{ ...summary, refresh }} skeleton={<RatingsSkeleton />}>
        {(data) => <Content summary={data} first={first} />}
      </Loaded>
    </View>
  );
}
