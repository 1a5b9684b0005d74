import { GOOD_MATCH, CUISINES, type City, type Cuisine } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CityPicker } from '@/components/match/CityPicker';
import { PeopleResults, PlaceResults } from '@/components/search/Results';
import { EmptyState, Pill, PillRow, Screen, SearchField, Segments } from '@/components/shared';
import { t } from '@/lib/i18n';
import { usePosition } from '@/lib/position';
import { useSettled } from '@/lib/useSettled';

const TYPES = ['venue', 'dish', 'people'] as const;

export default function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [type, setType] = useState<(typeof TYPES)[number]>('venue');
  const [city, setCity] = useState<City>();
  const [cuisine, setCuisine] = useState<Cuisine>();
  const [minMatch, setMinMatch] = useState<number>();
  const [choosingCity, setChoosingCity] = useState(false);
  const position = usePosition();
  const q = useSettled(text.trim());

  const results = (): ReactElement => {
    if (!q)
      return <EmptyState icon="search" title={t('search.begin')} hint={t('search.beginHint')} />;
    if (type === 'people') return <PeopleResults q={q} />;
    return <PlaceResults query={{ q, type, cuisine, minMatch, cityId: city?.id, ...position }} />;
  };

  return (
    <Screen tab title={t('common.tabs.Search')} scroll={false}>
      <View className="gap-2 px-4 pt-3">
        <SearchField label={t('search.field')} value={text} onChangeText={setText} />
        <Segments
          value={type}
          onChange={setType}
          options={TYPES.map((value) => ({ value, label: t(`search.types.${value}`) }))}
        />
        {type !== 'people' && (
          <PillRow label={t('search.filters')}>
            <Pill
              icon={city ? 'x' : 'map-pin'}
              label={city?.name ?? t('search.anyCity')}
              selected={city !== undefined}
              onPress={() => (city ? setCity(undefined) : setChoosingCity(true))}
            />
            {[GOOD_MATCH, 85].map((percent) => (
              <Pill
                key={percent}
                label={t('search.minMatch', { percent })}
                selected={minMatch === percent}
                onPress={() => setMinMatch(minMatch === percent ? undefined : percent)}
              />
            ))}
            {CUISINES.map((slug) => (
              <Pill
                key={slug}
                label={t(`common.cuisine.${slug}`)}
                selected={cuisine === slug}
                onPress={() => setCuisine(cuisine === slug ? undefined : slug)}
              />
            ))}
          </PillRow>
        )}
      </View>
      {results()}
      <CityPicker visible={choosingCity} onClose={() => setChoosingCity(false)} onPick={setCity} />
    </Screen>
  );
}
