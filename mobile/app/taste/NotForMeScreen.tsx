import { api, artOf, type VenueCard } from '@food/core';
import type { ReactElement } from 'react';
import { bringBack } from '@/components/match/notForMe';
import {
  Button,
  Card,
  CuisineArt,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '@/components/shared';
import { usePages } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

function LeftOutRow({ venue, marked }: { venue: VenueCard; marked: boolean }): ReactElement {
  const nav = useNav();
  const reason = marked
    ? t('taste.leftOut.marked')
    : t('taste.mine.stars', { stars: venue.myRating });
  return (
    <Card padded={false} className="flex-row flex-wrap items-center justify-end gap-x-3 px-3 py-1">
      <ListRow
        title={venue.name}
        hint={joinFacts(reason, venue.city)}
        leading={<CuisineArt name={artOf(venue)} className="h-12 w-12 rounded-tag" />}
        trailing={null}
        onPress={() => nav.push('Venue', { id: venue.id })}
        className="min-w-40 flex-1"
      />
      <Button
        size="small"
        variant="secondary"
        label={t('taste.leftOut.bringBack')}
        aria-label={t('taste.leftOut.spokenBringBack', { name: venue.name })}
        onPress={() => void bringBack(venue)}
      />
    </Card>
  );
}

export default function NotForMeScreen(): ReactElement {
  const places = usePages(api.leftOutVenues, {});
  return (
    <Screen scroll={false} title={t('taste.leftOut.title')}>
      <PagedList
        pages={places}
        keyOf={({ venue }) => venue.id}
        renderItem={(item) => <LeftOutRow {...item} />}
        header={
          places.items.length > 0 && <Text tone="ink-muted">{t('taste.leftOut.explain')}</Text>
        }
        empty={
          <EmptyState
            icon="eye-off"
            title={t('taste.leftOut.empty')}
            hint={t('taste.leftOut.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
