import type { Offer } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatDay } from './days';
import { daysOf } from './offerWords';

/** An answer that was kept for offline use can outlast its offers. */
function notOver({ endsAt }: Offer): boolean {
  return new Date(endsAt) > new Date();
}

function headingOf(offer: Offer): string {
  if (offer.upcoming) return joinFacts(t('owners.offers.early'), daysOf(offer));
  const through = t('owners.offers.through', { last: formatDay(offer.lastDay) });
  return joinFacts(t('owners.offers.forYou'), through);
}

/** The offers that the server chose for this diner, on the venue's screen. */
export function OfferPanels({ offers }: { offers: Offer[] }): ReactElement[] {
  return offers.filter(notOver).map((offer) => (
    <View key={offer.id} className="gap-1 rounded-card bg-peach p-4">
      <View className="flex-row items-center gap-1.5">
        <Icon name="gift" size={14} tone="ember-deep" />
        <Text variant="tag" tone="ember-deep" className="shrink">
          {headingOf(offer)}
        </Text>
      </View>
      <Text variant="section">{offer.title}</Text>
      {offer.text !== '' && <Text tone="ink">{offer.text}</Text>}
    </View>
  ));
}
