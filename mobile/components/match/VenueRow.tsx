import { artOf, type VenueCard } from '@food/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Card, Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { Bookmark } from './Bookmark';
import { MatchBadge } from './MatchBadge';
import { MatchRow, type RowOptions } from './MatchRow';
import { OpenLine } from './OpenLine';
import { priceSigns } from './price';
import { cuisineWords, distanceWords, starWords } from './words';
import { OrderLine } from './DietNotes';

interface Props extends RowOptions {
  venue: VenueCard;
  /** The diner whose list this is, whom a save remembers. */
  from?: string;
  /** A button beside the bookmark. */
  menu?: ReactNode;
  /** Beneath the row, in its card. */
  children?: ReactNode;
}

export function VenueRow({
  venue,
  detail,
  leading,
  onPress,
  from,
  menu,
  children,
}: Props): ReactElement {
  const nav = useNav();
  const facts = joinFacts(
    cuisineWords(venue),
    distanceWords(venue) ?? venue.city,
    priceSigns(venue),
    starWords(venue),
    venue.sample && t('common.sample'),
  );
  const corner = [<Bookmark key="bookmark" venue={venue} from={from} />];
  if (menu) corner.unshift(<Fragment key="menu">{menu}</Fragment>);
  return (
    <Card padded={false} className="p-3">
      <MatchRow
        item={venue}
        photoPath={venue.photoPath}
        art={artOf(venue)}
        detail={detail ?? facts}
        leading={leading}
        onPress={onPress ?? (() => nav.push('Venue', { id: venue.id }))}
        badge={!onPress && <MatchBadge venue={venue} />}
        badgeLow={!onPress}
        corner={onPress ? [] : corner}
      >
        {(!onPress || venue.closedDown) && <OpenLine venue={venue} />}
        {venue.bestDish && !onPress && !venue.closedDown ? (
          <OrderLine dish={venue.bestDish} />
        ) : (
          !detail &&
          venue.avgRating === null && <Text variant="caption">{t('match.facts.noRatings')}</Text>
        )}
      </MatchRow>
      {children}
    </Card>
  );
}
