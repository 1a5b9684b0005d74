import { api, type FriendVisit } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listed } from '@/components/match/words';
import { Card, LinkButton, MoreFooter, PersonLink, SectionTitle, Stars } from '@/components/shared';
import { usePages } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

const FRIENDS_AT_A_TIME = 5;
const NAMED_DISHES = 2;

function visitWords({ similarity, dishes, recommends }: FriendVisit): string {
  const names = dishes.slice(0, NAMED_DISHES).map(({ name }) => name);
  const more = dishes.length - names.length;
  if (more > 0) names.push(t('owners.menu.more', { count: more }));
  return joinFacts(
    similarity !== null && t('reviews.likeYou', { percent: similarity }),
    names.length > 0 && t('venue.friends.had', { dishes: listed(names) }),
    recommends && t('venue.friends.recommends'),
  );
}

/** It is there only when someone has been, so it never says that nobody has. */
export function FriendsWhoHaveBeen({ venueId }: { venueId: string }): ReactElement | null {
  const pages = usePages(api.venueFriends, {
    params: { id: venueId },
    query: { limit: FRIENDS_AT_A_TIME },
  });
  if (pages.items.length === 0) return null;
  return (
    <Card className="gap-2">
      <SectionTitle title={t('venue.friends.title')} />
      {pages.items.map((visit) => (
        <View key={visit.person.id} className="flex-row flex-wrap items-center gap-x-2">
          <PersonLink
            person={visit.person}
            detail={visitWords(visit)}
            avatarSize={36}
            className="min-w-[60%] flex-1"
          />
          {visit.stars !== null && <Stars value={visit.stars} />}
        </View>
      ))}
      <MoreFooter pages={pages} />
      {pages.hasMore && !pages.loadingMore && !pages.moreError && (
        <LinkButton label={t('venue.friends.more')} onPress={pages.loadMore} className="-mb-2" />
      )}
    </Card>
  );
}
