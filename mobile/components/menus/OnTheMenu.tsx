import { api, type DishDetail } from '@food/core';
import type { ReactElement } from 'react';
import { Card, ToggleRow } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

/** It saves at once, like the dish's flags. */
export function OnTheMenu({ dish }: { dish: DishDetail }): ReactElement {
  const edit = useWrite(api.editDish);
  const change = async (served: boolean): Promise<void> => {
    const { ok } = await edit.run({ params: { id: dish.id }, body: { offMenu: !served } });
    if (ok)
      showToast(t(served ? 'owners.menu.putBack' : 'owners.menu.takenOff', { name: dish.name }));
  };
  return (
    <Card padded={false} className="px-4 py-1">
      <ToggleRow
        label={t('owners.menu.served')}
        hint={t('owners.menu.servedHint')}
        value={!dish.offMenu}
        disabled={edit.pending}
        onChange={(served) => void change(served)}
      />
    </Card>
  );
}
