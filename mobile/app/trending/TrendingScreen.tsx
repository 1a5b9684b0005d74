import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DistanceNote } from '@/components/match/DistanceNote';
import { NothingInReach } from '@/components/match/NothingInReach';
import { ScopePill } from '@/components/match/ScopePill';
import { EmptyState, Pill, PillRow, Screen, Segments } from '@/components/shared';
import { CHARTS } from '@/components/trending/Charts';
import { t } from '@/lib/i18n';
import { openTab, useNav, useParams } from '@/lib/navigation';
import { useScope } from '@/lib/scope';

const TABS = ['places', 'dishes', 'people'] as const;
const UNFILTERED = { matchMyTaste: false, following: false, local: false };

export default function TrendingScreen(): ReactElement {
  const nav = useNav();
  const asked = useParams('Trending').tab;
  const tab = TABS.find((known) => known === asked) ?? 'places';
  const scope = useScope();
  const [filters, setFilters] = useState(UNFILTERED);
  const people = tab === 'people';
  const { local: onlyLocals, ...shared } = filters;
  const local = !people || onlyLocals;
  const Chart = CHARTS[tab];

  const empty = (): ReactElement => {
    if (local && scope.kind === 'none') return <NothingInReach />;
    if (filters.matchMyTaste || filters.following || (people && onlyLocals)) {
      const clear = { label: t('trending.clear'), onPress: (): void => setFilters(UNFILTERED) };
      return (
        <EmptyState
          icon="filter"
          title={t('trending.noneFits')}
          hint={t('trending.noneFitsHint')}
          action={clear}
        />
      );
    }
    const action = !people
      ? { label: t('reviews.writeOne'), onPress: (): void => nav.navigate('WriteReview') }
      : {
          label: t('trending.findPeople'),
          onPress: (): void => openTab('Search', { type: 'people' }),
        };
    return (
      <EmptyState
        icon="trending-up"
        title={t('trending.quiet')}
        hint={t(`trending.quietHint.${tab}`)}
        action={action}
      />
    );
  };

  return (
    <Screen tab title={t('common.tabs.Trending')} scroll={false}>
      <View className="gap-2 px-4 pt-3">
        <Segments
          value={tab}
          onChange={(chosen) => nav.setParams({ tab: chosen })}
          options={TABS.map((value) => ({ value, label: t(`trending.tabs.${value}`) }))}
        />
        <PillRow label={t('trending.filters')}>
          {people && (
            <Pill
              label={t('trending.local')}
              selected={onlyLocals}
              onPress={() => setFilters({ ...filters, local: !onlyLocals })}
            />
          )}
          {local && <ScopePill />}
          {(['matchMyTaste', 'following'] as const).map((filter) => (
            <Pill
              key={filter}
              label={t(`trending.${filter}`)}
              selected={filters[filter]}
              onPress={() => setFilters({ ...filters, [filter]: !filters[filter] })}
            />
          ))}
        </PillRow>
        {local && <DistanceNote />}
      </View>
      <Chart
        query={{ ...shared, ...(local && scope.query), ...(people && local && { local }) }}
        enabled={scope.ready || !local}
        empty={empty()}
      />
    </Screen>
  );
}
