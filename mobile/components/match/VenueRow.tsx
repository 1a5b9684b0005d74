import type { VenueCard } from '@food/core';
import type { ReactElement } from 'react';
import { Card, Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { MatchBadge } from './MatchBadge';
import { MatchRow, type RowOptions } from './MatchRow';
import { cuisineWords, distanceWords, starWords } from './words';

export function VenueRow({
  venue,
  detail,
  leading,
  onPress,
}: RowOptions & { venue: VenueCard }): ReactElement {
  const nav = useNav();
  const facts = joinFacts(
    cuisineWords(venue),
    distanceWords(venue) ?? venue.city,
    starWords(venue),
    venue.sample && t('common.sample'),
  );
  return (
    <Card padded={false} className="p-3">
      <MatchRow
        item={venue}
        photoPath={venue.photoPath}
        icon={venue.kind === 'cafe' ? 'coffee' : 'map-pin'}
        detail={detail ?? facts}
        leading={leading}
        onPress={onPress ?? (() => nav.push('Venue', { id: venue.id }))}
        badge={!onPress && <MatchBadge venue={venue} />}
      >
        {venue.bestDish && !onPress ? (
          <Text variant="tag" tone="brand" numberOfLines={1}>
            {t('match.facts.order', { dish: venue.bestDish.name })}
          </Text>
        ) : (
          !detail &&
          venue.avgRating === null && <Text variant="caption">{t('match.facts.noRatings')}</Text>
        )}
      </MatchRow>
    </Card>
  );
}
