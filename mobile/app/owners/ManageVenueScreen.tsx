import { api, MAX_LIVE_OFFERS, type VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { HiddenVenue } from '@/components/moderation/HiddenVenue';
import { NeedTags, TableCardRow } from '@/components/menus/NeedTags';
import { AddMenuRow, DishesRow } from '@/components/owners/DishesRow';
import { NotYours, useVenue } from '@/components/owners/Editing';
import { ManagedOffer } from '@/components/owners/ManagedOffer';
import { ActivityFigures, ActivitySkeleton } from '@/components/owners/ActivityFigures';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Loaded,
  PagedList,
  Screen,
  SectionTitle,
  SkeletonRows,
} from '@/components/shared';
import { usePages, useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';

function Chores({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  return (
    <Card padded={false} className="px-4 py-1">
      <ListRow
        icon="edit-3"
        title={t('owners.manage.details')}
        hint={t('owners.manage.detailsHint')}
        onPress={() => nav.navigate('EditVenue', { id: venue.id })}
      />
      <DishesRow venue={venue} />
      <AddMenuRow venue={venue} />
      <TableCardRow venueId={venue.id} />
      <ListRow
        icon="message-square"
        title={t('owners.manage.reviews')}
        hint={t('owners.manage.reviewCount', { count: venue.reviewCount })}
        onPress={() => nav.push('Reviews', { venueId: venue.id, sort: 'newest' })}
      />
    </Card>
  );
}

export default function ManageVenueScreen(): ReactElement {
  const nav = useNav();
  const params = { id: useParams('ManageVenue').id };
  const venue = useVenue(params.id);
  const statistics = useRead(api.venueStatistics, { params });
  const offers = usePages(api.venueOffers, { params });
  const refresh = (): Promise<unknown> =>
    Promise.all([venue.refresh(), statistics.refresh(), offers.refresh()]);
  const head = {
    data: venue.data && statistics.data && { place: venue.data, figures: statistics.data },
    error: statistics.error ?? venue.error,
    refreshing: statistics.refreshing,
    refresh,
  };
  const title = venue.data?.name ?? t('owners.manage.title');
  if (statistics.error?.status === 403) {
    return (
      <Screen title={title}>
        <NotYours />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      scroll={!head.data}
      action={
        <IconButton
          icon="eye"
          label={t('owners.manage.view')}
          onPress={() => nav.push('Venue', params)}
        />
      }
      footer={
        head.data &&
        !head.data.place.hidden && (
          <Button
            icon="gift"
            label={t('owners.offers.new')}
            onPress={() => nav.navigate('OfferForm', { venueId: params.id })}
          />
        )
      }
    >
      <Loaded
        read={head}
        skeleton={
          <>
            <ActivitySkeleton />
            <SkeletonRows count={2} />
          </>
        }
      >
        {({ place, figures }) => (
          <PagedList
            pages={{ ...offers, refresh }}
            keyOf={({ id }) => id}
            renderItem={(offer) => <ManagedOffer key={offer.id} offer={offer} />}
            skeleton={<SkeletonRows count={1} />}
            header={
              <>
                {place.hidden && <HiddenVenue />}
                <ActivityFigures statistics={figures} />
                {!place.hidden && <Chores venue={place} />}
                {!place.hidden && <NeedTags venue={place} />}
                <SectionTitle title={t('owners.offers.title')} className="pt-2" />
              </>
            }
            empty={
              <EmptyState
                icon="gift"
                title={t('owners.offers.noneTitle')}
                hint={t('owners.offers.noneHint', { most: MAX_LIVE_OFFERS })}
                className="-my-6"
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
