import { api, TEXT_LIMITS, type Review } from '@food/core';
import { useState, type ReactElement } from 'react';
import { SplitFooter } from '@/components/shared/SplitFooter';
import { Text, TextSheet, type SheetAction } from '@/components/shared';
import { useWrite, write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

async function removeReply(id: string, text: string): Promise<void> {
  const params = { id };
  if (!(await write(api.deleteReply, { params })).ok) return;
  showToast(t('owners.reply.removed'), {
    label: t('common.undo'),
    onPress: () => void write(api.replyToReview, { params, body: { text } }),
  });
}

/** The owner's actions on a review. */
export function ReplyFooter({ review }: { review: Review }): ReactElement {
  const { id, author, ownerReply } = review;
  const [open, setOpen] = useState(false);
  const save = useWrite(api.replyToReview, { errors: 'form' });

  const publish = async (text: string): Promise<boolean> => {
    const result = await save.run({ params: { id }, body: { text } });
    if (!result.ok) return false;
    showToast(t(result.answer.replyHidden ? 'moderation.hidden.reply' : 'owners.reply.published'));
    return true;
  };
  const actions: SheetAction[] = [
    {
      icon: 'corner-up-left',
      label: t(ownerReply === null ? 'owners.reply.write' : 'owners.reply.edit'),
      onPress: () => setOpen(true),
    },
  ];
  if (ownerReply !== null) {
    actions.push({
      icon: 'trash-2',
      label: t('owners.reply.remove'),
      danger: true,
      onPress: () => void removeReply(id, ownerReply),
    });
  }

  return (
    <>
      <SplitFooter actions={actions} />
      <TextSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={t('owners.reply.title', { name: author.displayName })}
        field={{
          label: t('owners.reply.field'),
          hint: t('owners.reply.hint'),
          limit: TEXT_LIMITS.reply,
        }}
        saved={ownerReply ?? ''}
        saveLabel={t('owners.reply.publish')}
        write={save}
        onSave={publish}
      >
        <Text tone="ink-muted" numberOfLines={3}>
          {review.text}
        </Text>
      </TextSheet>
    </>
  );
}
