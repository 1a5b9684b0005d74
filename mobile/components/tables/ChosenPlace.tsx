import { api, type DiningTable, type VenueCard } from '@food/core';
import { isFuture } from 'date-fns/isFuture';
import type { ReactElement } from 'react';
import { capitalised } from '@/components/match/words';
import { Button, Card, ListRow, Loaded, Skeleton, Text } from '@/components/shared';
import { GettingThere } from '@/components/venue/GettingThere';
import { useRead } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { Thumbnail } from './PlaceCards';
import { whenWords } from './words';

/** The host's choice: how to get there, and once the time has come, Log a meal. */
export function ChosenPlace({
  table,
  venue,
}: {
  table: DiningTable;
  venue: VenueCard;
}): ReactElement {
  const nav = useNav();
  const { id } = venue;
  const { at } = table;
  const detail = useRead(api.getVenue, { params: { id } });
  return (
    <Card className="gap-1 border-2 border-leaf">
      <Text variant="section">{t('tables.chosen.title')}</Text>
      <ListRow
        title={venue.name}
        hint={joinFacts(
          venue.closedDown && t('venue.closedDown'),
          at && capitalised(whenWords(at)),
          detail.data?.address,
          venue.city,
        )}
        leading={<Thumbnail venue={venue} />}
        onPress={() => nav.push('Venue', { id })}
      />
      <Loaded read={detail} skeleton={<Skeleton className="mt-1.5 h-[52px] rounded-control" />}>
        {(loaded) => <GettingThere venue={loaded} />}
      </Loaded>
      {!(at && isFuture(at)) && (
        <Button
          variant="mint"
          icon="edit-3"
          label={t('tables.chosen.logMeal')}
          onPress={() => nav.push('Meal', { venueId: id })}
          className="mt-1"
        />
      )}
    </Card>
  );
}
