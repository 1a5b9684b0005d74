import type { Photo as PostPhoto } from '@food/core';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Photo, Tag, Touch } from '@/components/shared';
import { t } from '@/lib/i18n';

const WIDEST = 16 / 9;
/** A feed crops tall photos, so that a post fits on one screen. */
const TALLEST = { feed: 1, detail: 3 / 4 };

interface Props {
  photos: PostPhoto[];
  /** In a feed: a tap on a photo opens the post. */
  opens?: { label: string; onPress: () => void };
}

function Arrow({
  side,
  onPress,
}: {
  side: 'previous' | 'next';
  onPress: () => void;
}): ReactElement {
  return (
    <Touch
      label={t(`posts.photos.${side}`)}
      onPress={onPress}
      className={clsx(
        'absolute top-1/2 -mt-[22px] h-11 w-11 items-center justify-center',
        side === 'next' ? 'right-1' : 'left-1',
      )}
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-card/90">
        <Icon name={side === 'next' ? 'chevron-right' : 'chevron-left'} size={18} />
      </View>
    </Touch>
  );
}

/** A post's photos, one swipe apart, in a frame shaped like the first. */
export function PhotoPager({ photos, opens }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const count = photos.length;
  const first = photos[0] ?? { width: 1, height: 1 };
  const aspectRatio = Math.min(
    WIDEST,
    Math.max(TALLEST[opens ? 'feed' : 'detail'], first.width / first.height),
  );
  const frame = { width, height: width / aspectRatio };
  const turnTo = (index: number): void => scroller.current?.scrollTo({ x: index * width });

  const page = ({ path, blurhash }: PostPhoto, index: number): ReactElement => {
    // Only the next photo is fetched ahead.
    if (index > shown + 1) return <View key={path} style={frame} />;
    if (opens) {
      return (
        <Touch key={path} role="link" {...opens}>
          <Photo path={path} blurhash={blurhash} style={frame} />
        </Touch>
      );
    }
    // The grid has already fetched the thumbnail, which shows until the sharp one covers it.
    return (
      <Photo key={path} path={path} size="thumb" blurhash={blurhash} fit="contain" style={frame}>
        <Photo
          path={path}
          fit="contain"
          label={t('posts.photos.numbered', { number: index + 1, count })}
          style={[StyleSheet.absoluteFill, { backgroundColor: 'transparent' }]}
        />
      </Photo>
    );
  };

  return (
    <View
      className="bg-field"
      style={{ aspectRatio }}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        scrollEnabled={count > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setShown(Math.round(nativeEvent.contentOffset.x / width) || 0)
        }
        tabIndex={Platform.OS === 'web' && count > 1 && !opens ? 0 : undefined}
      >
        {photos.map(page)}
      </ScrollView>
      {count > 1 && (
        <Tag
          tone="grey"
          label={t('posts.photos.position', { number: shown + 1, count })}
          className="absolute right-3 top-3"
        />
      )}
      {!opens && shown > 0 && <Arrow side="previous" onPress={() => turnTo(shown - 1)} />}
      {!opens && shown < count - 1 && <Arrow side="next" onPress={() => turnTo(shown + 1)} />}
    </View>
  );
}
