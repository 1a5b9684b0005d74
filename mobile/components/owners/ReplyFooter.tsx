import { api, TEXT_LIMITS, type Review } from '@food/core';
import { useState, type ReactElement } from 'react';
import { SplitFooter } from '@/components/reviews/SplitFooter';
import { Button, Field, Sheet, Text, type SheetAction } from '@/components/shared';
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

/** The owner's actions on a review. Closing the sheet keeps what was typed. */
export function ReplyFooter({ review }: { review: Review }): ReactElement {
  const { id, author, ownerReply } = review;
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState<string | null>(null);
  const save = useWrite(api.replyToReview, { errors: 'form' });
  const text = typed ?? ownerReply ?? '';

  const submit = async (): Promise<void> => {
    if (!(await save.run({ params: { id }, body: { text } })).ok) return;
    setOpen(false);
    showToast(t('owners.reply.published'));
  };
  const actions: SheetAction[] = [
    {
      icon: 'corner-up-left',
      label: t(ownerReply === null ? 'owners.reply.write' : 'owners.reply.edit'),
      onPress: () => setOpen(true),
    },
  ];
  if (ownerReply !== null) {
    const remove = (): void => {
      setTyped(null);
      void removeReply(id, ownerReply);
    };
    actions.push({
      icon: 'trash-2',
      label: t('owners.reply.remove'),
      danger: true,
      onPress: remove,
    });
  }

  return (
    <>
      <SplitFooter actions={actions} />
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        title={t('owners.reply.title', { name: author.displayName })}
        footer={
          <Button
            label={t('owners.reply.publish')}
            busy={save.pending}
            onPress={() => void submit()}
          />
        }
      >
        <Text tone="ink-muted" numberOfLines={3}>
          {review.text}
        </Text>
        <Field
          multiline
          autoFocus
          label={t('owners.reply.field')}
          hint={t('owners.reply.hint')}
          value={text}
          onChangeText={(next) => {
            save.reset();
            setTyped(next);
          }}
          limit={TEXT_LIMITS.reply}
          error={save.error?.message}
        />
      </Sheet>
    </>
  );
}
