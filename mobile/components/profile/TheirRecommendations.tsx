import { RECOMMENDATION_SORTS, type Recommendation, type RecommendationSort } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, IconButton, PagedList, Pill, PillRow } from '@/components/shared';
import { t } from '@/lib/i18n';
import { CityFilter, type ListCity } from './CityFilter';
import { Note, RecommendationCard } from './RecommendationCard';
import { RecommendSheet } from './RecommendSheet';
import type { DinerListProps } from './TabbedLists';
import { useRecommendations } from './useRecommendations';

function TheirEntry({ item, onAdd }: { item: Recommendation; onAdd: () => void }): ReactElement {
  const { saved, venue, note } = item;
  const add = (
    <IconButton
      plain
      icon={saved ? 'check-circle' : 'plus-circle'}
      tone={saved ? 'brand' : 'ink-muted'}
      label={t(saved ? 'profile.list.added' : 'profile.list.add', { name: venue.name })}
      onPress={onAdd}
    />
  );
  return (
    <RecommendationCard item={item} control={add}>
      {note !== '' && (
        <View className="-mt-1 px-3 pb-3">
          <Note note={note} />
        </View>
      )}
    </RecommendationCard>
  );
}

export function TheirRecommendations(props: DinerListProps): ReactElement {
  const { handle } = props;
  const { attach, top, contentStyle } = props.frame;
  const [sort, setSort] = useState<RecommendationSort>('order');
  const [city, setCity] = useState<ListCity | null>(null);
  const [adding, setAdding] = useState<{ venue: Recommendation['venue']; visible: boolean }>();
  const pages = useRecommendations(props, { sort, cityId: city?.id });

  const filters = (
    <View className="flex-row flex-wrap gap-x-2 pb-2">
      <PillRow wrap single label={t('profile.list.sort')} className="shrink">
        {RECOMMENDATION_SORTS.map((choice) => (
          <Pill
            key={choice}
            label={t(`profile.list.${choice}`)}
            selected={choice === sort}
            onPress={() => setSort(choice)}
          />
        ))}
      </PillRow>
      <CityFilter handle={handle} city={city} onChange={setCity} />
    </View>
  );
  const empty = city ? (
    <EmptyState
      icon="map-pin"
      title={t('profile.list.emptyCity', { city: city.name })}
      action={{ label: t('profile.list.allCities'), onPress: () => setCity(null) }}
    />
  ) : (
    <EmptyState
      icon="bookmark"
      title={t('profile.list.emptyOther')}
      hint={t('profile.list.emptyOtherHint', { handle })}
    />
  );
  return (
    <>
      <PagedList
        ref={attach}
        pages={pages}
        keyOf={(item) => item.id}
        renderItem={(item) => (
          <TheirEntry item={item} onAdd={() => setAdding({ venue: item.venue, visible: true })} />
        )}
        empty={empty}
        ListHeaderComponent={
          <>
            {top}
            {(pages.items.length > 0 || city !== null) && filters}
          </>
        }
        contentContainerStyle={contentStyle}
      />
      {adding && (
        <RecommendSheet {...adding} onClose={() => setAdding({ ...adding, visible: false })} />
      )}
    </>
  );
}
