import { api } from '@food/core';
import { useEffect, useState, type ReactElement } from 'react';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { EmptyState, PagedList, Screen, SkeletonRows } from '@/components/shared';
import { usePages, write } from '@/lib/api';
import { refreshRoute } from '@/lib/api/cache';
import { t } from '@/lib/i18n';
import { openTab } from '@/lib/navigation';

export default function NotificationsScreen(): ReactElement {
  const pages = usePages(api.notifications, {});
  const unreadIds = pages.items.filter(({ read }) => !read).map(({ id }) => id);
  // Seeing the list marks it as read, but what was new keeps its mark for this visit.
  const [newIds, setNewIds] = useState<string[]>([]);
  const unlisted = unreadIds.filter((id) => !newIds.includes(id));
  if (unlisted.length > 0) setNewIds([...newIds, ...unlisted]);

  useEffect(() => void refreshRoute(api.notifications), []);
  const throughId = unreadIds[0];
  useEffect(() => {
    if (!throughId) return;
    // Where this fails, the bell keeps its count until the next visit; there is nothing to tell.
    void write(
      api.readNotifications,
      { body: { throughId } },
      {
        errors: 'form',
        refresh: 'later',
        optimistic: (_, cache) => cache.update(api.unreadNotifications, () => ({ count: 0 })),
      },
    );
  }, [throughId]);

  return (
    <Screen title={t('notifications.title')} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        renderItem={(item) => (
          <NotificationRow notification={item} isNew={newIds.includes(item.id)} />
        )}
        skeleton={<SkeletonRows count={6} />}
        empty={
          <EmptyState
            icon="bell"
            title={t('notifications.empty.title')}
            hint={t('notifications.empty.hint')}
            action={{
              label: t('notifications.empty.action'),
              onPress: () => openTab('Search', { type: 'people' }),
            }}
          />
        }
      />
    </Screen>
  );
}
