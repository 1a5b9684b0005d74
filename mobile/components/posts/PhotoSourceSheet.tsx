import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, Linking, View } from 'react-native';
import { Button, ListRow, Notice, Sheet } from '@/components/shared';
import { t } from '@/lib/i18n';
import {
  choosePhotos,
  interruptedChoice,
  preparePhotos,
  type LocalPhoto,
  type PhotoChoice,
  type PhotoWish,
} from '@/lib/photos/choose';
import { colors } from '@/lib/theme';
import { showToast } from '@/stores/toast';

interface Props extends PhotoWish {
  visible: boolean;
  onClose: () => void;
  /** Called with at least one photo. */
  onChoose: (photos: LocalPhoto[]) => void;
}

const ICONS = { library: 'image', camera: 'camera', interrupted: 'rotate-ccw' } as const;
type Source = keyof typeof ICONS;

function problemOf(
  { problem, leftOut = [] }: PhotoChoice,
  source: Source,
  limit: number,
): string | null {
  if (problem === 'denied')
    return t(`posts.photos.denied.${source === 'camera' ? source : 'library'}`);
  if (leftOut.length === 0)
    return problem && t(`posts.photos.problem.${problem}`, { count: limit });
  return t('posts.photos.problem.named', { count: leftOut.length, names: leftOut.join(', ') });
}

/** It stays open under the system's picker, so that a refusal is explained where it happened. */
export function PhotoSourceSheet({
  visible,
  onClose,
  onChoose,
  limit = 1,
  square,
}: Props): ReactElement {
  const [busy, setBusy] = useState<Source | null>(null);
  const [failure, setFailure] = useState<{ message: string; denied: boolean } | null>(null);
  const [interrupted, setInterrupted] = useState<ImagePickerAsset[]>([]);
  useEffect(() => {
    if (visible)
      void interruptedChoice().then((found) => found.length > 0 && setInterrupted(found));
  }, [visible]);
  const sources: Source[] = ['library', 'camera'];
  if (interrupted.length > 0) sources.unshift('interrupted');

  const choose = async (source: Source): Promise<void> => {
    if (busy) return;
    setFailure(null);
    setBusy(source);
    const choice = await (source === 'interrupted'
      ? preparePhotos(interrupted, { limit, square })
      : choosePhotos(source, { limit, square }));
    setBusy(null);
    if (source === 'interrupted') setInterrupted([]);
    const { photos, problem } = choice;
    const message = problemOf(choice, source, limit);
    if (photos.length === 0) {
      if (message) setFailure({ message, denied: problem === 'denied' });
      return;
    }
    onChoose(photos);
    onClose();
    if (message) showToast(message);
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={() => setFailure(null)}
      title={t('posts.photos.add', { count: limit })}
    >
      <View>
        {sources.map((source) => (
          <ListRow
            key={source}
            icon={ICONS[source]}
            title={t(`posts.photos.${source}`)}
            trailing={
              busy === source ? (
                <ActivityIndicator color={colors.brand} aria-label={t('posts.photos.preparing')} />
              ) : null
            }
            onPress={() => void choose(source)}
          />
        ))}
      </View>
      {failure && (
        <Notice tone="danger" icon="alert-circle">
          {failure.message}
        </Notice>
      )}
      {failure?.denied && (
        <Button
          variant="secondary"
          icon="settings"
          label={t('posts.photos.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Sheet>
  );
}
