import { ALIKE_SIMILARITY, type Review } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Tag, Text, Touch } from '@/components/shared';
import { formatAgo, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

export function dateLine({ createdAt, edited }: Review): string {
  return joinFacts(formatAgo(createdAt), edited && t('reviews.edited'));
}

/** Who wrote a review and when, and how near their taste is to the viewer's. */
export function Byline({ review, own }: { review: Review; own: boolean }): ReactElement {
  const nav = useNav();
  const { author, similarity } = review;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Touch
        role="link"
        onPress={() => nav.push('Diner', { handle: author.handle })}
        className="min-h-11 min-w-[55%] flex-1 flex-row items-center gap-2.5"
      >
        <Avatar person={author} size={36} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="caption">
            {joinFacts(
              author.sample && t('common.sample'),
              t(`common.tier.${author.tier}`),
              dateLine(review),
            )}
          </Text>
        </View>
      </Touch>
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
