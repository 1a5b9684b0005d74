import { api } from '@food/core';
import type { ReactElement } from 'react';
import { starWords } from '@/components/match/words';
import { ClaimList, currentClaims } from '@/components/owners/ClaimList';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Loaded,
  PagedList,
  Photo,
  Screen,
  SectionTitle,
  SkeletonRows,
} from '@/components/shared';
import { usePages } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

export default function DashboardScreen(): ReactElement {
  const nav = useNav();
  const venues = usePages(api.ownVenues, {});
  const claims = usePages(api.ownClaims, {});
  const current = currentClaims(claims.items);
  const refresh = (): Promise<unknown> => Promise.all([venues.refresh(), claims.refresh()]);
  const both = {
    ...venues,
    refresh,
    data: claims.data && venues.data,
    error: venues.error ?? claims.error,
  };
  return (
    <Screen
      title={t('owners.dashboard.title')}
      scroll={!both.data}
      footer={
        <Button
          icon="plus"
          label={t('owners.dashboard.claim')}
          onPress={() => nav.navigate('Claim')}
        />
      }
    >
      <Loaded read={both} skeleton={<SkeletonRows count={2} />}>
        {(owned) => (
          <PagedList
            pages={both}
            keyOf={({ id }) => id}
            header={
              <>
                <ClaimList claims={current} onMore={claims.hasMore ? claims.loadMore : undefined} />
                {owned.length > 0 && <SectionTitle title={t('owners.dashboard.places')} />}
              </>
            }
            renderItem={(venue) => (
              <Card padded={false} className="px-3 py-1">
                <ListRow
                  title={venue.name}
                  hint={joinFacts(
                    venue.hidden && t('moderation.hidden.tag'),
                    venue.city,
                    starWords(venue),
                    t('owners.manage.reviewCount', { count: venue.reviewCount }),
                  )}
                  leading={
                    <Photo
                      path={venue.photoPath}
                      size="thumb"
                      icon="map-pin"
                      className="h-14 w-14 rounded-control"
                    />
                  }
                  onPress={() => nav.navigate('ManageVenue', { id: venue.id })}
                />
              </Card>
            )}
            empty={
              current.length === 0 && (
                <EmptyState
                  icon="briefcase"
                  title={t('owners.dashboard.noneTitle')}
                  hint={t('owners.dashboard.noneHint')}
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
