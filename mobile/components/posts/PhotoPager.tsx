import type { Photo as PostPhoto } from '@food/core';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { OpenedPhoto, Pager, Photo, Touch } from '@/components/shared';
import { Enlarge } from '@/components/shared/Enlarge';
import { t } from '@/lib/i18n';

const WIDEST = 16 / 9;
/** A feed crops tall photos, so that a post fits on one screen. */
const TALLEST = { feed: 1, detail: 3 / 4 };

interface Props {
  photos: PostPhoto[];
  /** In a feed: a tap on a photo opens the post. */
  opens?: { label: string; onPress: () => void };
}

/** A post's photos, in a frame shaped like the first. */
export function PhotoPager({ photos, opens }: Props): ReactElement {
  const first = photos[0] ?? { width: 1, height: 1 };
  const aspectRatio = Math.min(
    WIDEST,
    Math.max(TALLEST[opens ? 'feed' : 'detail'], first.width / first.height),
  );

  const page = ({ path, blurhash }: PostPhoto, frame: ViewStyle, index: number): ReactElement => {
    if (opens) {
      return (
        <Touch role="link" {...opens}>
          <Photo path={path} blurhash={blurhash} style={frame} />
        </Touch>
      );
    }
    const label = t('posts.viewer.open', { number: index + 1, count: photos.length });
    return (
      <Enlarge label={label} path={path} among={photos.map((photo) => photo.path)}>
        <OpenedPhoto path={path} blurhash={blurhash} fit="contain" style={frame} />
      </Enlarge>
    );
  };

  return <Pager items={photos} page={page} style={{ aspectRatio }} linked={Boolean(opens)} />;
}
