import type { Me } from '@food/core';
import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  afterOverlays,
  Avatar,
  Divider,
  IconButton,
  ListRow,
  Text,
  TierTag,
  Touch,
  type IconName,
} from '@/components/shared';
import { Overlay } from '@/components/shared/Overlay';
import { askToSignOut } from '@/lib/session/account';
import { t } from '@/lib/i18n';
import { openTab, useNav, type Nav, type ScreenName } from '@/lib/navigation';
import { useMe } from '@/stores/session';

interface MenuRow {
  screen: ScreenName;
  icon: IconName;
  title: string;
  params?: object;
  hidden?: boolean;
}

function rowsFor({ handle, role }: Me): MenuRow[] {
  const rows: MenuRow[] = [
    { screen: 'Table', icon: 'users', title: t('tables.title') },
    { screen: 'Points', icon: 'award', title: t('common.menu.points') },
    { screen: 'DinerReviews', icon: 'star', title: t('common.menu.reviews'), params: { handle } },
    {
      screen: 'Dashboard',
      icon: 'briefcase',
      // For a diner, the same screen starts a claim and shows how it stands.
      title: t(role === 'diner' ? 'common.menu.claim' : 'common.menu.dashboard'),
    },
    {
      screen: 'Moderation',
      icon: 'shield',
      title: t('common.menu.moderation'),
      hidden: role !== 'moderator',
    },
    { screen: 'Settings', icon: 'settings', title: t('common.menu.settings') },
  ];
  return rows.filter(({ hidden }) => !hidden);
}

function Identity({ me, onPress }: { me: Me; onPress: () => void }): ReactElement {
  return (
    <Touch onPress={onPress} className="flex-1 gap-3">
      <Avatar person={me} size={64} />
      <View>
        <Text variant="figure" numberOfLines={2}>
          {me.displayName}
        </Text>
        <Text tone="ink-muted">@{me.handle}</Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <TierTag tier={me.tier} />
        <Text variant="caption">{t('common.menu.balance', { count: me.points })}</Text>
      </View>
    </Touch>
  );
}

function go(nav: Nav, { screen, params }: MenuRow): void {
  nav.dispatch(CommonActions.navigate(screen, params));
}

/** The menu button of a tab's header, and the panel that it opens. */
export function SideMenu(): ReactElement {
  const me = useMe();
  const nav = useNav();
  const insets = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const closeThen = (action: () => void): void => {
    if (!open) return;
    close();
    afterOverlays(action);
  };
  return (
    <>
      <IconButton icon="menu" label={t('common.menu.open')} onPress={() => setOpen(true)} />
      <Overlay place="left" visible={open} onClose={close} label={t('common.menu.open')}>
        <View
          className="w-[82%] max-w-[340px] flex-1 rounded-r-sheet bg-card"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <ScrollView contentContainerStyle={{ flexGrow: 1 }} alwaysBounceVertical={false}>
            <View className="grow px-5 pb-2 pt-5">
              <View className="flex-row">
                <Identity me={me} onPress={() => closeThen(() => openTab('Profile'))} />
                <IconButton icon="x" label={t('common.close')} onPress={close} />
              </View>
              <Divider className="mb-2 mt-5" />
              {rowsFor(me).map((row) => (
                <ListRow
                  key={row.screen}
                  icon={row.icon}
                  title={row.title}
                  onPress={() => closeThen(() => go(nav, row))}
                />
              ))}
              <Divider className="mb-2 mt-auto" />
              <ListRow
                danger
                icon="log-out"
                title={t('common.menu.signOut')}
                trailing={null}
                onPress={() => closeThen(askToSignOut)}
              />
            </View>
          </ScrollView>
        </View>
      </Overlay>
    </>
  );
}
