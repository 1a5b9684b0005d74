import { api } from '@food/core';
import { addMinutes } from 'date-fns/addMinutes';
import { isPast } from 'date-fns/isPast';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconButton, Photo, Text, Touch } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';

const FRESH_MINUTES = 10;

/** One's own posts are not in Following, so the latest is pointed to for a while. */
export function JustPosted(): ReactElement | null {
  const nav = useNav();
  const { handle } = useMe();
  const post = useRead(api.userPosts, { params: { handle }, query: { limit: 1 } }).data?.items[0];
  const [dismissed, setDismissed] = useState<string>();
  if (!post || post.id === dismissed) return null;
  if (isPast(addMinutes(post.createdAt, FRESH_MINUTES))) return null;
  return (
    <Card padded={false} className="mb-3 flex-row items-center pr-1">
      <Touch
        role="link"
        onPress={() => nav.push('Post', { id: post.id })}
        className="flex-1 flex-row items-center gap-3 p-3"
      >
        <Photo
          path={post.hidden ? null : post.photos[0]?.path}
          size="thumb"
          className="h-14 w-14 rounded-tag"
        />
        <View className="flex-1">
          <Text variant="name">
            {t(post.hidden ? 'posts.posted.hidden' : 'posts.posted.title')}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {post.venue.name}
          </Text>
          <Text variant="label" tone="brand">
            {t('posts.posted.view')}
          </Text>
        </View>
      </Touch>
      <IconButton
        plain
        icon="x"
        tone="ink-muted"
        label={t('posts.posted.dismiss')}
        onPress={() => setDismissed(post.id)}
      />
    </Card>
  );
}
