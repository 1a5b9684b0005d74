import { api, type PostComment } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { Card, ConfirmDialog, MoreMenu, Tag, Text } from '@/components/shared';
import { write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { AuthorLine } from '@/components/shared/AuthorLine';

function deleteComment(id: string): void {
  void write(
    api.deleteComment,
    { params: { id } },
    {
      optimistic: (_, cache) =>
        cache.updateItems(api.postComments, (items) => items.filter((item) => item.id !== id)),
    },
  );
}

export function CommentRow({
  comment,
  onOwnPost,
}: {
  comment: PostComment;
  onOwnPost: boolean;
}): ReactElement {
  const own = useMe().id === comment.author.id;
  const [asking, setAsking] = useState<'delete' | 'report' | null>(null);
  return (
    <Card padded={false} className="pb-3 pl-4 pr-1 pt-1.5">
      <View className="flex-row items-center">
        <AuthorLine of={comment} avatarSize={32} />
        <MoreMenu
          plain
          label={t('posts.comments.options', { name: comment.author.displayName })}
          actions={[
            (own || onOwnPost) && {
              icon: 'trash-2',
              label: t('posts.comments.delete'),
              danger: true,
              onPress: () => setAsking('delete'),
            },
            !own && { icon: 'flag', label: t('common.report'), onPress: () => setAsking('report') },
          ]}
        />
      </View>
      <Text selectable className="pr-3">
        {comment.text}
      </Text>
      {comment.hidden && (
        <View className="pt-2">
          <Tag tone="peach" icon="eye-off" label={t('moderation.hidden.tag')} />
        </View>
      )}
      <ReportSheet
        targetType="comment"
        targetId={comment.id}
        visible={asking === 'report'}
        onClose={() => setAsking(null)}
      />
      <ConfirmDialog
        danger
        visible={asking === 'delete'}
        onClose={() => setAsking(null)}
        title={t('posts.comments.deleteTitle')}
        message={t('posts.comments.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          setAsking(null);
          deleteComment(comment.id);
        }}
      />
    </Card>
  );
}
