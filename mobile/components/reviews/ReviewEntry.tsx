import { DIMENSIONS, type Review, type Taste } from '@food/core';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ReportButton } from '@/components/moderation/ReportButton';
import { ReplyFooter } from '@/components/owners/ReplyFooter';
import { Card, LinkButton, Notice, Skeleton, Stars, Tag, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { Byline } from './Byline';
import { HelpfulButton } from './HelpfulButton';
import { OwnReviewFooter } from './OwnReviewFooter';
import { ReviewPhotos } from './ReviewPhotos';
import { FoldedText } from '@/components/shared/FoldedText';
import { DishDietNote } from '@/components/match/DietNotes';

export function TasteTags({ tags }: { tags: Taste }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {DIMENSIONS.map((dimension) => (
        <Tag
          key={dimension}
          tone="grey"
          label={`${t(`common.dimension.${dimension}`)} ${tags[dimension]}`}
        />
      ))}
    </View>
  );
}

interface Props {
  review: Review;
  venueName: string;
  /** Off on the dish's own page. */
  namesDish?: boolean;
  /** The viewer owns the venue. */
  canReply?: boolean;
  /** In place of the author, for a list that is all theirs. */
  heading?: ReactNode;
}

export function ReviewEntry({
  review,
  venueName,
  namesDish,
  canReply,
  heading,
}: Props): ReactElement {
  const nav = useNav();
  const own = review.author.id === useMe().id;
  const { dish, tasteTags, ownerReply } = review;
  return (
    <Card role="article" padded={false}>
      <View className="gap-2 px-4 pb-4 pt-3">
        {heading ?? <Byline review={review} own={own} />}
        {review.hidden && (
          <Notice tone="peach" icon="eye-off">
            {t(review.removed ? 'reviews.removed' : 'reviews.hidden')}
          </Notice>
        )}
        <View className="flex-row items-center gap-2.5">
          <Stars value={review.stars} size={16} />
          {namesDish && dish && (
            <LinkButton
              role="link"
              label={dish.name}
              onPress={() => nav.push('Dish', { id: dish.id })}
              className="-my-3 shrink py-3"
            />
          )}
          {!own && <ReportButton targetType="review" reviewId={review.id} />}
        </View>
        {namesDish && dish && <DishDietNote dish={dish} />}
        <FoldedText text={review.text} />
        <ReviewPhotos review={review} />
        {tasteTags && <TasteTags tags={tasteTags} />}
        {ownerReply !== null && (
          <View className="gap-0.5 rounded-control bg-field p-3">
            <View className="flex-row items-center">
              <Text variant="label" className="shrink">
                {t('reviews.ownerReply')}
              </Text>
              {!canReply && <ReportButton targetType="reply" reviewId={review.id} />}
            </View>
            <FoldedText text={ownerReply} />
            {review.replyHidden && (
              <Tag tone="peach" icon="eye-off" label={t('moderation.hidden.tag')} />
            )}
          </View>
        )}
        <HelpfulButton review={review} own={own} />
      </View>
      {own && <OwnReviewFooter review={review} venueName={venueName} />}
      {/* Lists recycle their rows, and a half-written reply belongs to its review. */}
      {canReply && !own && <ReplyFooter key={review.id} review={review} />}
    </Card>
  );
}

export function ReviewSkeletons({ count = 3 }: { count?: number }): ReactElement {
  return (
    <View className="gap-3">
      {Array.from({ length: count }, (_, row) => (
        <Card key={row} className="gap-3">
          <View className="flex-row items-center gap-2.5">
            <Skeleton className="h-9 w-9 rounded-full" />
            <Skeleton className="h-4 w-2/5" />
          </View>
          <Skeleton className="h-4 w-24" />
          <Skeleton className="h-3" />
          <Skeleton className="h-3 w-4/5" />
        </Card>
      ))}
    </View>
  );
}
