import { api, LIST_NOTE } from '@food/core';
import { useState, type ReactElement } from 'react';
import { TextSheet } from '@/components/shared';
import type { ApiError } from '@/lib/api';
import { t } from '@/lib/i18n';
import type { NamedList, Place } from '@/lib/lists';
import { publish } from '@/lib/outbox';

export interface NoteSubject {
  list: NamedList;
  place: Place;
  note: string;
}

type Props = NoteSubject & { visible: boolean; onClose: () => void };

export function NoteSheet({ list, place, note, visible, onClose }: Props): ReactElement {
  const [pending, setPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const save = async (text: string): Promise<boolean> => {
    setPending(true);
    const input = {
      params: { id: list.id, venueId: place.id },
      body: { note: text, restore: true },
    };
    const outcome = await publish(api.saveEntry, input, { title: place.name });
    setPending(false);
    if (outcome.status === 'refused') setError(outcome.error);
    return outcome.status !== 'refused';
  };
  return (
    <TextSheet
      visible={visible}
      onClose={onClose}
      title={t('lists.note.title', { name: place.name })}
      field={{ label: t('lists.note.label'), hint: t('lists.note.hint'), limit: LIST_NOTE }}
      saved={note}
      saveLabel={t('profile.recommend.save')}
      write={{ pending, error, reset: () => setError(null) }}
      onSave={save}
    />
  );
}
