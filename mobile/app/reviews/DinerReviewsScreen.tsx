import { api, person } from '@food/core';
import { useState, type ReactElement } from 'react';
import { dateLine } from '@/components/reviews/Byline';
import { OwnRatings } from '@/components/reviews/OwnRatings';
import { PlaceHeading } from '@/components/reviews/PlaceHeading';
import { ReviewEntry, ReviewSkeletons } from '@/components/reviews/ReviewEntry';
import { NothingFound, useReviewSearch } from '@/components/reviews/useReviewSearch';
import { EmptyState, PagedList, Screen, Segments } from '@/components/shared';
import { usePages, usePreview } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { useMe } from '@/stores/session';

const LISTS = ['reviews', 'ratings'] as const;

export default function DinerReviewsScreen(): ReactElement {
  const nav = useNav();
  const { handle } = useParams('DinerReviews');
  const own = handle.toLowerCase() === useMe().handle.toLowerCase();
  const [list, setList] = useState<(typeof LISTS)[number]>('reviews');
  const { q, button, field } = useReviewSearch();
  const pages = usePages(
    api.dinerReviews,
    { params: { handle }, query: { q } },
    { keepPrevious: true },
  );
  const seen = usePreview(person, { handle });
  const name = (pages.items[0]?.author ?? seen)?.displayName ?? `@${handle}`;

  const segments = own && (
    <Segments
      value={list}
      onChange={setList}
      options={LISTS.map((value) => ({ value, label: t(`reviews.diner.${value}`) }))}
    />
  );
  const write = { label: t('reviews.writeOne'), onPress: (): void => nav.navigate('WriteReview') };
  return (
    <Screen
      title={own ? t('common.menu.reviews') : t('reviews.diner.title', { name })}
      scroll={false}
      action={button}
    >
      {field}
      {own && list === 'ratings' ? (
        <OwnRatings header={segments} q={q} />
      ) : (
        <PagedList
          pages={pages}
          header={segments}
          keyOf={(review) => review.id}
          renderItem={(review) => (
            <ReviewEntry
              review={review}
              venueName={review.venue.name}
              heading={
                <PlaceHeading venue={review.venue} dish={review.dish} when={dateLine(review)} />
              }
            />
          )}
          skeleton={<ReviewSkeletons />}
          empty={
            q ? (
              <NothingFound />
            ) : (
              <EmptyState
                icon="message-square"
                title={t('reviews.none.title')}
                hint={t(own ? 'reviews.diner.noneOwn' : 'reviews.diner.noneOther')}
                action={own ? write : undefined}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
