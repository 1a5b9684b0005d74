import { api, MAX_UNREAD_COUNT } from '@food/core';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

export function Bell(): ReactElement {
  const nav = useNav();
  const count = useRead(api.unreadNotifications, {}).data?.count ?? 0;
  const unread = count < MAX_UNREAD_COUNT ? 'common.bell.unread' : 'common.bell.manyUnread';
  return (
    <IconButton
      icon="bell"
      badge={count}
      label={count > 0 ? t(unread, { count }) : t('common.bell.label')}
      onPress={() => nav.navigate('Notifications')}
    />
  );
}
