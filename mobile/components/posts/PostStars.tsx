import type { Post } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stars, Text } from '@/components/shared';
import { t } from '@/lib/i18n';

/** The stars that a meal's author chose to publish with its photos. */
export function PostStars({ post: { stars, author } }: { post: Post }): ReactElement | null {
  if (stars === undefined) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="caption" className="shrink">
        {t('meal.post.given', { name: author.displayName })}
      </Text>
      <Stars value={stars} size={16} />
    </View>
  );
}
