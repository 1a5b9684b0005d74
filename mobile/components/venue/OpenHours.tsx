import type { VenueCard, VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isOutdated, OpenLine } from '@/components/match/OpenLine';
import { Icon, Text, Touch } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { sourceWords } from './sources';
import { WeekHours } from '@/components/match/WeekHours';

/** Whether it is open, which unfolds into the week and its source. */
export function OpenHours({ venue }: { venue: VenueCard & Partial<VenueDetail> }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  if (!venue.week) return <OpenLine large venue={venue} />;
  return (
    <View>
      <Touch
        aria-expanded={unfolded}
        accessibilityHint={t('venue.hours.title')}
        onPress={() => setUnfolded(!unfolded)}
        className="-my-2.5 min-h-11 flex-row items-center gap-2"
      >
        {isOutdated(venue) ? (
          <Text>{t('venue.hours.title')}</Text>
        ) : (
          <OpenLine large venue={venue} />
        )}
        <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={16} tone="ink-muted" />
      </Touch>
      {unfolded && (
        <View className="mt-2.5 gap-2 rounded-control bg-page p-3">
          <WeekHours week={venue.week} />
          <Text variant="caption">
            {joinFacts(
              sourceWords(venue, 'hours'),
              t('venue.hours.localTime', { city: venue.city }),
            )}
          </Text>
        </View>
      )}
    </View>
  );
}
