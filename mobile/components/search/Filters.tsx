import { CUISINES, GOOD_MATCH, type City, type Cuisine } from '@food/core';
import { useState, type ReactElement } from 'react';
import { CityPicker } from '@/components/match/CityPicker';
import { Pill, PillRow, Sheet } from '@/components/shared';
import { t } from '@/lib/i18n';

export interface PlaceFilters {
  city?: City;
  cuisine?: Cuisine;
  minMatch?: number;
}

const MINIMUMS = [GOOD_MATCH, 85];

const cuisineName = (cuisine: Cuisine): string => t(`common.cuisine.${cuisine}`);

interface Props {
  value: PlaceFilters;
  onChange: (value: PlaceFilters) => void;
}

/** A pill for each filter. One that is on names its choice, and a tap takes it off. */
export function Filters({ value, onChange }: Props): ReactElement {
  const { city, cuisine, minMatch } = value;
  const [choosing, setChoosing] = useState<'city' | 'cuisine' | null>(null);
  const change = (changes: PlaceFilters): void => onChange({ ...value, ...changes });
  const close = (): void => setChoosing(null);
  const cuisines = [...CUISINES].sort((one, other) =>
    cuisineName(one).localeCompare(cuisineName(other)),
  );
  return (
    <>
      <PillRow label={t('search.filters')}>
        <Pill
          icon={city ? 'x' : 'map-pin'}
          label={city?.name ?? t('search.anyCity')}
          selected={city && true}
          onPress={() => (city ? change({ city: undefined }) : setChoosing('city'))}
        />
        <Pill
          icon={cuisine ? 'x' : 'chevron-down'}
          label={cuisine ? cuisineName(cuisine) : t('search.cuisine')}
          selected={cuisine && true}
          onPress={() => (cuisine ? change({ cuisine: undefined }) : setChoosing('cuisine'))}
        />
        {MINIMUMS.map((percent) => (
          <Pill
            key={percent}
            label={t('search.minMatch', { percent })}
            selected={minMatch === percent}
            onPress={() => change({ minMatch: minMatch === percent ? undefined : percent })}
          />
        ))}
      </PillRow>
      <CityPicker
        visible={choosing === 'city'}
        onClose={close}
        onPick={(picked) => change({ city: picked })}
      />
      <Sheet visible={choosing === 'cuisine'} onClose={close} title={t('search.cuisine')}>
        <PillRow wrap>
          {cuisines.map((slug) => (
            <Pill
              key={slug}
              label={cuisineName(slug)}
              onPress={() => {
                close();
                change({ cuisine: slug });
              }}
            />
          ))}
        </PillRow>
      </Sheet>
    </>
  );
}
