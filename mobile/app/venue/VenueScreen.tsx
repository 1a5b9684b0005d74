import { api, venueCard } from '@food/core';
import { useEffect, type ReactElement } from 'react';
import { HiddenVenue } from '@/components/moderation/HiddenVenue';
import { ClaimInvite } from '@/components/owners/ClaimInvite';
import { OfferPanels } from '@/components/owners/OfferPanels';
import { useVisit } from '@/components/owners/useVisit';
import { CuisineGuess } from '@/components/places/CuisineGuess';
import { VenueGaps } from '@/components/places/VenueGaps';
import { VenueMap } from '@/components/places/VenueMap';
import { FriendsWhoHaveBeen } from '@/components/reviews/FriendsWhoHaveBeen';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { Card, Loaded, Screen, Text } from '@/components/shared';
import { FactsSkeleton, HeadSkeleton } from '@/components/venue/DetailSkeleton';
import { DietFacts } from '@/components/venue/DietFacts';
import { GoodToKnow } from '@/components/venue/GoodToKnow';
import { VenueActions } from '@/components/venue/VenueActions';
import { VenueHead } from '@/components/venue/VenueHead';
import { VenueMenu } from '@/components/venue/VenueMenu';
import { WhatToOrder } from '@/components/venue/WhatToOrder';
import { usePreview, useRead } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { usePosition } from '@/lib/position';

export default function VenueScreen(): ReactElement {
  const { id } = useParams('Venue');
  const read = useRead(api.getVenue, { params: { id }, query: { ...usePosition() } });
  const card = usePreview(venueCard, { id });
  const venue = read.data;
  useVisit(venue?.hidden ? undefined : venue);
  // A merged venue answers with the one that stayed.
  const nav = useNav();
  const shownId = venue?.id ?? id;
  useEffect(() => {
    if (shownId.toLowerCase() !== id.toLowerCase()) nav.setParams({ id: shownId });
  }, [id, shownId, nav]);
  const head = venue ?? (read.error?.status === 404 ? undefined : card);
  if (venue?.hidden) {
    return (
      <Screen title={t('match.venue.title')} onRefresh={read.refresh} refreshing={read.refreshing}>
        <HiddenVenue />
        <Card className="gap-1">
          <Text variant="name">{venue.name}</Text>
          <Text tone="ink-muted">{joinFacts(venue.address, venue.city)}</Text>
        </Card>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('match.venue.title')}
      action={venue && <VenueMenu venue={venue} />}
      footer={head && <VenueActions venue={head} />}
      onRefresh={read.refresh}
      refreshing={read.refreshing}
    >
      {head ? <VenueHead venue={head} /> : read.loading && <HeadSkeleton />}
      <Loaded read={read} skeleton={<FactsSkeleton />}>
        {(loaded) => (
          <>
            <OfferPanels offers={loaded.offers} />
            <CuisineGuess venue={loaded} />
            <WhatToOrder venue={loaded} />
            <DietFacts of={loaded} />
            <FriendsWhoHaveBeen venueId={loaded.id} />
            <GoodToKnow venue={loaded} />
            <VenueGaps venue={loaded} />
            <VenueMap venue={loaded} />
          </>
        )}
      </Loaded>
      {!read.error && <ReviewsSection target={{ venueId: id }} />}
      {venue && <ClaimInvite venue={venue} />}
      {venue?.fromOpenStreetMap && (
        <Text variant="caption" className="text-center">
          {t('match.venue.osm')}
        </Text>
      )}
    </Screen>
  );
}
