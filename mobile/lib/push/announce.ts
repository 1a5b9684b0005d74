import { api, type Notification } from '@food/core';
import { refreshRoute } from '@/lib/api/cache';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import { pushChannel } from './channel';
import { headlineOf, openerOf, refreshPosts } from './subject';

export function announce(notification: Notification): void {
  const onPress = openerOf(notification);
  showToast(headlineOf(notification), onPress && { label: t('notifications.open'), onPress });
  if (notification.postId) refreshPosts();
  if (notification.tableId)
    for (const route of [api.getTable, api.ownTables]) void refreshRoute(route);
  // A decision can change the account's role or points.
  for (const route of [api.notifications, api.unreadNotifications, api.getMe]) {
    void refreshRoute(route);
  }
}

/** Shows each notification as it arrives, until the returned function is called. */
export function announceNotifications(): () => void {
  const stops = [pushChannel.onReceive(announce), pushChannel.register()];
  return () => stops.forEach((stop) => stop());
}
