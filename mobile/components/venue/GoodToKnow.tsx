import type { VenueDetail, VenueFact } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { priceWords } from '@/components/match/price';
import { cuisineNames } from '@/components/match/words';
import { Card, Icon, SectionTitle, Text, type IconName } from '@/components/shared';
import { t } from '@/lib/i18n';
import { sourceWords } from './sources';

/** The facts that are known, each with its source. */
export function GoodToKnow({ venue }: { venue: VenueDetail }): ReactElement | null {
  const { priceBand, wheelchair, outdoorSeating } = venue;
  const facts: [VenueFact, IconName, string | false | null][] = [
    ['priceBand', 'credit-card', priceBand ? priceWords(priceBand, venue.country) : null],
    ['wheelchair', 'check-circle', wheelchair && t(`venue.facts.wheelchair.${wheelchair}`)],
    [
      'outdoorSeating',
      'sun',
      typeof outdoorSeating === 'boolean' &&
        t(`venue.facts.outdoor.${outdoorSeating ? 'yes' : 'no'}`),
    ],
    ['phone', 'phone', venue.phone],
    ['website', 'globe', venue.website?.replace(/^https?:\/\/(www\.)?|\/$/g, '') ?? null],
    ['cuisines', 'tag', venue.factSources.cuisines === 'diner' && cuisineNames(venue.cuisines)],
  ];
  const known = facts.filter(([, , words]) => words);
  if (known.length === 0) return null;
  return (
    <Card className="gap-2.5">
      <SectionTitle title={t('venue.facts.title')} />
      {known.map(([fact, icon, words]) => (
        <View key={fact} className="flex-row items-center gap-3">
          <Icon
            name={fact === 'wheelchair' && wheelchair !== 'yes' ? 'alert-circle' : icon}
            size={18}
            tone="ink-muted"
          />
          <View className="flex-1">
            <Text selectable variant="label" numberOfLines={2}>
              {words}
            </Text>
            <Text variant="caption">{sourceWords(venue, fact)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
