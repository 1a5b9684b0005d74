import { api } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog, LinkButton } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

export function ClearDishes({ venueId }: { venueId: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  const clear = useWrite(api.clearAddedDishes);
  const confirm = async (): Promise<void> => {
    const result = await clear.run({ params: { id: venueId } });
    setAsking(false);
    if (!result.ok) return;
    const count = result.answer.removed;
    showToast(count > 0 ? t('venue.dishes.cleared', { count }) : t('venue.dishes.clearedNone'));
  };
  return (
    <>
      <LinkButton
        tone="danger"
        icon="trash-2"
        label={t('venue.dishes.clear')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('venue.dishes.clearTitle')}
        message={t('venue.dishes.clearMessage')}
        confirmLabel={t('venue.dishes.clearConfirm')}
        busy={clear.pending}
        onConfirm={() => void confirm()}
      />
    </>
  );
}
