import type { DishRef, VenueRef } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DISH_ICON } from '@/components/match/DishRow';
import { BadgeLine, FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { IconTile, Text, Touch } from '@/components/shared';
import { useNav } from '@/lib/navigation';
import { useCramped } from '@/lib/useCramped';

type Props = { venue: VenueRef; dish?: undefined } | { dish: DishRef; venue?: undefined };

/** The venue or dish that a post is about, with the viewer's match. */
export function Subject(subject: Props): ReactElement {
  const nav = useNav();
  const item = subject.venue ?? subject.dish;
  const cramped = useCramped();
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Touch
          role="link"
          onPress={() => nav.push(subject.venue ? 'Venue' : 'Dish', { id: item.id })}
          className="min-h-11 flex-1 flex-row items-center gap-2.5 py-1"
        >
          <IconTile icon={subject.venue ? 'map-pin' : DISH_ICON} size={36} />
          <View className="flex-1">
            <Text variant="name" numberOfLines={2}>
              {item.name}
            </Text>
            {!cramped && <FitNote item={item} />}
          </View>
        </Touch>
        {!cramped && <MatchBadge {...subject} className="max-w-[40%]" />}
      </View>
      {cramped && (
        <BadgeLine item={item}>
          <MatchBadge {...subject} />
        </BadgeLine>
      )}
    </View>
  );
}
