import { api, TEXT_LIMITS, type Post } from '@food/core';
import type { ReactElement } from 'react';
import { TextSheet } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';

interface Props {
  post: Post;
  visible: boolean;
  onClose: () => void;
}

export function CaptionSheet({ post, ...sheet }: Props): ReactElement {
  const save = useWrite(api.editCaption, { errors: 'form' });
  return (
    <TextSheet
      {...sheet}
      title={t('posts.post.editCaption')}
      field={{ label: t('posts.compose.caption'), limit: TEXT_LIMITS.caption }}
      saved={post.caption}
      saveLabel={t('common.save')}
      write={save}
      onSave={async (caption) =>
        (await save.run({ params: { id: post.id }, body: { caption } })).ok
      }
    />
  );
}
