import { ALIKE_SIMILARITY, type Review } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PersonLink, Tag } from '@/components/shared';
import { formatAgo, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

export function dateLine({ createdAt, edited }: Review): string {
  return joinFacts(formatAgo(createdAt), edited && t('reviews.edited'));
}

/** Who wrote a review and when, and how near their taste is to the viewer's. */
export function Byline({ review, own }: { review: Review; own: boolean }): ReactElement {
  const { author, similarity } = review;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <PersonLink
        person={author}
        detail={joinFacts(t(`common.tier.${author.tier}`), dateLine(review))}
        avatarSize={36}
        className="min-w-[55%] flex-1"
      />
      {own && <Tag tone="peach" label={t('reviews.yours')} />}
      {!own && similarity !== null && (
        <Tag
          tone={similarity >= ALIKE_SIMILARITY ? 'mint' : 'grey'}
          label={t('reviews.likeYou', { percent: similarity })}
        />
      )}
    </View>
  );
}
