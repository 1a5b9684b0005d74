import { api } from '@food/core';
import type { ReactElement } from 'react';
import { BalanceCard } from '@/components/points/BalanceCard';
import { PerkList } from '@/components/points/PerkList';
import { PointEventRow } from '@/components/points/PointEventRow';
import { EmptyState, PagedList, Screen, SectionTitle } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { openTab } from '@/lib/navigation';

export default function PointsScreen(): ReactElement {
  const history = usePages(api.pointEvents, {});
  return (
    <Screen title={t('common.menu.points')} scroll={false}>
      <PagedList
        pages={history}
        gap={8}
        keyOf={(event) => event.id}
        renderItem={(event) => <PointEventRow event={event} />}
        header={
          <>
            <BalanceCard />
            <SectionTitle title={t('points.perks')} className="pt-2" />
            <PerkList />
            <SectionTitle title={t('points.history')} className="pt-2" />
          </>
        }
        empty={
          <EmptyState
            icon="award"
            title={t('points.noneTitle')}
            hint={t('points.noneHint')}
            action={{ label: t('points.findPlace'), onPress: () => openTab('Home') }}
            className="-mt-6"
          />
        }
      />
    </Screen>
  );
}
