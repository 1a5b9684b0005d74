import type { PhotoSize } from '@food/core';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Sheet, Touch } from '@/components/shared';
import { authHeaders, mediaUrl } from '@/lib/api';
import { t } from '@/lib/i18n';
import { saveFile } from '@/lib/saveFile';
import { showToast } from '@/stores/toast';

// A proof, or a hidden item's photo, is read with the moderator's token and never cached.

async function download(path: string): Promise<void> {
  const response = await fetch(mediaUrl(path, 'full'), { headers: authHeaders() });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (path.endsWith('.pdf')) await saveFile('proof.pdf', 'application/pdf', bytes);
  else await saveFile('photo.webp', 'image/webp', bytes);
}

export function SaveButton({ path, label }: { path: string; label: string }): ReactElement {
  const [busy, setBusy] = useState(false);
  const save = async (): Promise<void> => {
    setBusy(true);
    await download(path).catch(() => showToast(t('moderation.evidence.failed')));
    setBusy(false);
  };
  return (
    <Button
      size="small"
      variant="mint"
      icon="download"
      label={label}
      busy={busy}
      onPress={() => void save()}
    />
  );
}

function GuardedImage({ path, size }: { path: string; size: PhotoSize }): ReactElement {
  const [failed, setFailed] = useState(false);
  if (failed) return <Icon name="image" size={22} tone="outline" />;
  return (
    <Image
      source={{ uri: mediaUrl(path, size), headers: authHeaders() }}
      cachePolicy="none"
      contentFit={size === 'full' ? 'contain' : 'cover'}
      accessibilityLabel=""
      onError={() => setFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Exhibit({ path, label }: { path: string; label: string }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch
        label={label}
        onPress={() => setOpen(true)}
        className="h-24 w-24 items-center justify-center overflow-hidden rounded-control bg-field"
      >
        <GuardedImage path={path} size="thumb" />
      </Touch>
      <Sheet
        scroll={false}
        visible={open}
        onClose={() => setOpen(false)}
        title={label}
        footer={<SaveButton path={path} label={t('moderation.evidence.save')} />}
      >
        <View className="flex-1 items-center justify-center overflow-hidden rounded-control bg-field">
          <GuardedImage path={path} size="full" />
        </View>
      </Sheet>
    </>
  );
}

/** Thumbnails, each of which opens whole. */
export function Evidence({ paths, name }: { paths: string[]; name: string }): ReactElement | null {
  if (paths.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {paths.map((path, index) => (
        <Exhibit key={path} path={path} label={paths.length > 1 ? `${name} ${index + 1}` : name} />
      ))}
    </View>
  );
}
