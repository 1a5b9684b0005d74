import { api, MOODS, type Cuisine, type Mood } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { cuisineName } from '@/components/filters/words';
import {
  Card,
  CuisineArt,
  KEYBOARD_SCROLLING,
  LinkButton,
  ListRow,
  Loaded,
  Pill,
  PillRow,
  pullToRefresh,
  SectionTitle,
  SkeletonRows,
  Text,
  useBottomClearance,
  type IconName,
} from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useScope } from '@/lib/scope';
import { useCramped } from '@/lib/useCramped';

const CUISINES_AT_FIRST = 6;

const MOOD_ICONS: Record<Mood, IconName> = {
  hot: 'thermometer',
  sweet: 'heart',
  light: 'feather',
  rich: 'layers',
  sharp: 'zap',
  new: 'compass',
};

interface TileProps {
  cuisine: Cuisine;
  venueCount: number;
  onPress: () => void;
}

function CuisineTile({ cuisine, venueCount, onPress }: TileProps): ReactElement {
  return (
    <View className={useCramped() ? 'w-full p-1.5' : 'w-1/2 p-1.5'}>
      <Card padded={false} onPress={onPress} className="grow flex-row items-center gap-2.5 p-2.5">
        <CuisineArt name={cuisine} size={28} className="h-11 w-11 rounded-tag" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {cuisineName(cuisine)}
          </Text>
          <Text variant="caption">{t('match.city.places', { count: venueCount })}</Text>
        </View>
      </Card>
    </View>
  );
}

interface Props {
  onMood: (mood: Mood) => void;
  onCuisine: (cuisine: Cuisine) => void;
  onPeople: () => void;
}

/** What Search shows before anything is typed or chosen. */
export function Browse({ onMood, onCuisine, onPeople }: Props): ReactElement {
  const nav = useNav();
  const scope = useScope();
  const paddingBottom = useBottomClearance();
  const [all, setAll] = useState(false);
  const read = useRead(api.nearbyCuisines, { query: scope.query }, { enabled: scope.ready });
  const more = (read.data?.cuisines.length ?? 0) > CUISINES_AT_FIRST;
  return (
    <ScrollView
      {...KEYBOARD_SCROLLING}
      refreshControl={pullToRefresh(read.refreshing, read.refresh)}
      contentContainerStyle={{ paddingBottom }}
    >
      <View className="gap-2 px-4 pt-2">
        <SectionTitle title={t('search.moodTitle')} />
        <PillRow wrap label={t('search.moodTitle')}>
          {MOODS.map((mood) => (
            <Pill
              key={mood}
              icon={MOOD_ICONS[mood]}
              label={t(`search.moods.${mood}`)}
              onPress={() => onMood(mood)}
            />
          ))}
        </PillRow>
        <SectionTitle
          title={t(`search.cuisines.${scope.kind}`, { city: scope.cityName })}
          className="min-h-11"
        >
          {more && (
            <LinkButton
              label={t(all ? 'search.cuisines.fewer' : 'search.cuisines.all')}
              onPress={() => setAll(!all)}
            />
          )}
        </SectionTitle>
        <Loaded read={read} skeleton={<SkeletonRows count={2} />}>
          {({ cuisines }) =>
            cuisines.length === 0 ? (
              <Text tone="ink-muted">{t('search.cuisines.empty')}</Text>
            ) : (
              <View className="-m-1.5 flex-row flex-wrap">
                {cuisines.slice(0, all ? undefined : CUISINES_AT_FIRST).map((each) => (
                  <CuisineTile
                    key={each.cuisine}
                    {...each}
                    onPress={() => onCuisine(each.cuisine)}
                  />
                ))}
              </View>
            )
          }
        </Loaded>
        <Card padded={false} className="mt-1 px-4 py-1">
          <ListRow
            icon="users"
            title={t('search.people.find')}
            hint={t('search.people.hint')}
            onPress={onPeople}
          />
          <ListRow
            icon="coffee"
            title={t('tables.title')}
            hint={t('tables.pitch')}
            onPress={() => nav.push('Table', { start: 'now' })}
          />
        </Card>
      </View>
    </ScrollView>
  );
}
