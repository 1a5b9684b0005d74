import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/shared';
import { PhotoViewer } from '@/components/viewer/PhotoViewer';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';

/** A link can name anything, and only a photo's address may be asked for. */
const PHOTO_PATH = /^photos\/[\w-]+$/;

export default function PhotosScreen(): ReactElement {
  const nav = useNav();
  const { paths = '', start } = useParams('Photos');
  const photos = paths.split(',').filter((path) => PHOTO_PATH.test(path));
  const title = t('posts.compose.photos');
  // A swipe to the right shows the photo before, and must not be taken for Back.
  useEffect(() => nav.setOptions({ title, gestureEnabled: false }), [nav, title]);

  if (photos.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState icon="image" title={t('posts.viewer.none')} />
      </Screen>
    );
  }
  return (
    <>
      <StatusBar style="light" />
      <PhotoViewer
        paths={photos}
        start={Math.max(0, photos.indexOf(start ?? ''))}
        onClose={() => nav.goBack()}
      />
    </>
  );
}
