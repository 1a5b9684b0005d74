import { api } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, PagedList } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { openTab } from '@/lib/navigation';
import { usePending } from '@/lib/outbox';
import { FeedPost, PostSkeleton } from './FeedPost';
import { JustPosted } from './JustPosted';
import { PendingPost } from './PendingPost';

/** For a `Screen` that does not scroll. */
export function FollowingFeed(): ReactElement {
  const feed = usePages(api.followingFeed, {});
  const pending = usePending('post');
  const emptiness = feed.firstPage?.followsAnyone ? 'quiet' : 'empty';
  return (
    <PagedList
      pages={feed}
      keyOf={(post) => post.id}
      renderItem={(post) => <FeedPost post={post} />}
      ListHeaderComponent={
        <>
          {pending.map((item) => (
            <View key={item.id} className="pb-3">
              <PendingPost item={item} />
            </View>
          ))}
          <JustPosted />
        </>
      }
      skeleton={<PostSkeleton />}
      empty={
        <EmptyState
          icon="users"
          title={t(`posts.following.${emptiness}`)}
          hint={t(`posts.following.${emptiness}Hint`)}
          action={{ label: t('posts.following.trending'), onPress: () => openTab('Trending') }}
        />
      }
    />
  );
}
