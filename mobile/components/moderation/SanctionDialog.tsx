import type { Person } from '@food/core';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/shared';
import { t } from '@/lib/i18n';
import { impose, type Sanction } from './sanctions';

interface Props {
  sanction: Sanction;
  person: Person;
  visible: boolean;
  onClose: () => void;
  onImposed?: () => void;
}

export function SanctionDialog({ sanction, person, onImposed, ...dialog }: Props): ReactElement {
  const confirm = async (): Promise<void> => {
    dialog.onClose();
    if (await impose(sanction, person)) onImposed?.();
  };
  return (
    <ConfirmDialog
      danger
      {...dialog}
      title={t(`moderation.${sanction}.question`, { handle: person.handle })}
      message={t(`moderation.${sanction}.effect`)}
      confirmLabel={t(`moderation.${sanction}.action`)}
      onConfirm={() => void confirm()}
    />
  );
}
