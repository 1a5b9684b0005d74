import { api, GOOD_MATCH, type Sent, type VenueCard, type VenueRef } from '@food/core';
import type { ReactElement } from 'react';
import { TryRail } from '@/components/guide/TryRail';
import { RailSkeleton } from '@/components/shared/Rail';
import { useRead } from '@/lib/api';
import { DishRail } from './DishRail';
import { PlaceRail } from './PlaceRail';

const RAIL_LENGTH = 12;

const isGood = ({ match }: VenueRef): boolean => (match.percent ?? 0) >= GOOD_MATCH;

/** Whether the list puts an estimate above any of these places. */
function buries(list: VenueCard[], places: VenueCard[]): boolean {
  const firstEstimate = list.findIndex(({ match }) => match.estimate);
  if (firstEstimate < 0) return false;
  const leading = list.slice(0, firstEstimate);
  return places.some((place) => !leading.some(({ id }) => id === place.id));
}

interface Props {
  query: Omit<NonNullable<Sent<typeof api.dishesForYou>['query']>, 'limit'>;
  enabled: boolean;
  tastedOnly: boolean;
  /** The list beneath the rails, once it has loaded. */
  list: VenueCard[] | undefined;
}

/**
 * At most two rails, so that the list starts on the first screen. Tasted places that the list
 * buries always get one. The other goes to whichever has more that suits the diner.
 */
export function HomeRails({ query: chosen, enabled, tastedOnly, list }: Props): ReactElement {
  const query = { ...chosen, sort: undefined, limit: RAIL_LENGTH };
  const withEstimates = enabled && !tastedOnly;
  const dishes = useRead(api.dishesForYou, { query }, { enabled });
  const toTry = useRead(api.worthATry, { query }, { enabled: withEstimates });
  const mayBury = withEstimates && Boolean(list?.some(({ match }) => match.estimate));
  const tasted = useRead(
    api.forYou,
    { query: { ...query, tastedOnly: true } },
    { enabled: mayBury },
  );
  if (!list || dishes.loading || (withEstimates && toTry.loading) || (mayBury && tasted.loading)) {
    return <RailSkeleton />;
  }

  const places = tasted.data?.items.filter(isGood) ?? [];
  const placesShown = mayBury && buries(list, places);
  const goodDishes = dishes.data?.items.filter(isGood).length ?? 0;
  const closeToTry = toTry.data?.items.filter(({ close }) => close).length ?? 0;
  const crowded = placesShown && [dishes, toTry].every(({ data }) => data?.items.length);
  const dropped = crowded && (closeToTry > goodDishes ? 'dishes' : 'toTry');
  return (
    <>
      {(placesShown || (mayBury && tasted.error)) && (
        <PlaceRail read={{ ...tasted, data: tasted.data && { items: places } }} />
      )}
      {dropped !== 'dishes' && <DishRail read={dishes} />}
      {dropped !== 'toTry' && withEstimates && (
        <TryRail read={toTry} low={placesShown || Boolean(dishes.data?.items.length)} />
      )}
    </>
  );
}
