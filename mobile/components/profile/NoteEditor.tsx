import { api } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showNote } from './listChanges';
import { NoteField } from './NoteField';

interface Props {
  venueId: string;
  text: string;
  /** `undefined` closes the editor. */
  onChange: (text: string | undefined) => void;
  autoFocus: boolean;
  onBlur: () => void;
}

/** It stays open until the server has the note, so a failure loses nothing. */
export function NoteEditor({ venueId, text, onChange, ...focus }: Props): ReactElement {
  const save = useWrite(api.recommend, {
    errors: 'form',
    optimistic: (_, cache) => showNote(cache, venueId, text.trim()),
  });
  const submit = async (): Promise<void> => {
    const { ok } = await save.run({ params: { venueId }, body: { note: text } });
    if (ok) onChange(undefined);
  };
  return (
    <View className="gap-2 px-3 pb-3">
      <NoteField
        {...focus}
        value={text}
        error={save.error?.message}
        onChangeText={(typed) => {
          save.reset();
          onChange(typed);
        }}
      />
      <View className="flex-row gap-2">
        <Button
          size="small"
          variant="secondary"
          className="flex-1"
          label={t('common.cancel')}
          onPress={() => onChange(undefined)}
        />
        <Button
          size="small"
          className="flex-1"
          label={t('profile.recommend.save')}
          busy={save.pending}
          onPress={() => void submit()}
        />
      </View>
    </View>
  );
}
