import type { Post } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { AuthorLine } from '@/components/shared/AuthorLine';
import { FoldedText } from '@/components/shared/FoldedText';
import { PhotoPager } from './PhotoPager';
import { PostStars } from './PostStars';
import { Reactions } from './Reactions';
import { Subject } from './Subject';

export function FeedPost({ post }: { post: Post }): ReactElement {
  const nav = useNav();
  const open = (): void => nav.push('Post', { id: post.id });
  const label = t('posts.post.open', { name: post.author.displayName, venue: post.venue.name });
  return (
    <Card padded={false}>
      <View className="px-4 py-2.5">
        <AuthorLine of={post} />
      </View>
      {/* The list recycles this card, and another post starts at its own first photo. */}
      <PhotoPager key={post.id} photos={post.photos} opens={{ label, onPress: open }} />
      <View className="gap-1 px-4 pb-1 pt-3">
        <Subject venue={post.venue} />
        <PostStars post={post} />
        {post.dish && <Subject dish={post.dish} />}
        {post.caption !== '' && (
          <View className="pt-1">
            <FoldedText text={post.caption} />
          </View>
        )}
        <Reactions post={post} onComment={open} />
      </View>
    </Card>
  );
}

export function PostSkeleton(): ReactElement {
  return (
    <Card padded={false}>
      <View className="flex-row items-center gap-2.5 px-4 py-3">
        <Skeleton className="h-10 w-10 rounded-full" />
        <Skeleton className="h-4 w-2/5" />
      </View>
      <Skeleton className="aspect-[4/3] rounded-none" />
      <View className="gap-2 p-4">
        <Skeleton className="h-5 w-3/5" />
        <Skeleton className="h-4 w-4/5" />
      </View>
    </Card>
  );
}
