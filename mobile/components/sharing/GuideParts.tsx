import { artOf, type GuideEntry, type GuidePage } from '@food/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cuisineWords } from '@/components/match/words';
import { Avatar, Card, CuisineArt, Photo, Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, radii } from '@/lib/theme';

export function GuideHead({ guide, caption }: { guide: GuidePage; caption: string }): ReactElement {
  const { title, author, count } = guide;
  return (
    <LinearGradient
      colors={[colors.mint, colors.peach]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii.card }}
    >
      <View className="gap-2.5 p-5">
        <Text variant="caption">{caption}</Text>
        <Text variant="title">{title}</Text>
        <View className="flex-row items-center gap-2.5">
          <Avatar person={author} size={36} />
          <Text className="flex-1">
            {t('lists.sharing.guide.picks', { count, name: author.displayName })}
          </Text>
        </View>
      </View>
    </LinearGradient>
  );
}

export function Rank({ rank }: { rank: number }): ReactElement {
  return (
    <Text variant="figure" tone="brand" className="min-w-5 text-center">
      {rank}
    </Text>
  );
}

/** An entry as the public page shows it: no match, and no photo but its author's. */
export function PageEntry({ entry }: { entry: GuideEntry }): ReactElement {
  const { rank, venue, address, note, photoPath } = entry;
  const picture = 'h-14 w-14 rounded-control';
  return (
    <Card padded={false} className="gap-2.5 p-3">
      <View className="flex-row items-center gap-2.5">
        <Rank rank={rank} />
        {photoPath ? (
          <Photo path={photoPath} size="thumb" className={picture} />
        ) : (
          <CuisineArt name={artOf(venue)} className={picture} />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="name">{venue.name}</Text>
          <Text variant="caption">
            {joinFacts(
              venue.closedDown && t('lists.sharing.import.closedDown'),
              cuisineWords(venue),
              address,
              venue.city,
            )}
          </Text>
        </View>
      </View>
      {note !== '' && <Text>{t('profile.list.quote', { note })}</Text>}
    </Card>
  );
}
