import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChosenPill, FilterShortcuts } from '@/components/filters/FilterShortcuts';
import { ScopePill } from '@/components/match/ScopePill';
import { Browse } from '@/components/search/Browse';
import { PeopleResults, PlaceResults } from '@/components/search/Results';
import { SuggestedPeople } from '@/components/search/SuggestedPeople';
import { usePlaceSearch } from '@/components/search/usePlaceSearch';
import { Screen, SearchField, Segments } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { queryProblem } from '@/lib/queryProblem';
import { useSettled } from '@/lib/useSettled';

const TYPES = ['venue', 'dish', 'people'] as const;

export default function SearchScreen(): ReactElement {
  const nav = useNav();
  const asked = useParams('Search').type;
  const type = TYPES.find((known) => known === asked) ?? 'venue';
  const [text, setText] = useState('');
  const typed = useSettled(text.trim());
  const problem = queryProblem(typed);
  const q = problem ? '' : typed;
  const search = usePlaceSearch(q);
  const { filters } = search;
  const { mood } = search.query;
  const browsing = type !== 'people' && !q && !search.filtered && !filters.value.sort;

  const results = (): ReactElement => {
    if (type === 'people') return q ? <PeopleResults q={q} /> : <SuggestedPeople />;
    // The key keeps one type's results from standing in while the other's load.
    if (!browsing) return <PlaceResults key={type} type={type} search={search} />;
    return (
      <Browse
        onMood={search.setMood}
        onCuisine={(cuisine) => {
          filters.onChange({ cuisine });
          nav.setParams({ type: 'venue' });
        }}
        onPeople={() => nav.setParams({ type: 'people' })}
      />
    );
  };

  return (
    <Screen tab title={t('common.tabs.Search')} scroll={false}>
      <View className="gap-2 px-4 pt-3">
        <SearchField
          label={t('search.field')}
          placeholder={t(type === 'people' ? 'search.people.placeholder' : 'search.placeholder')}
          value={text}
          onChangeText={setText}
          error={problem}
        />
        {type !== 'people' && (
          <FilterShortcuts
            {...filters}
            shortcuts={['diet', 'price']}
            onClear={search.clear}
            before={
              <>
                <ScopePill />
                {mood && (
                  <ChosenPill
                    label={t(`search.moods.${mood}`)}
                    onPress={() => search.setMood(undefined)}
                  />
                )}
              </>
            }
          />
        )}
        {!browsing && (
          <Segments
            value={type}
            onChange={(chosen) => nav.setParams({ type: chosen })}
            options={TYPES.map((value) => ({ value, label: t(`search.types.${value}`) }))}
          />
        )}
      </View>
      {results()}
    </Screen>
  );
}
