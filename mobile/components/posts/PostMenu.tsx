import { api, type Post } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { afterOverlays, ConfirmDialog, leaveSaved, MoreMenu } from '@/components/shared';
import { write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { CaptionSheet } from './CaptionSheet';

/** The post leaves the grid at once, and comes back with a message if the server keeps it. */
async function deletePost(id: string): Promise<void> {
  const { ok } = await write(
    api.deletePost,
    { params: { id } },
    {
      optimistic: (_, cache) =>
        cache.updateItems(api.userPosts, (items) => items.filter((item) => item.id !== id)),
    },
  );
  if (ok) showToast(t('posts.post.deleted'));
}

export function PostMenu({ post }: { post: Post }): ReactElement {
  const nav = useNav();
  const own = useMe().id === post.author.id;
  const [open, setOpen] = useState<'caption' | 'delete' | 'report' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      <MoreMenu
        actions={[
          own &&
            !post.hidden && {
              icon: 'edit-2',
              label: t('posts.post.editCaption'),
              onPress: () => setOpen('caption'),
            },
          own && {
            icon: 'trash-2',
            label: t('posts.post.delete'),
            danger: true,
            onPress: () => setOpen('delete'),
          },
          !own && { icon: 'flag', label: t('common.report'), onPress: () => setOpen('report') },
        ]}
      />
      <CaptionSheet post={post} visible={open === 'caption'} onClose={close} />
      <ReportSheet
        targetType="post"
        targetId={post.id}
        visible={open === 'report'}
        onClose={close}
      />
      <ConfirmDialog
        danger
        visible={open === 'delete'}
        onClose={close}
        title={t('posts.post.deleteTitle')}
        message={t('posts.post.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          close();
          afterOverlays(() => {
            leaveSaved(nav);
            void deletePost(post.id);
          });
        }}
      />
    </>
  );
}
