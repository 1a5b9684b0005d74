import type { Person } from '@food/core';
import { t } from '@/lib/i18n';
import { linkTo } from '@/lib/navigation';
import { shareLink } from '@/lib/share';

export function shareProfile({ handle, displayName: name }: Person): void {
  void shareLink(t('profile.share.profileText', { name }), linkTo('Diner', { handle }));
}

export function shareRecommendations({ handle, displayName: name }: Person): void {
  const link = linkTo('Diner', { handle, tab: 'recommendations' });
  void shareLink(t('profile.share.listText', { name }), link);
}
