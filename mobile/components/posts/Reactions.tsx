import { api, post as postShape, type Post } from '@food/core';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touch } from '@/components/shared';
import { write } from '@/lib/api';
import { formatCount } from '@/lib/format';
import { t } from '@/lib/i18n';

function setLike(id: string, liked: boolean): void {
  void selectionAsync();
  void write(
    liked ? api.likePost : api.unlikePost,
    { params: { id } },
    {
      refresh: 'later',
      optimistic: (_, cache) =>
        cache.updateEverywhere(postShape, { id }, (post) =>
          post.liked === liked
            ? post
            : { ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) },
        ),
    },
  );
}

const CONTROL = 'min-h-11 min-w-11 flex-row items-center gap-1.5 pr-4';

export function Reactions({
  post,
  onComment,
}: {
  post: Post;
  onComment: () => void;
}): ReactElement {
  const { id, liked, likeCount, commentCount } = post;
  return (
    <View className="flex-row">
      <Touch
        role="checkbox"
        aria-checked={liked}
        label={t('posts.post.likes', { count: likeCount })}
        onPress={() => setLike(id, !liked)}
        className={CONTROL}
      >
        {liked ? (
          <Icon name="heart-filled" size={22} tone="berry" />
        ) : (
          <Icon name="heart" size={22} tone="ink-body" />
        )}
        <Text variant="label" tone={liked ? 'berry' : 'ink-body'}>
          {formatCount(likeCount)}
        </Text>
      </Touch>
      <Touch
        label={t('posts.post.comments', { count: commentCount })}
        onPress={onComment}
        className={CONTROL}
      >
        <Icon name="message-circle" size={22} tone="ink-body" />
        <Text variant="label" tone="ink-body">
          {formatCount(commentCount)}
        </Text>
      </Touch>
    </View>
  );
}
