import { api } from '@food/core';
import type { ReactElement } from 'react';
import { DinerPage } from '@/components/profile/DinerPage';
import { IconButton, Screen } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';

export default function ProfileScreen(): ReactElement {
  const nav = useNav();
  const { id, handle } = useMe();
  // By id, since the handle may have been changed on another device.
  const read = useRead(api.getProfile, { params: { handle: id } });
  const settings = (
    <IconButton
      icon="settings"
      label={t('common.menu.settings')}
      onPress={() => nav.navigate('Settings')}
    />
  );
  return (
    <Screen tab scroll={false} title={t('profile.title')} action={settings}>
      <DinerPage handle={handle} read={read} />
    </Screen>
  );
}
