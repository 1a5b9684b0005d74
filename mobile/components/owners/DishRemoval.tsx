import { api, type DishDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { afterOverlays, ConfirmDialog, leaveSaved, LinkButton, Text } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { showToast } from '@/stores/toast';

export function DishRemoval({ dish }: { dish: DishDetail }): ReactElement {
  const nav = useNav();
  const [asking, setAsking] = useState(false);
  // This screen is about to go, and reading its dish again would answer 404.
  const remove = useWrite(api.deleteDish, { refresh: 'later' });
  const { id, name } = dish;
  const judged = dish.ratingCount + dish.reviewCount > 0;
  if (judged && dish.ownedByMe) {
    return (
      <Text variant="caption" className="text-center">
        {t('owners.dishes.stays')}
      </Text>
    );
  }
  const confirm = async (): Promise<void> => {
    const { ok } = await remove.run({ params: { id } });
    setAsking(false);
    if (!ok) return;
    showToast(t('owners.dishes.removed', { name }));
    afterOverlays(() => leaveSaved(nav));
  };
  return (
    <>
      <LinkButton
        tone="danger"
        icon="trash-2"
        label={t('owners.dishes.remove')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('owners.dishes.removeTitle', { name })}
        message={t(judged ? 'owners.dishes.removeReviewed' : 'owners.dishes.removeMessage')}
        confirmLabel={t('common.remove')}
        busy={remove.pending}
        onConfirm={() => void confirm()}
      />
    </>
  );
}
