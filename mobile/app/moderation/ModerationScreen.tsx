import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QUEUES } from '@/components/moderation/Queues';
import { EmptyState, Screen, Segments } from '@/components/shared';
import { t } from '@/lib/i18n';
import { openTab, useNav, useParams } from '@/lib/navigation';
import { useMe } from '@/stores/session';

const TABS = ['reports', 'claims', 'suggestions', 'suspended'] as const;

export default function ModerationScreen(): ReactElement {
  const nav = useNav();
  const { role } = useMe();
  const asked = useParams('Moderation').tab;
  const tab = TABS.find((known) => known === asked) ?? 'reports';
  const Queue = QUEUES[tab];
  const title = t('common.menu.moderation');

  if (role !== 'moderator') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="shield"
          title={t('moderation.queue.closed')}
          hint={t('moderation.queue.closedHint')}
          action={{ label: t('posts.post.home'), onPress: () => openTab('Home') }}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} title={title}>
      <View className="px-4 pt-3">
        <Segments
          value={tab}
          onChange={(chosen) => nav.setParams({ tab: chosen })}
          options={TABS.map((value) => ({ value, label: t(`moderation.queue.${value}.tab`) }))}
        />
      </View>
      <Queue
        empty={
          <EmptyState
            icon="check-circle"
            title={t(`moderation.queue.${tab}.empty`)}
            hint={t(`moderation.queue.${tab}.emptyHint`)}
          />
        }
      />
    </Screen>
  );
}
