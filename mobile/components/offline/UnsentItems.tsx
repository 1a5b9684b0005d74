import { useState, type ReactElement } from 'react';
import { Card, ConfirmDialog, IconButton, ListRow, SectionTitle } from '@/components/shared';
import { reportCrash } from '@/lib/crash';
import { t } from '@/lib/i18n';
import { reopen, sendQueue } from '@/lib/outbox/sender';
import { removeItem, useUnsent, type QueuedItem } from '@/lib/outbox/store';
import { useMe } from '@/stores/session';

function nameOf({ kind, title }: Pick<QueuedItem, 'kind' | 'title'>): string {
  return t(`offline.unsent.${kind}`, { title });
}

/** What waits in the queue, and the drafts that the server sent back. */
export function UnsentItems(): ReactElement | null {
  const me = useMe();
  const queue = useUnsent((unsent) => unsent.queue);
  const drafts = useUnsent((unsent) => unsent.drafts);
  const [discardId, setDiscardId] = useState<string | null>(null);
  const discarding = queue.find(({ id }) => id === discardId);
  const cameBack = Object.entries(drafts).flatMap(([key, { returned, refusal }]) =>
    returned ? [{ key, ...returned, message: refusal?.message }] : [],
  );
  if (queue.length + cameBack.length === 0) return null;

  return (
    <Card>
      <SectionTitle title={t('offline.unsent.title')} />
      {cameBack.map(({ key, origin, message, ...item }) => (
        <ListRow
          key={key}
          icon="alert-circle"
          danger
          title={nameOf(item)}
          hint={message}
          onPress={origin && ((): void => reopen(origin))}
        />
      ))}
      {queue.map((item) => (
        <ListRow
          key={item.id}
          icon={item.refusal ? 'alert-circle' : 'clock'}
          danger={Boolean(item.refusal)}
          title={nameOf(item)}
          hint={item.refusal?.message ?? t('offline.unsent.waiting')}
          trailing={
            <IconButton
              plain
              icon="trash-2"
              label={t('offline.unsent.discardLabel', { name: nameOf(item) })}
              onPress={() => setDiscardId(item.id)}
            />
          }
        />
      ))}
      <ConfirmDialog
        danger
        visible={discarding !== undefined}
        onClose={() => setDiscardId(null)}
        title={t('offline.unsent.discardTitle')}
        message={discarding && t('offline.unsent.discardMessage', { name: nameOf(discarding) })}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={() => {
          if (discarding) removeItem(me.id, discarding.id).then(sendQueue, reportCrash);
        }}
      />
    </Card>
  );
}
