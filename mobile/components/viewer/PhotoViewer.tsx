import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, LinkButton, Text } from '@/components/shared';
import { mediaUrl } from '@/lib/api/address';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { useViewerGestures } from './useViewerGestures';
import { FITTED, fitted, type Frame, type Zoom } from './zoom';

interface SlideProps {
  path: string;
  label: string;
  /** Its place in the row of photos. */
  index: number;
  inFront: boolean;
  frame: Frame;
  page: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  onShape: (aspectRatio: number) => void;
}

/** The list's smaller copy shows at once, and stays where the full one cannot be had. */
function Slide({
  path,
  label,
  index,
  inFront,
  frame,
  page,
  zoom,
  onShape,
}: SlideProps): ReactElement {
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = inFront ? zoom.get() : FITTED;
    const translateX = x + (index - page.get()) * frame.width;
    return { transform: [{ translateX }, { translateY: y }, { scale }] };
  });
  const image = {
    contentFit: 'contain',
    cachePolicy: 'memory-disk',
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <Animated.View aria-hidden={!inFront} style={[StyleSheet.absoluteFill, placed]}>
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        {state === 'loading' && (
          <ActivityIndicator color={colors.white} aria-label={t('common.loading')} />
        )}
        <Image {...image} source={{ uri: mediaUrl(path, 'card') }} accessibilityLabel="" />
        {state !== 'failed' && (
          <Image
            {...image}
            accessible
            accessibilityLabel={label}
            source={{ uri: mediaUrl(path, 'full') }}
            // By default it is decoded no larger than the screen, and blurs when magnified.
            allowDownscaling={false}
            onLoad={({ source }) => {
              setState('shown');
              onShape(source.width / source.height);
            }}
            onError={() => setState('failed')}
          />
        )}
      </View>
      {state === 'failed' && inFront && (
        <View role="alert" className="m-auto items-center rounded-control bg-black/80 px-5 pt-3">
          <Text tone="white">{t('posts.viewer.failed')}</Text>
          <LinkButton
            tone="white"
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => setState('loading')}
          />
        </View>
      )}
    </Animated.View>
  );
}

const CONTROL = { plain: true, tone: 'white', className: 'bg-black/60' } as const;

interface Props {
  paths: string[];
  start: number;
  onClose: () => void;
}

/** Photos at full size. A button does whatever a gesture does. */
export function PhotoViewer({ paths, start, onClose }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [index, setIndex] = useState(start);
  const [shapes, setShapes] = useState<Partial<Record<number, number>>>({});
  const count = paths.length;
  const shown = fitted(shapes[index], frame);
  const { gesture, page, zoom, magnified, turnTo, toggleZoom } = useViewerGestures({
    count,
    index,
    frame,
    shown,
    onTurn: setIndex,
    onClose,
  });

  return (
    <View
      className="flex-1 overflow-hidden bg-black"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width) setFrame({ width: layout.width, height: layout.height });
      }}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          {paths.map(
            (path, at) =>
              Math.abs(at - index) <= (frame.width > 1 ? 1 : 0) && (
                <Slide
                  key={at}
                  {...{ path, frame, page, zoom }}
                  index={at}
                  inFront={at === index}
                  label={t('posts.photos.numbered', { number: at + 1, count })}
                  onShape={(shape) => setShapes((known) => ({ ...known, [at]: shape }))}
                />
              ),
          )}
        </View>
      </GestureDetector>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 flex-row items-center justify-between"
        style={{ top: insets.top + 8 }}
      >
        <IconButton
          {...CONTROL}
          icon={magnified ? 'zoom-out' : 'zoom-in'}
          label={t(magnified ? 'posts.viewer.zoomOut' : 'posts.viewer.zoomIn')}
          onPress={toggleZoom}
        />
        <View className="rounded-full bg-black/60 px-4 py-2">
          <Text variant="section" level={1} tone="white" maxFontSizeMultiplier={1.4}>
            {t('posts.compose.photos')}
          </Text>
        </View>
        <IconButton {...CONTROL} icon="x" label={t('common.close')} onPress={onClose} />
      </View>
      {count > 1 && (
        <View
          className="absolute flex-row items-center gap-1 self-center rounded-full bg-black/60"
          style={{ bottom: insets.bottom + 16 }}
        >
          <IconButton
            plain
            tone="white"
            icon="chevron-left"
            label={t('common.pager.previous')}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text variant="label" tone="white" aria-live="polite">
            {t('common.pager.position', { number: index + 1, count })}
          </Text>
          <IconButton
            plain
            tone="white"
            icon="chevron-right"
            label={t('common.pager.next')}
            disabled={index === count - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      )}
    </View>
  );
}
