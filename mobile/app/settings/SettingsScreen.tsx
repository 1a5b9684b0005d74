import type { ReactElement } from 'react';
import { UnsentItems } from '@/components/offline/UnsentItems';
import { DeleteAccountRow } from '@/components/settings/DeleteAccountRow';
import { DownloadRow } from '@/components/settings/DownloadRow';
import { EmailRow } from '@/components/settings/EmailRow';
import { HomeCityRow } from '@/components/settings/HomeCityRow';
import { NotificationToggles } from '@/components/settings/NotificationToggles';
import { OperatorRows } from '@/components/settings/OperatorRows';
import { Button, Card, ListRow, Screen, SectionTitle } from '@/components/shared';
import { askToSignOut } from '@/lib/session/account';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';

export default function SettingsScreen(): ReactElement {
  const nav = useNav();
  const { taste, email, hasPassword } = useMe();
  return (
    <Screen title={t('settings.title')}>
      <UnsentItems />
      <Card>
        <ListRow
          icon="sliders"
          title={t('settings.taste')}
          hint={taste?.cuisines.map((cuisine) => t(`common.cuisine.${cuisine}`)).join(', ')}
          onPress={() => nav.navigate('TasteSetup')}
        />
        <ListRow
          icon="eye-off"
          title={t('taste.leftOut.title')}
          hint={t('taste.leftOut.settingsHint')}
          onPress={() => nav.navigate('NotForMe')}
        />
        <HomeCityRow />
      </Card>
      <NotificationToggles />
      <Card>
        <SectionTitle title={t('settings.account')} />
        <EmailRow />
        {hasPassword && (
          <ListRow
            icon="lock"
            title={t('account.password.title')}
            hint={email ?? undefined}
            onPress={() => nav.navigate('ChangePassword')}
          />
        )}
        <ListRow
          icon="slash"
          title={t('moderation.blocked.title')}
          onPress={() => nav.navigate('Blocked')}
        />
        <DownloadRow />
        <DeleteAccountRow />
      </Card>
      <Card>
        <SectionTitle title={t('account.about.title')} />
        <OperatorRows />
        <ListRow
          icon="info"
          title={t('settings.credits.title')}
          onPress={() => nav.navigate('Credits')}
        />
      </Card>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('common.menu.signOut')}
        onPress={askToSignOut}
      />
    </Screen>
  );
}
