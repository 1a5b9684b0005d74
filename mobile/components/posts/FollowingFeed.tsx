import { api } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState, PagedList } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { openTab } from '@/lib/navigation';
import { usePending } from '@/lib/outbox';
import { FeedPost, PostSkeleton } from './FeedPost';
import { PendingPost } from './PendingPost';

/** For a `Screen` that does not scroll. `header` scrolls away with the posts. */
export function FollowingFeed({ header }: { header?: ReactNode }): ReactElement {
  const feed = usePages(api.followingFeed, {});
  const pending = usePending('post');
  return (
    <PagedList
      pages={feed}
      keyOf={(post) => post.id}
      renderItem={(post) => <FeedPost post={post} />}
      header={
        (Boolean(header) || pending.length > 0) && (
          <>
            {header}
            {pending.map((item) => (
              <PendingPost key={item.id} item={item} />
            ))}
          </>
        )
      }
      skeleton={<PostSkeleton />}
      empty={
        <EmptyState
          icon="users"
          title={t('posts.following.empty')}
          hint={t('posts.following.emptyHint')}
          action={{ label: t('posts.following.trending'), onPress: () => openTab('Trending') }}
        />
      }
    />
  );
}
