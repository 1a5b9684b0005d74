import { api, MAX_PAGE_SIZE, venueCard, WANT_TO_TRY } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ListToggle } from '@/components/lists/ListToggle';
import { NewListSheet } from '@/components/lists/NameSheets';
import { NoteSheet, type NoteSubject } from '@/components/lists/NoteSheet';
import { Button, Loaded, PagedList, Screen, Text } from '@/components/shared';
import { usePages, usePreview, useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { putOnList, wantToTry, type Place } from '@/lib/lists';
import { useNav, useParams } from '@/lib/navigation';

function Choices({ venue }: { venue: Place & { wanted: boolean } }): ReactElement {
  const nav = useNav();
  const pages = usePages(api.ownLists, { query: { venueId: venue.id, limit: MAX_PAGE_SIZE } });
  const [naming, setNaming] = useState(false);
  const [noting, setNoting] = useState<NoteSubject & { visible: boolean }>();
  const onNote = (subject: NoteSubject): void => setNoting({ ...subject, visible: true });

  // Want to try stands without the server. A note that may be there is not offered for editing unseen.
  const stored = pages.items.find(({ id }) => id === WANT_TO_TRY);
  const first = { ...wantToTry(), holds: venue.wanted };
  const header = (
    <>
      <Text variant="heading" numberOfLines={2}>
        {venue.name}
      </Text>
      <ListToggle
        list={{ ...first, note: stored?.note ?? (venue.wanted ? undefined : '') }}
        venue={venue}
        onNote={onNote}
      />
    </>
  );
  const footer = (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('lists.named.create')}
        onPress={() => setNaming(true)}
      />
      <Button label={t('common.done')} onPress={() => nav.goBack()} />
    </>
  );
  return (
    <Screen scroll={false} title={t('lists.choose')} footer={footer}>
      <PagedList
        pages={{ ...pages, data: pages.data?.filter(({ id }) => id !== WANT_TO_TRY) }}
        keyOf={(list) => list.id}
        renderItem={(list) => <ListToggle list={list} venue={venue} onNote={onNote} />}
        header={header}
        empty={
          <Text tone="ink-muted" className="px-6 pt-4 text-center">
            {t('lists.named.none')}
          </Text>
        }
      />
      <NewListSheet
        visible={naming}
        onClose={() => setNaming(false)}
        onCreated={(list) => void putOnList(list, venue)}
      />
      {noting && <NoteSheet {...noting} onClose={() => setNoting({ ...noting, visible: false })} />}
    </Screen>
  );
}

/** Which of the diner's lists a venue is on, and with which note. */
export default function SaveVenueScreen(): ReactElement {
  const { id } = useParams('SaveVenue');
  const read = useRead(api.getVenue, { params: { id } });
  const seen = usePreview(venueCard, { id });
  const venue = read.data ?? (read.error?.temporary === false ? undefined : seen);
  if (venue) return <Choices venue={venue} />;
  return (
    <Screen title={t('lists.choose')}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
