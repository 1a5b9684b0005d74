import { TIER_POINTS } from '@food/core';
import { t } from '@/lib/i18n';
import { openScreen } from '@/lib/navigation';
import type { Session } from '@/stores/session';
import { showToast } from '@/stores/toast';

export function announceTier({ me }: Session, { me: before }: Session): void {
  if (!me || me.id !== before?.id || TIER_POINTS[me.tier] <= TIER_POINTS[before.tier]) return;
  showToast(t('offline.earned.tier', { tier: t(`common.tier.${me.tier}`) }), {
    label: t('points.perks'),
    onPress: () => openScreen('Points'),
  });
}
