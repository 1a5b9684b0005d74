import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Linking, View } from 'react-native';
import { Button, ListRow, Notice, Sheet } from '@/components/shared';
import { t } from '@/lib/i18n';
import { choosePhotos, type LocalPhoto, type PhotoSource } from '@/lib/photos/choose';
import { colors } from '@/lib/theme';
import { showToast } from '@/stores/toast';

interface Props {
  visible: boolean;
  onClose: () => void;
  /** Called with at least one photo. */
  onChoose: (photos: LocalPhoto[]) => void;
  limit?: number;
  /** Crops to a square, as for an avatar. */
  square?: boolean;
}

const ICONS = { library: 'image', camera: 'camera' } as const;

/** It stays open under the system's picker, so that a refusal is explained where it happened. */
export function PhotoSourceSheet({
  visible,
  onClose,
  onChoose,
  limit = 1,
  square,
}: Props): ReactElement {
  const [busy, setBusy] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<{ message: string; denied: boolean } | null>(null);

  const choose = async (source: PhotoSource): Promise<void> => {
    if (busy) return;
    setFailure(null);
    setBusy(source);
    const { photos, problem } = await choosePhotos(source, { limit, square });
    setBusy(null);
    const denied = problem === 'denied';
    const message = denied
      ? t(`posts.photos.denied.${source}`)
      : problem && t(`posts.photos.problem.${problem}`, { count: limit });
    if (photos.length === 0) {
      if (message) setFailure({ message, denied });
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
        {(['library', 'camera'] as const).map((source) => (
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
