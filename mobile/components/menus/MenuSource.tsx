import { api, type MenuPreview } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Button, Card, Field, FormProblem, Screen, Text } from '@/components/shared';
import { ApiError } from '@/lib/api';
import { call } from '@/lib/api/client';
import { chooseFile } from '@/lib/chooseFile';
import { t } from '@/lib/i18n';

interface Props {
  venueId: string;
  text: string;
  onChangeText: (text: string) => void;
  onRead: (preview: MenuPreview) => void;
}

/** The first step: pasted text or a file, sent to be read. */
export function MenuSource({ venueId, text, onChangeText, onRead }: Props): ReactElement {
  const [reading, setReading] = useState<'text' | 'file' | null>(null);
  const [problem, setProblem] = useState<string>();

  const read = async (source: 'text' | 'file', file: string | Uint8Array): Promise<void> => {
    setProblem(undefined);
    setReading(source);
    try {
      onRead(await call(api.previewMenu, { params: { id: venueId }, file }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setProblem(error.status === 0 ? t('offline.errors.needsConnection') : error.message);
    } finally {
      setReading(null);
    }
  };
  const choose = async (): Promise<void> => {
    const chosen = await chooseFile(api.previewMenu.file);
    if (!chosen) return;
    if ('problem' in chosen) setProblem(chosen.problem);
    else await read('file', chosen.bytes);
  };

  return (
    <Screen
      title={t('owners.menu.title')}
      footer={
        <>
          <FormProblem form={{ problem }} />
          <Button
            label={t('owners.menu.read')}
            disabled={text.trim() === '' || reading !== null}
            busy={reading === 'text'}
            onPress={() => void read('text', text)}
          />
        </>
      }
    >
      <Card>
        <Field
          multiline
          numberOfLines={9}
          autoCorrect={false}
          label={t('owners.menu.paste')}
          placeholder={t('owners.menu.example')}
          hint={t('owners.menu.pasteHint')}
          value={text}
          onChangeText={(changed) => {
            setProblem(undefined);
            onChangeText(changed);
          }}
        />
      </Card>
      <Card className="gap-2">
        <Button
          variant="secondary"
          icon="file-text"
          label={t('owners.menu.choose')}
          disabled={reading !== null}
          busy={reading === 'file'}
          onPress={() => void choose()}
        />
        <Text variant="caption">{t('owners.menu.chooseHint')}</Text>
      </Card>
    </Screen>
  );
}
