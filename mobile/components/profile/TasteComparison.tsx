import {
  ALIKE_SIMILARITY,
  api,
  DIMENSIONS,
  GOOD_MATCH,
  TASTE_MAX,
  type Cuisine,
  type Profile,
  type Taste,
} from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MatchLabel } from '@/components/match/MatchBadge';
import {
  afterOverlays,
  Button,
  LinkButton,
  ListRow,
  Loaded,
  MoreFooter,
  Photo,
  ProgressBar,
  Sheet,
  Skeleton,
  Tag,
  Text,
} from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { colors } from '@/lib/theme';
import { useMe } from '@/stores/session';

const SHARED_PER_PAGE = 5;
const MINE = 'ember';
const THEIRS = 'leaf';

function similarityWords(similarity: number): string {
  if (similarity >= ALIKE_SIMILARITY) return t('profile.taste.alike');
  return t(similarity >= GOOD_MATCH ? 'profile.taste.close' : 'profile.taste.apart');
}

function Key({ tone, label }: { tone: typeof MINE | typeof THEIRS; label: string }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colors[tone] }} />
      <Text variant="caption" numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

function Bar({ tone, value }: { tone: typeof MINE | typeof THEIRS; value: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar tone={tone} value={value / TASTE_MAX} className="flex-1" />
      <Text variant="caption" className="min-w-3 text-right">
        {value}
      </Text>
    </View>
  );
}

function Values({
  mine,
  theirs,
  name,
}: {
  mine: Taste;
  theirs: Taste;
  name: string;
}): ReactElement {
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row justify-end gap-4">
        <Key tone={MINE} label={t('profile.taste.you')} />
        <Key tone={THEIRS} label={name} />
      </View>
      {DIMENSIONS.map((key) => {
        const dimension = t(`common.dimension.${key}`);
        const values = { mine: mine[key], theirs: theirs[key], max: TASTE_MAX };
        return (
          <View
            key={key}
            accessible
            role="img"
            aria-label={t('profile.taste.values', { dimension, name, ...values })}
            className="flex-row items-center gap-2"
          >
            <Text className="w-[30%]">{dimension}</Text>
            <View className="flex-1">
              <Bar tone={MINE} value={values.mine} />
              <Bar tone={THEIRS} value={values.theirs} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

function SharedCuisines(props: { mine: Cuisine[]; theirs: Cuisine[]; name: string }): ReactElement {
  const { mine, theirs, name } = props;
  const label = (cuisine: Cuisine): string => t(`common.cuisine.${cuisine}`);
  const shared = theirs.filter((cuisine) => mine.includes(cuisine));
  if (shared.length === 0) {
    const cuisines = theirs.map(label).join(', ');
    return <Text tone="ink-muted">{t('profile.taste.noCuisines', { name, cuisines })}</Text>;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {shared.map((cuisine) => (
        <Tag key={cuisine} label={label(cuisine)} />
      ))}
    </View>
  );
}

interface Props {
  profile: Profile;
  visible: boolean;
  onClose: () => void;
}

export function TasteComparison({ profile, visible, onClose }: Props): ReactElement | null {
  const nav = useNav();
  const mine = useMe().taste;
  const { handle, taste: theirs, similarity, displayName: name } = profile;
  const shared = usePages(
    api.userRecommendations,
    { params: { handle }, query: { shared: true, limit: SHARED_PER_PAGE } },
    { enabled: visible },
  );
  if (!mine || !theirs || similarity === null) return null;

  const eatTogether = (): void => {
    if (!visible) return;
    onClose();
    afterOverlays(() => nav.push('Table', { start: 'now', invite: handle }));
  };
  const places = (): ReactElement => (
    <View>
      {shared.items.length === 0 && <Text tone="ink-muted">{t('profile.taste.noPlaces')}</Text>}
      {shared.items.map(({ venue }) => (
        <ListRow
          key={venue.id}
          title={venue.name}
          hint={venue.city}
          leading={
            <Photo
              path={venue.photoPath}
              size="thumb"
              icon="map-pin"
              className="h-11 w-11 rounded-tag"
            />
          }
          trailing={<MatchLabel item={venue} />}
          onPress={() => {
            onClose();
            nav.push('Venue', { id: venue.id });
          }}
        />
      ))}
      {shared.hasMore && !shared.loadingMore && !shared.moreError && (
        <LinkButton label={t('profile.taste.more')} onPress={shared.loadMore} />
      )}
      <MoreFooter pages={shared} />
    </View>
  );
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('profile.taste.title', { name })}
      footer={
        <Button variant="mint" icon="users" label={t('tables.title')} onPress={eatTogether} />
      }
    >
      <View accessible className="flex-row items-center gap-3 rounded-control bg-mint p-3">
        <Text variant="display" tone="brand-deep">
          {similarity}%
        </Text>
        <Text tone="brand-deep" className="flex-1">
          {similarityWords(similarity)}
        </Text>
      </View>
      <Values mine={mine} theirs={theirs} name={name} />
      <Text variant="section" level={3} className="pt-1">
        {t('profile.taste.cuisines')}
      </Text>
      <SharedCuisines mine={mine.cuisines} theirs={theirs.cuisines} name={name} />
      <Text variant="section" level={3} className="pt-1">
        {t('profile.taste.places')}
      </Text>
      <Loaded read={shared} skeleton={<Skeleton className="h-14 rounded-control" />}>
        {places}
      </Loaded>
    </Sheet>
  );
}
