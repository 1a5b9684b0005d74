import { api } from '@food/core';
import { useRef, useState, type ReactElement } from 'react';
import { Button, LinkButton, Loaded, Sheet, Skeleton } from '@/components/shared';
import { useRead, useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import { removeEntry } from './listChanges';
import { NoteField } from './NoteField';

interface Props {
  venue: { id: string; name: string };
  visible: boolean;
  onClose: () => void;
}

/** Adds a venue to one's recommendations, or changes or removes the entry that it has. */
export function RecommendSheet({ venue, visible, onClose }: Props): ReactElement {
  const params = { venueId: venue.id };
  const own = useRead(api.ownRecommendation, { params }, { enabled: visible });
  const save = useWrite(api.recommend, { errors: 'form' });
  // What was typed outlasts a closed sheet.
  const [typed, setTyped] = useState<Record<string, string | undefined>>({});
  const finished = useRef(false);
  const note = typed[venue.id] ?? own.data?.note ?? '';
  const saved = own.data?.saved;

  const type = (text: string | undefined): void => {
    setTyped({ ...typed, [venue.id]: text });
    save.reset();
  };
  const submit = async (): Promise<void> => {
    const result = await save.run({ params, body: { note } });
    if (!result.ok) return;
    finished.current = true;
    if (!result.answer.earned)
      showToast(t(saved ? 'profile.recommend.saved' : 'profile.recommend.added'));
    onClose();
  };
  const remove = (): void => {
    finished.current = true;
    onClose();
    void removeEntry(venue);
  };

  const buttons = (
    <>
      <Button
        label={t(saved ? 'profile.recommend.save' : 'profile.recommend.add')}
        busy={save.pending}
        onPress={() => void submit()}
      />
      {saved && <LinkButton tone="danger" label={t('profile.recommend.remove')} onPress={remove} />}
    </>
  );
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={() => {
        save.reset();
        if (finished.current) type(undefined);
        finished.current = false;
      }}
      title={t(saved ? 'profile.recommend.titleSaved' : 'profile.recommend.title', {
        name: venue.name,
      })}
      footer={own.data && buttons}
    >
      <Loaded read={own} skeleton={<Skeleton className="h-56 rounded-control" />}>
        {() => (
          <NoteField
            value={note}
            onChangeText={type}
            hint={t('profile.recommend.hint')}
            error={save.error?.message}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
