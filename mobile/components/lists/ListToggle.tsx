import { WANT_TO_TRY } from '@food/core';
import type { ReactElement } from 'react';
import { Card, Text, ToggleRow, Touch } from '@/components/shared';
import { t } from '@/lib/i18n';
import { listTitle, putOnList, takeOffList, type NamedList, type Place } from '@/lib/lists';
import { useWaitingEntries } from '@/lib/outbox/listChanges';
import type { NoteSubject } from './NoteSheet';

interface Props {
  /** Without a note while it is not known. */
  list: NamedList & { holds: boolean; note: string | undefined };
  venue: Place;
  onNote: (subject: NoteSubject) => void;
}

/** Puts a venue on one list or takes it off, and leads to its note there. */
export function ListToggle({ list, venue, onNote }: Props): ReactElement {
  const waiting = useWaitingEntries(list.id).get(venue.id);
  const holds = waiting?.saved ?? list.holds;
  const note = waiting?.note ?? list.note;
  const name = listTitle(list);
  return (
    <Card padded={false} className="px-4 py-1">
      <ToggleRow
        icon={list.id === WANT_TO_TRY ? 'bookmark' : 'list'}
        label={name}
        value={holds}
        onChange={(on) => void (on ? putOnList : takeOffList)(list, venue)}
      />
      {holds && note !== undefined && (
        <Touch
          label={
            note
              ? t('profile.list.noteLabel', { note, name })
              : t('profile.list.addNoteLabel', { name })
          }
          className="min-h-11 justify-center border-t border-line py-2"
          onPress={() => onNote({ list, place: venue, note })}
        >
          <Text tone={note ? undefined : 'brand'} numberOfLines={3}>
            {note ? t('profile.list.quote', { note }) : t('profile.list.addNote')}
          </Text>
        </Touch>
      )}
    </Card>
  );
}
