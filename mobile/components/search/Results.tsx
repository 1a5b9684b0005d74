import { api, MIN_TAGS, type Answer, type Mood } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FilteredList, useFilteredPages } from '@/components/filters/FilteredList';
import { DishDietNote } from '@/components/match/DietNotes';
import { DishRow } from '@/components/match/DishRow';
import { DistanceNote } from '@/components/match/DistanceNote';
import { VenueRow } from '@/components/match/VenueRow';
import { cuisineWords, distanceWords, starWords } from '@/components/match/words';
import { PersonRow } from '@/components/profile/PersonRow';
import { EmptyState, PagedList, Text } from '@/components/shared';
import { usePages } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import type { PlaceSearch } from './usePlaceSearch';

interface Props {
  type: 'venue' | 'dish';
  search: PlaceSearch;
}

function NoPlaces({ type, search: { query, filtered, clear } }: Props): ReactElement {
  const nav = useNav();
  // A filter may hide the place, so adding it is offered only without one.
  const add = {
    label: t('search.add'),
    onPress: (): void => nav.navigate('AddVenue', { name: query.q }),
  };
  const where = {
    label: t('venue.guide.search.where'),
    onPress: (): void => nav.setParams({ type: 'venue' }),
  };
  const cause = query.mood ? 'mood' : filtered ? 'filtered' : type;
  return (
    <EmptyState
      icon={filtered ? 'filter' : 'search'}
      title={t('search.nothing')}
      hint={t(`search.nothingHint.${cause}`)}
      action={
        filtered ? { label: t('filters.clear'), onPress: clear } : type === 'venue' ? add : where
      }
    />
  );
}

interface ResultProps {
  item: Answer<typeof api.search>['items'][number];
  mood: Mood | undefined;
}

/** A result that is out of reach names its city, and one from the dish guide says "usually". */
function Result({ item, mood }: ResultProps): ReactElement {
  const what = item.type === 'venue' ? cuisineWords(item) : item.venue.name;
  const detail = item.far
    ? joinFacts(what, item.city, distanceWords(item), starWords(item))
    : undefined;
  const usually =
    mood && t('venue.guide.usually.plain', { words: t(`venue.guide.search.moods.${mood}`) });
  if (item.type === 'dish') {
    const guessed = usually && item.tagCount < MIN_TAGS;
    const facts = guessed
      ? joinFacts(usually, detail ?? joinFacts(what, distanceWords(item)))
      : detail;
    return <DishRow dish={item} detail={facts} />;
  }
  const dish = item.likelyDish;
  return (
    <VenueRow venue={item} detail={detail}>
      {dish && (
        <View className="pl-[68px] pt-1">
          <Text variant="tag" tone="brand">
            {usually && item.match.estimate
              ? t('venue.guide.search.mood', { usually, dish: dish.name })
              : t('venue.guide.search.likely', { dish: dish.name })}
          </Text>
          <DishDietNote dish={dish} />
        </View>
      )}
    </VenueRow>
  );
}

export function PlaceResults(props: Props): ReactElement {
  const { type, search } = props;
  const query = { ...search.query, type };
  const pages = useFilteredPages(
    api.search,
    { query },
    { keepPrevious: true, enabled: search.ready },
  );
  const measured = pages.items.some(({ distanceMeters }) => distanceMeters !== null);
  return (
    <FilteredList
      // A new search starts at its top.
      key={JSON.stringify({ ...query, lat: null, lon: null })}
      pages={pages}
      keyOf={(item) => item.id}
      renderItem={(item) => <Result item={item} mood={query.mood} />}
      header={measured && query.lat === undefined && <DistanceNote />}
      empty={<NoPlaces {...props} />}
    />
  );
}

export function PeopleResults({ q }: { q: string }): ReactElement {
  const pages = usePages(api.searchPeople, { query: { q } }, { keepPrevious: true });
  return (
    <PagedList
      key={q}
      pages={pages}
      keyOf={(person) => person.id}
      renderItem={(person) => <PersonRow person={person} />}
      empty={
        <EmptyState
          icon="users"
          title={t('search.nothing')}
          hint={t('search.nothingHint.people')}
        />
      }
    />
  );
}
