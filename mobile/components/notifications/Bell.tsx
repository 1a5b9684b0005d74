import { api } from '@food/core';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

export function Bell(): ReactElement {
  const nav = useNav();
  const count = useRead(api.unreadNotifications, {}).data?.count ?? 0;
  return (
    <IconButton
      icon="bell"
      badge={count}
      label={count > 0 ? t('common.bell.unread', { count }) : t('common.bell.label')}
      onPress={() => nav.navigate('Notifications')}
    />
  );
}
