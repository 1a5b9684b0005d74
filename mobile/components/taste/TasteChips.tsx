import { CUISINES, DIETARY_FLAGS, MAX_CUISINES, type Cuisine, type DietaryFlag } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Pill, PillRow, SectionTitle, Text } from '@/components/shared';
import { t } from '@/lib/i18n';

// prettier-ignore
const COMMON_CUISINES: readonly Cuisine[] = [
  'chinese', 'coffee', 'indian', 'italian', 'japanese', 'mexican', 'middle_eastern', 'portuguese',
  'thai',
];

interface Props<Choice> {
  title?: string;
  value: Choice[];
  onChange: (value: Choice[]) => void;
}

function toggled<Choice>(chosen: Choice[], choice: Choice): Choice[] {
  return chosen.includes(choice) ? chosen.filter((each) => each !== choice) : [...chosen, choice];
}

/** `proposed` cuisines stand first, and are chosen by a tap like any other. */
export function CuisineChips({
  title = t('match.setup.cuisines'),
  proposed = [],
  value,
  onChange,
}: Props<Cuisine> & { proposed?: Cuisine[] }): ReactElement {
  const [shortList] = useState([...COMMON_CUISINES, ...value]);
  const [showsAll, setShowsAll] = useState(false);
  const full = value.length >= MAX_CUISINES;
  const pillOf = (cuisine: Cuisine): ReactElement => (
    <Pill
      key={cuisine}
      label={t(`common.cuisine.${cuisine}`)}
      selected={value.includes(cuisine)}
      disabled={full && !value.includes(cuisine)}
      onPress={() => onChange(toggled(value, cuisine))}
    />
  );
  return (
    <View className="gap-1">
      <SectionTitle title={title}>
        <Text variant="caption">
          {t('match.setup.chosen', { chosen: value.length, max: MAX_CUISINES })}
        </Text>
      </SectionTitle>
      {proposed.length > 0 && (
        <>
          <Text variant="caption">{t('taste.example.cuisinesHint')}</Text>
          <PillRow wrap label={t('taste.example.cuisines')}>
            {proposed.map(pillOf)}
          </PillRow>
          <Text variant="caption">{t('taste.example.otherCuisines')}</Text>
        </>
      )}
      <PillRow wrap label={title}>
        {CUISINES.filter((cuisine) => !proposed.includes(cuisine))
          .filter((cuisine) => showsAll || shortList.includes(cuisine) || value.includes(cuisine))
          .map(pillOf)}
        {!showsAll && (
          <Pill
            icon="plus"
            label={t('match.setup.allCuisines', { total: CUISINES.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </PillRow>
      {full && (
        <Text variant="caption" aria-live="polite">
          {t('match.setup.full', { max: MAX_CUISINES })}
        </Text>
      )}
    </View>
  );
}

export function DietaryChips({
  title = t('match.setup.dietary'),
  value,
  onChange,
}: Props<DietaryFlag>): ReactElement {
  return (
    <View className="gap-1">
      <SectionTitle title={title} />
      <PillRow wrap label={title}>
        {DIETARY_FLAGS.map((flag) => (
          <Pill
            key={flag}
            label={t(`common.dietary.${flag}`)}
            selected={value.includes(flag)}
            onPress={() => onChange(toggled(value, flag))}
          />
        ))}
      </PillRow>
    </View>
  );
}
