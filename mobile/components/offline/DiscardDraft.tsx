import { useState, type ReactElement } from 'react';
import { ConfirmDialog, IconButton } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { Draft } from '@/lib/outbox';

interface Props {
  draft: Pick<Draft<object>, 'exists' | 'publishing' | 'discard'>;
  title: string;
  message?: string;
}

/** A form's header action, which asks before it throws the draft away. */
export function DiscardDraft({ draft, title, message }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {draft.exists && !draft.publishing && (
        <IconButton
          icon="trash-2"
          label={t('reviews.write.discard')}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmDialog
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        title={title}
        message={message ?? t('reviews.write.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => {
          setAsking(false);
          draft.discard();
        }}
      />
    </>
  );
}
