import { api, artOf, guidePagePath } from '@food/core';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { cuisineWords } from '@/components/match/words';
import { CuisineArt, LinkButton, Notice, Text } from '@/components/shared';
import { serverAddress, useRead } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

function SharedPlace({ id }: { id: string }): ReactElement | null {
  const venue = useRead(api.publicVenue, { params: { id } }).data;
  if (!venue) return null;
  const { name, address, city, closedDown, avgRating, ratingCount: count } = venue;
  return (
    <View className="gap-2 rounded-card bg-field p-3">
      <View className="flex-row items-center gap-3">
        <CuisineArt name={artOf(venue)} className="h-14 w-14 rounded-control" />
        <View className="flex-1 gap-0.5">
          <Text variant="name">{name}</Text>
          <Text variant="caption">
            {joinFacts(
              closedDown && t('lists.sharing.import.closedDown'),
              cuisineWords(venue),
              address,
              city,
            )}
          </Text>
          <Text variant="label">
            {avgRating === null
              ? t('match.facts.noRatings')
              : t('lists.sharing.arrival.rating', { average: avgRating.toFixed(1), count })}
          </Text>
        </View>
      </View>
      <Text variant="caption">{t('lists.sharing.arrival.place')}</Text>
    </View>
  );
}

/** A browser inside the app, since the phone would hand the link back to the app itself. */
async function openPage(token: string): Promise<void> {
  const url = serverAddress() + guidePagePath(token);
  if (Platform.OS === 'web') window.location.assign(url);
  else await (await import('expo-web-browser')).openBrowserAsync(url);
}

/** What the link that brought a stranger here leads to. They land on it once they are in. */
export function Arrival({ link }: { link: string }): ReactElement | null {
  const venueId = /\/(?:p|venues)\/([\da-f-]{36})\/?(?:[?#]|$)/i.exec(link)?.[1];
  const token = /\/(?:g|guides)\/([\w-]{22})/.exec(link)?.[1];
  if (venueId) return <SharedPlace id={venueId} />;
  if (!token) return null;
  return (
    <Notice icon="list">
      <Text tone="brand-deep">{t('lists.sharing.arrival.guide')}</Text>
      <LinkButton
        tone="brand-deep"
        label={t('lists.sharing.arrival.readGuide')}
        className="-my-2 self-start"
        onPress={() => void openPage(token)}
      />
    </Notice>
  );
}
