import { api, type PlacedRating } from '@food/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, EmptyState, PagedList, Stars } from '@/components/shared';
import { usePages } from '@/lib/api';
import { formatAgo } from '@/lib/format';
import { t } from '@/lib/i18n';
import { openTab } from '@/lib/navigation';
import { PlaceHeading } from './PlaceHeading';
import { RateSheet } from './RateSheet';
import { SplitFooter } from '@/components/shared/SplitFooter';
import type { Target } from './target';
import { NothingFound } from './useReviewSearch';

export function OwnRatings({ header, q }: { header: ReactNode; q: string }): ReactElement {
  const pages = usePages(api.ownRatings, { query: { q } }, { keepPrevious: true });
  // The sheet outlives its row, which leaves the list when the rating is removed.
  const [chosen, setChosen] = useState<Target | null>(null);
  const [open, setOpen] = useState(false);
  const change = ({ venue, dish }: PlacedRating): void => {
    setChosen({ venueId: venue.id, dishId: dish?.id, name: (dish ?? venue).name });
    setOpen(true);
  };
  return (
    <>
      <PagedList
        pages={pages}
        header={header}
        keyOf={(rating) => rating.id}
        renderItem={(rating) => (
          <Card padded={false}>
            <View className="gap-2 px-4 pb-4 pt-3">
              <PlaceHeading
                venue={rating.venue}
                dish={rating.dish}
                when={formatAgo(rating.createdAt)}
              />
              <Stars value={rating.stars} size={16} />
            </View>
            <SplitFooter
              actions={[
                { icon: 'star', label: t('reviews.rate.change'), onPress: () => change(rating) },
              ]}
            />
          </Card>
        )}
        empty={
          q ? (
            <NothingFound />
          ) : (
            <EmptyState
              icon="star"
              title={t('reviews.noRatings')}
              hint={t('reviews.diner.noRatingsHint')}
              action={{ label: t('reviews.diner.findPlace'), onPress: () => openTab('Home') }}
            />
          )
        }
      />
      {chosen && (
        <RateSheet
          key={chosen.dishId ?? chosen.venueId}
          target={chosen}
          visible={open}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
