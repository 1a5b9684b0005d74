import { api, post as postShape, type Post, type PostComment } from '@food/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { AuthorLine } from '@/components/shared/AuthorLine';
import { CommentForm } from '@/components/posts/CommentForm';
import { CommentRow } from '@/components/posts/CommentRow';
import { PhotoPager } from '@/components/posts/PhotoPager';
import { PostMenu } from '@/components/posts/PostMenu';
import { PostStars } from '@/components/posts/PostStars';
import { Reactions } from '@/components/posts/Reactions';
import { Subject } from '@/components/posts/Subject';
import {
  Card,
  EmptyState,
  Loaded,
  Notice,
  PagedList,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonRows,
  Text,
} from '@/components/shared';
import { useToastsOverhead } from '@/components/shared/Toasts';
import { usePages, usePreview, useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { openTab, useNav, useParams } from '@/lib/navigation';
import { useMe } from '@/stores/session';

/** Leaves the heading of the comments in view above the newest one. */
const HEADING_ROOM = 48;

function PostBody({ post, onComment }: { post: Post; onComment?: () => void }): ReactElement {
  return (
    <>
      {post.hidden ? (
        <Notice tone="peach" icon="eye-off">
          {t('posts.post.hidden')}
        </Notice>
      ) : (
        <View className="-mx-4 -mt-3">
          <PhotoPager photos={post.photos} />
        </View>
      )}
      <Card padded={false} className="gap-1 px-4 py-3">
        <Subject venue={post.venue} />
        <PostStars post={post} />
        {post.dish && <Subject dish={post.dish} />}
      </Card>
      <Card padded={false} className="gap-1 px-4 pb-1 pt-3">
        <AuthorLine of={post} />
        {post.caption !== '' && (
          <Text selectable variant="lead" className="pt-1">
            {post.caption}
          </Text>
        )}
        {onComment ? <Reactions post={post} onComment={onComment} /> : <View className="h-2" />}
      </Card>
      {onComment && <SectionTitle title={t('posts.comments.title')} className="pt-1" />}
    </>
  );
}

function BodySkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="-mx-4 -mt-3 aspect-[4/3] rounded-none" />
      <SkeletonRows count={2} />
    </>
  );
}

export default function PostScreen(): ReactElement {
  const nav = useNav();
  const { id, comment: wanted } = useParams('Post');
  const me = useMe();
  const read = useRead(api.getPost, { params: { id } });
  const comments = usePages(api.postComments, { params: { id } });
  const preview = usePreview(postShape, { id });
  const list = useRef<FlashListRef<PostComment>>(null);
  const field = useRef<TextInput>(null);
  const gone = read.error?.status === 404;
  const post = gone ? undefined : (read.data ?? preview);
  const title = t('posts.post.title');

  useToastsOverhead();

  // A notification's comment is brought into view once, as soon as the list has it.
  const wantedAt = post ? comments.items.findIndex((comment) => comment.id === wanted) : -1;
  const [measured, setMeasured] = useState(false);
  useEffect(() => {
    if (wantedAt < 0 || !measured) return;
    void list.current?.scrollToIndex({
      index: wantedAt,
      viewOffset: -HEADING_ROOM,
      animated: true,
    });
    nav.setParams({ comment: undefined });
  }, [wantedAt, measured, nav]);

  if (!post) {
    return (
      <Screen title={title}>
        {gone ? (
          <EmptyState
            icon="eye-off"
            title={t('posts.post.gone')}
            hint={t('posts.post.goneHint')}
            action={{ label: t('posts.post.home'), onPress: () => openTab('Home') }}
          />
        ) : (
          <Loaded read={read} skeleton={<BodySkeleton />}>
            {() => null}
          </Loaded>
        )}
      </Screen>
    );
  }

  if (post.hidden) {
    return (
      <Screen
        title={title}
        action={<PostMenu post={post} />}
        onRefresh={read.refresh}
        refreshing={read.refreshing}
      >
        <PostBody post={post} />
      </Screen>
    );
  }

  const showNewest = (): void =>
    list.current?.scrollToOffset({
      offset: list.current.getFirstItemOffset() - HEADING_ROOM,
      animated: true,
    });
  return (
    <Screen
      title={title}
      scroll={false}
      action={<PostMenu post={post} />}
      footer={<CommentForm postId={id} fieldRef={field} onSent={showNewest} />}
    >
      <PagedList
        ref={list}
        gap={8}
        onLoad={() => setMeasured(true)}
        pages={{ ...comments, refresh: () => Promise.all([read.refresh(), comments.refresh()]) }}
        keyOf={(comment) => comment.id}
        renderItem={(comment) => (
          <CommentRow key={comment.id} comment={comment} onOwnPost={post.author.id === me.id} />
        )}
        header={<PostBody post={post} onComment={() => field.current?.focus()} />}
        skeleton={<SkeletonRows count={Math.min(3, post.commentCount)} />}
        empty={
          <Text tone="ink-muted" className="pb-10">
            {t('posts.comments.empty')}
          </Text>
        }
      />
    </Screen>
  );
}
