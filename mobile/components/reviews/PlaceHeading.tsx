import type { DishRef, VenueRef } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { Text, Touch } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { useNav } from '@/lib/navigation';

interface Props {
  venue: VenueRef;
  dish: DishRef | null;
  when: string;
}

/** What a review or a rating is of, with the viewer's match. */
export function PlaceHeading({ venue, dish, when }: Props): ReactElement {
  const nav = useNav();
  const subject = dish ?? venue;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Touch
        role="link"
        onPress={() => nav.push(dish ? 'Dish' : 'Venue', { id: subject.id })}
        className="min-h-11 min-w-[55%] flex-1 justify-center"
      >
        <Text variant="name" numberOfLines={2}>
          {subject.name}
        </Text>
        <Text variant="caption">{joinFacts(dish && venue.name, when)}</Text>
        <FitNote item={subject} />
      </Touch>
      {dish ? <MatchBadge dish={dish} /> : <MatchBadge venue={venue} />}
    </View>
  );
}
