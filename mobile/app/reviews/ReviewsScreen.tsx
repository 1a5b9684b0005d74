import { REVIEW_ORDERS, stars as wholeStars, type ReviewSummary } from '@food/core';
import { useState, type ReactElement } from 'react';
import { OwnReview } from '@/components/reviews/OwnReview';
import { hasRatings, RatingsCard, RatingsSkeleton } from '@/components/reviews/RatingsCard';
import { ReviewEntry, ReviewSkeletons } from '@/components/reviews/ReviewEntry';
import { filterCount, ReviewFilters, type ReviewChoice } from '@/components/reviews/ReviewFilters';
import { NoReviews } from '@/components/reviews/ReviewsSection';
import { paramsOf, routesOf, useSummary } from '@/components/reviews/target';
import { useReviewSearch } from '@/components/reviews/useReviewSearch';
import { Button, EmptyState, Loaded, PagedList, Screen, Text } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';

/** A bar counts ratings and opens reviews. Once all of those are `listed`, the note adds them up to it. */
function barNote(bar: number, count: number, listed: number | undefined): string {
  const words = { count, stars: t('reviews.stars', { count: bar }) };
  if (listed === undefined) return t('reviews.barNote', words);
  const total = t('reviews.bar.total', words);
  return listed >= count
    ? total
    : t('reviews.bar.parts', { total, listed, others: count - listed });
}

export default function ReviewsScreen(): ReactElement {
  const nav = useNav();
  const { stars, sort, ...target } = useParams('Reviews');
  // A bar counts the ratings of the target itself, so on a venue it leaves out the dishes' reviews.
  const ofBar = (count: number | undefined): Partial<ReviewChoice> => ({
    stars: count,
    dishId: undefined,
    placeOnly: (count !== undefined && !target.dishId) || undefined,
  });
  const [choice, setChoice] = useState<ReviewChoice>({
    sort: REVIEW_ORDERS.find((order) => order === sort) ?? 'similar',
    ...ofBar(wholeStars.safeParse(Number(stars)).data),
  });
  const search = useReviewSearch();
  const { q, searching } = search;
  const summary = useSummary(target);
  const bar = target.dishId || choice.placeOnly ? choice.stars : undefined;
  const pages = usePages(
    routesOf(target).list,
    { params: paramsOf(target), query: { ...choice, q } },
    // A bar's note counts this list, so it must not be the last one.
    { keepPrevious: bar === undefined || searching },
  );

  const change = (changed: Partial<ReviewChoice>): void => setChoice({ ...choice, ...changed });
  // A filter whose pill has gone could not be switched off.
  const offered = summary.data?.reviewedDishes.some(({ id }) => id === choice.dishId);
  if (choice.dishId && offered === false) change({ dishId: undefined });
  const filtered = filterCount(choice) > 0 || q !== '';
  const whole = !pages.hasMore && !choice.following && !searching;
  const listed = whole ? pages.data?.length : undefined;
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
          {!searching && hasRatings(data) && (
            <RatingsCard summary={data} chosen={bar} onChoose={(chosen) => change(ofBar(chosen))} />
          )}
          {data.reviewCount > 0 && (
            <ReviewFilters dishes={data.reviewedDishes} choice={choice} onChange={change} />
          )}
          {bar !== undefined && (
            <Text variant="caption">{barNote(bar, data.starCounts[bar - 1] ?? 0, listed)}</Text>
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
