import { api, type VenueRef } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { afterOverlays, Button, Loaded, Sheet, Skeleton, Text } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { usePosition } from '@/lib/position';
import { DishReasons } from './DishReasons';
import { leaveOut } from './notForMe';
import { VenueReasons } from './VenueReasons';

export interface WhyTarget {
  kind: 'venue' | 'dish';
  item: VenueRef;
}

interface Props {
  target: WhyTarget;
  visible: boolean;
  onClose: () => void;
  onClosed: () => void;
}

const skeleton = (
  <>
    <Skeleton className="h-16 rounded-control" />
    <Skeleton className="h-52 rounded-control" />
  </>
);

/** It shares its read with the Venue or Dish screen, so there it opens at once. */
export function WhySheet({ target: { kind, item }, ...sheet }: Props): ReactElement {
  const nav = useNav();
  const input = { params: { id: item.id }, query: { ...usePosition() } };
  const venue = useRead(api.getVenue, input, { enabled: kind === 'venue' });
  const dish = useRead(api.getDish, input, { enabled: kind === 'dish' });
  const { percent } = (venue.data ?? dish.data ?? item).match;
  const leaveFor = (go: () => void): void => {
    sheet.onClose();
    afterOverlays(go);
  };
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('match.why.adjust')}
        onPress={() => leaveFor(() => nav.navigate('TasteSetup'))}
        className="grow"
      />
      {venue.data?.leftOut === false && (
        <Button
          variant="secondary"
          icon="eye-off"
          label={t('taste.leftOut.action')}
          onPress={() => leaveFor(() => void leaveOut(item))}
          className="grow"
        />
      )}
    </View>
  );
  return (
    <Sheet
      {...sheet}
      title={percent === null ? t('match.why.noDataTitle') : t('match.why.title', { percent })}
      footer={percent !== null && footer}
    >
      <Text tone="ink-muted" numberOfLines={2} className="-mt-1">
        {item.name}
      </Text>
      {kind === 'venue' ? (
        <Loaded read={venue} skeleton={skeleton}>
          {(data) => data.why && <VenueReasons venue={data} why={data.why} />}
        </Loaded>
      ) : (
        <Loaded read={dish} skeleton={skeleton}>
          {(data) => (
            <DishReasons
              dish={data}
              onReview={() =>
                leaveFor(() =>
                  nav.navigate('WriteReview', { venueId: data.venueId, dishId: data.id }),
                )
              }
            />
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
