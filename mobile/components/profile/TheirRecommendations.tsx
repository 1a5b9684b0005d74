import {
  RECOMMENDATION_SORTS,
  type ListCity,
  type Recommendation,
  type RecommendationSort,
} from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CityFilter } from '@/components/filters/CityFilter';
import { Bookmark } from '@/components/match/Bookmark';
import { EmptyState, IconButton, PagedList, Pill, PillRow } from '@/components/shared';
import { t } from '@/lib/i18n';
import { Note, RecommendationCard } from './RecommendationCard';
import { RecommendSheet } from './RecommendSheet';
import type { DinerListProps } from './TabbedLists';
import { useRecommendations } from './useRecommendations';
import { useRecommendedCities } from './useRecommendedCities';

interface EntryProps {
  item: Recommendation;
  handle: string;
  onAdd: () => void;
}

function TheirEntry({ item, handle, onAdd }: EntryProps): ReactElement {
  const { saved, venue, note } = item;
  const controls = (
    <View>
      <Bookmark venue={venue} from={handle} />
      <IconButton
        plain
        icon={saved ? 'check-circle' : 'thumbs-up'}
        tone={saved ? 'brand' : 'ink-muted'}
        label={t(saved ? 'profile.list.added' : 'profile.list.add', { name: venue.name })}
        onPress={onAdd}
      />
    </View>
  );
  return (
    <RecommendationCard item={item} control={controls}>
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
  const cities = useRecommendedCities(handle);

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
      <CityFilter {...cities} city={city} onChange={setCity} />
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
      icon="thumbs-up"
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
          <TheirEntry
            item={item}
            handle={handle}
            onAdd={() => setAdding({ venue: item.venue, visible: true })}
          />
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
