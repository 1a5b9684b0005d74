import { api, WANT_TO_TRY, type VenueCard } from '@food/core';
import { useState, type ReactElement } from 'react';
import { VenueRow } from '@/components/match/VenueRow';
import {
  EmptyState,
  LinkButton,
  Loaded,
  MoreFooter,
  Pill,
  PillRow,
  Sheet,
} from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { listTitle } from '@/lib/lists';

interface Props {
  visible: boolean;
  onClose: () => void;
  onPick: (venue: VenueCard) => void;
}

function Entries({ id, onPick }: Pick<Props, 'onPick'> & { id: string }): ReactElement {
  const entries = usePages(api.listEntries, { params: { id } });
  const venues = entries.items.flatMap(({ venue }) => (venue && !venue.closedDown ? venue : []));
  return (
    <>
      <Loaded read={entries}>
        {() =>
          venues.length === 0 && !entries.hasMore ? (
            <EmptyState
              icon="bookmark"
              title={t('tables.lists.empty')}
              hint={t('tables.lists.emptyHint')}
            />
          ) : (
            venues.map((venue) => (
              <VenueRow key={venue.id} venue={venue} onPress={() => onPick(venue)} />
            ))
          )
        }
      </Loaded>
      {entries.hasMore && !entries.loadingMore && !entries.moreError && (
        <LinkButton label={t('tables.invite.more')} onPress={entries.loadMore} />
      )}
      <MoreFooter pages={entries} />
    </>
  );
}

function Lists({ onPick }: Pick<Props, 'onPick'>): ReactElement {
  const lists = usePages(api.ownLists, {});
  const [chosen, setChosen] = useState<string>(WANT_TO_TRY);
  return (
    <Loaded read={lists}>
      {(all) => (
        <>
          <PillRow single label={t('tables.places.fromLists')}>
            {all.map((list) => (
              <Pill
                key={list.id}
                label={listTitle(list)}
                selected={list.id === chosen}
                onPress={() => setChosen(list.id)}
              />
            ))}
            {lists.hasMore && <Pill label={t('tables.invite.more')} onPress={lists.loadMore} />}
          </PillRow>
          <Entries id={chosen} onPick={onPick} />
        </>
      )}
    </Loaded>
  );
}

/** The table learns of the place alone, and nothing of the list or its notes. */
export function FromLists({ onPick, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet} title={t('tables.places.fromLists')}>
      <Lists onPick={onPick} />
    </Sheet>
  );
}
