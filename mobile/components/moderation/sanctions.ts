import { api, type Person } from '@food/core';
import { write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

const SANCTIONS = {
  block: { impose: api.block, lift: api.unblock, list: api.blockedPeople },
  suspend: { impose: api.suspend, lift: api.reinstate, list: api.suspendedPeople },
};
export type Sanction = keyof typeof SANCTIONS;

async function lift(sanction: Sanction, { id, handle }: Person): Promise<void> {
  const routes = SANCTIONS[sanction];
  const { ok } = await write(
    routes.lift,
    { params: { handle } },
    {
      optimistic: (_, cache) =>
        cache.updateItems(routes.list, (people) => people.filter((other) => other.id !== id)),
    },
  );
  if (ok) showToast(t(`moderation.${sanction}.lifted`, { handle }));
}

export const unblock = (person: Person): Promise<void> => lift('block', person);
export const reinstate = (person: Person): Promise<void> => lift('suspend', person);

/** Resolves to whether the server took it; a refusal is shown. */
export async function impose(sanction: Sanction, person: Person): Promise<boolean> {
  const { handle } = person;
  const { ok } = await write(SANCTIONS[sanction].impose, { params: { handle } });
  const undo = { label: t('common.undo'), onPress: (): void => void lift(sanction, person) };
  if (ok) showToast(t(`moderation.${sanction}.imposed`, { handle }), undo);
  return ok;
}
