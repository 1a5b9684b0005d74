import { REVIEW_ORDERS, stars as wholeStars, type ReviewSummary } from '@food/core';
import { useState, type ReactElement } from 'react';
import { OwnReview } from '@/components/reviews/OwnReview';
import { RatingsCard, RatingsSkeleton } from '@/components/reviews/RatingsCard';
import { ReviewEntry, ReviewSkeletons } from '@/components/reviews/ReviewEntry';
import { ReviewFilters, type ReviewChoice } from '@/components/reviews/ReviewFilters';
import { NoReviews } from '@/components/reviews/ReviewsSection';
import { paramsOf, routesOf, useSummary } from '@/components/reviews/target';
import { useReviewSearch } from '@/components/reviews/useReviewSearch';
import { Button, EmptyState, Loaded, PagedList, Screen } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';

export default function ReviewsScreen(): ReactElement {
  const nav = useNav();
  const { stars, sort, ...target } = useParams('Reviews');
  const [choice, setChoice] = useState<ReviewChoice>({
    sort: REVIEW_ORDERS.find((order) => order === sort) ?? 'similar',
    stars: wholeStars.safeParse(Number(stars)).data,
  });
  const search = useReviewSearch();
  const { q, searching } = search;
  const summary = useSummary(target);
  const pages = usePages(
    routesOf(target).list,
    { params: paramsOf(target), query: { ...choice, q } },
    { keepPrevious: true },
  );

  const change = (changed: Partial<ReviewChoice>): void => setChoice({ ...choice, ...changed });
  const filtered = Boolean(choice.stars ?? choice.dishId) || Boolean(choice.following) || q !== '';
  const clear = (): void => {
    setChoice({ sort: choice.sort });
    search.close();
  };
  const refresh = (): Promise<unknown> => Promise.all([summary.refresh(), pages.refresh()]);

  const list = (data: ReviewSummary): ReactElement => (
    <PagedList
      pages={{
        ...pages,
        refresh,
        // One's own review stands above the list, unless a filter decides what shows.
        data: pages.data?.filter(({ id }) => filtered || id !== data.myReview?.id),
      }}
      keyOf={(review) => review.id}
      renderItem={(review) => (
        <ReviewEntry
          review={review}
          venueName={data.venue.name}
          namesDish={!data.dish}
          canReply={data.ownVenue}
        />
      )}
      skeleton={<ReviewSkeletons />}
      header={
        <>
          {!searching && data.ratingCount + data.reviewCount > 0 && (
            <RatingsCard
              summary={data}
              chosen={choice.stars}
              onChoose={(chosen) => change({ stars: chosen })}
            />
          )}
          {data.reviewCount > 0 && (
            <ReviewFilters dishes={data.reviewedDishes} choice={choice} onChange={change} />
          )}
          {!filtered && <OwnReview summary={data} />}
        </>
      }
      empty={
        filtered ? (
          <EmptyState
            icon="filter"
            title={t('reviews.filter.noneTitle')}
            hint={t(choice.stars ? 'reviews.filter.noneStarsHint' : 'reviews.filter.noneHint')}
            action={{ label: t('reviews.filter.clear'), onPress: clear }}
          />
        ) : (
          !data.myReview && <NoReviews summary={data} />
        )
      }
    />
  );

  const { data } = summary;
  return (
    <Screen
      title={(data?.dish ?? data?.venue)?.name ?? t('reviews.title')}
      scroll={!data}
      action={Boolean(data?.reviewCount) && search.button}
      footer={
        data?.ownVenue === false &&
        !searching && (
          <Button
            icon="edit-3"
            label={t(data.myReview ? 'reviews.editMine' : 'reviews.writeOne')}
            onPress={() => nav.navigate('WriteReview', target)}
          />
        )
      }
    >
      {search.field}
      <Loaded
        read={{ ...summary, refresh }}
        skeleton={
          <>
            <RatingsSkeleton />
            <ReviewSkeletons />
          </>
        }
      >
        {list}
      </Loaded>
    </Screen>
  );
}
