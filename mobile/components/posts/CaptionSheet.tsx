import { api, TEXT_LIMITS, type Post } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Button, Field, Sheet } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';

interface Props {
  post: Post;
  visible: boolean;
  onClose: () => void;
}

/** Closing it keeps what was typed for the next time that it opens. */
export function CaptionSheet({ post, visible, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const save = useWrite(api.editCaption, { errors: 'form' });
  const caption = typed ?? post.caption;
  const submit = async (): Promise<void> => {
    const { ok } = await save.run({ params: { id: post.id }, body: { caption } });
    if (ok) onClose();
  };
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('posts.post.editCaption')}
      footer={<Button label={t('common.save')} busy={save.pending} onPress={() => void submit()} />}
    >
      <Field
        multiline
        autoFocus
        label={t('posts.compose.caption')}
        value={caption}
        onChangeText={(text) => {
          save.reset();
          setTyped(text);
        }}
        limit={TEXT_LIMITS.caption}
        error={save.error?.message}
      />
    </Sheet>
  );
}
