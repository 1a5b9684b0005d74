import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { PendingItem } from '@/lib/outbox';

export function nameOf({ kind, title }: PendingItem): string {
  return t(`offline.unsent.${kind}`, { title });
}

interface Props {
  /** Closed without one. */
  item: PendingItem | undefined;
  onClose: () => void;
}

export function DiscardQuestion({ item, onClose }: Props): ReactElement {
  const message = item?.mayBeSent ? 'discardMaybeSent' : 'discardMessage';
  return (
    <ConfirmDialog
      danger
      visible={item !== undefined}
      onClose={onClose}
      title={t('offline.unsent.discardTitle')}
      message={item && t(`offline.unsent.${message}`, { name: nameOf(item) })}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={() => {
        onClose();
        item?.discard();
      }}
    />
  );
}
