import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Filters, type PlaceFilters } from '@/components/search/Filters';
import { queryProblem } from '@/lib/queryProblem';
import { PeopleResults, PlaceResults } from '@/components/search/Results';
import {
  EmptyState,
  KEYBOARD_SCROLLING,
  Screen,
  SearchField,
  Segments,
  useBottomClearance,
} from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { useSettled } from '@/lib/useSettled';

const TYPES = ['venue', 'dish', 'people'] as const;

function Invitation({ type }: { type: (typeof TYPES)[number] }): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView {...KEYBOARD_SCROLLING} contentContainerStyle={{ paddingBottom }}>
      <EmptyState
        icon={type === 'people' ? 'users' : 'search'}
        title={t(`search.begin.${type}`)}
        hint={t(`search.beginHint.${type}`)}
      />
    </ScrollView>
  );
}

export default function SearchScreen(): ReactElement {
  const nav = useNav();
  const asked = useParams('Search').type;
  const type = TYPES.find((known) => known === asked) ?? 'venue';
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<PlaceFilters>({});
  const q = useSettled(text.trim());
  const problem = queryProblem(q);

  const results = (): ReactElement => {
    if (!q || problem) return <Invitation type={type} />;
    if (type === 'people') return <PeopleResults q={q} />;
    // The key keeps one type's results from standing in while the other's load.
    return (
      <PlaceResults key={type} q={q} type={type} filters={filters} onClear={() => setFilters({})} />
    );
  };

  return (
    <Screen tab title={t('common.tabs.Search')} scroll={false}>
      <View className="gap-2 px-4 pt-3">
        <SearchField
          label={t('search.field')}
          value={text}
          onChangeText={setText}
          error={problem}
        />
        <Segments
          value={type}
          onChange={(chosen) => nav.setParams({ type: chosen })}
          options={TYPES.map((value) => ({ value, label: t(`search.types.${value}`) }))}
        />
        {type !== 'people' && <Filters value={filters} onChange={setFilters} />}
      </View>
      {results()}
    </Screen>
  );
}
