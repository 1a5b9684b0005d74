import { api, MAX_IMPORT_BYTES, MAX_IMPORT_PLACES } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CityPicker } from '@/components/match/CityPicker';
import { Button, Card, Field, FieldNote, Screen, Text } from '@/components/shared';
import { ChoiceField } from '@/components/shared/ChoiceField';
import { ApiError } from '@/lib/api';
import { call } from '@/lib/api/client';
import { chooseFile } from '@/lib/chooseFile';
import { t } from '@/lib/i18n';
import type { Preview } from './importPlan';

export interface SourceDraft {
  text: string;
  city: { id: string; name: string } | null;
}

interface Props {
  draft: SourceDraft;
  onChange: (draft: SourceDraft) => void;
  onRead: (preview: Preview) => void;
}

type Source = 'file' | 'text';

export function ImportSource({ draft, onChange, onRead }: Props): ReactElement {
  const { text, city } = draft;
  const [picking, setPicking] = useState(false);
  const [reading, setReading] = useState<Source | null>(null);
  const [problems, setProblems] = useState<Partial<Record<Source, string>>>({});

  const read = async (source: Source, file: Uint8Array | string): Promise<void> => {
    setProblems({});
    setReading(source);
    await call(api.previewImport, { file, query: { cityId: city?.id } }).then(
      onRead,
      (error: unknown) => {
        const answered = error instanceof ApiError && error.status !== 0;
        setProblems({ [source]: answered ? error.message : t('offline.errors.needsConnection') });
      },
    );
    setReading(null);
  };
  const readFile = async (): Promise<void> => {
    const chosen = await chooseFile(api.previewImport.file);
    if (chosen && 'problem' in chosen) setProblems({ file: chosen.problem });
    else if (chosen) await read('file', chosen.bytes);
  };

  const footer = (
    <Button
      label={t('lists.sharing.import.read')}
      disabled={text.trim() === '' || reading === 'file'}
      busy={reading === 'text'}
      onPress={() => void read('text', text)}
    />
  );
  return (
    <Screen title={t('lists.sharing.import.title')} footer={footer}>
      <View className="gap-1.5">
        <ChoiceField
          label={t('lists.sharing.import.city')}
          icon="map-pin"
          chosen={city?.name}
          placeholder={t('lists.sharing.import.anyCity')}
          onPress={() => setPicking(true)}
        />
        <FieldNote hint={t('lists.sharing.import.cityHint')} />
      </View>
      <Card className="gap-3">
        <Text variant="section">{t('lists.sharing.import.fileTitle')}</Text>
        <Text>
          {t('lists.sharing.import.fileHint', {
            places: MAX_IMPORT_PLACES.toLocaleString('en'),
            megabytes: MAX_IMPORT_BYTES / 2 ** 20,
          })}
        </Text>
        <Button
          variant="mint"
          icon="file-text"
          label={t('lists.sharing.import.choose')}
          disabled={reading === 'text'}
          busy={reading === 'file'}
          onPress={() => void readFile()}
        />
        <FieldNote error={problems.file} />
      </Card>
      <Card className="gap-3">
        <Text variant="section">{t('lists.sharing.import.pasteTitle')}</Text>
        <Field
          multiline
          label={t('lists.sharing.import.paste')}
          placeholder={t('lists.sharing.import.pasteExample')}
          autoCorrect={false}
          value={text}
          onChangeText={(typed) => onChange({ city, text: typed })}
          error={problems.text}
        />
      </Card>
      <CityPicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={(picked) => onChange({ text, city: picked })}
      />
    </Screen>
  );
}
