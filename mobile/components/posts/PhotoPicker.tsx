import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionSheet, FieldNote, Icon, Text, Touch } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { LocalPhoto } from '@/lib/photos/choose';
import { DraggableTile, TILE_COLUMNS, TILE_GAP, tileCorner } from './DraggableTile';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';

interface Props<Item extends LocalPhoto> {
  label: string;
  photos: Item[];
  /** The photos that stay are the same objects, so what else they carry is kept. */
  onChange: (photos: (Item | LocalPhoto)[]) => void;
  limit: number;
  error?: string | null;
  /** The index of the photo that `error` is about. */
  refused?: number;
  /** For each photo, from 0 to 1, while they are being sent. */
  progress?: number[];
}

interface Move {
  from: number;
  to: number;
}

function moved<Item>(items: Item[], { from, to }: Move): Item[] {
  const others = items.filter((_, index) => index !== from);
  return [...others.slice(0, to), ...items.slice(from, from + 1), ...others.slice(to)];
}

/** Until the grid has been measured, its tiles are as on a common phone. */
const USUAL_WIDTH = 358;

export function PhotoPicker<Item extends LocalPhoto>({
  label,
  photos,
  onChange,
  limit,
  error,
  refused,
  progress,
}: Props<Item>): ReactElement {
  const [width, setWidth] = useState(USUAL_WIDTH);
  const [adding, setAdding] = useState(false);
  const [menu, setMenu] = useState({ index: 0, visible: false });
  const [drag, setDrag] = useState<Move | null>(null);

  const count = photos.length;
  const side = (width - TILE_GAP * (TILE_COLUMNS - 1)) / TILE_COLUMNS;
  const canAdd = count < limit && !progress;
  const lastCorner = tileCorner(canAdd ? count : Math.max(0, count - 1), side);
  const arranged = drag ? moved(photos, drag) : photos;
  const remove = (index: number): void => onChange(photos.filter((_, other) => other !== index));
  const moveTo = (to: number) => (): void => onChange(moved(photos, { from: menu.index, to }));

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between">
        <Text variant="label">{label}</Text>
        {limit > 1 && (
          <Text variant="caption">{t('common.counter', { length: count, max: limit })}</Text>
        )}
      </View>
      <View
        style={{ height: lastCorner.y + side }}
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
      >
        {photos.map((photo, index) => (
          <DraggableTile
            key={photo.uri}
            index={arranged.indexOf(photo)}
            count={count}
            side={side}
            enabled={count > 1 && !progress}
            onHover={(to) => setDrag((last) => (last?.to === to ? last : { from: index, to }))}
            onDrop={() => {
              if (drag && drag.to !== drag.from) onChange(arranged);
              setDrag(null);
            }}
          >
            <PhotoTile
              uri={photo.uri}
              number={arranged.indexOf(photo) + 1}
              count={count}
              progress={progress && (progress[index] ?? 0)}
              refused={index === refused}
              onPress={() => setMenu({ index, visible: true })}
              onRemove={() => remove(index)}
            />
          </DraggableTile>
        ))}
        {canAdd && (
          <Touch
            label={t('posts.photos.add', { count: limit })}
            onPress={() => setAdding(true)}
            className={clsx(
              'absolute items-center justify-center gap-1.5 rounded-control border-2 border-dashed bg-field p-1',
              error ? 'border-danger' : 'border-outline',
            )}
            style={{
              left: lastCorner.x,
              top: lastCorner.y,
              width: count === 0 && limit > 1 ? width : side,
              height: side,
            }}
          >
            <Icon name="camera" size={26} tone="brand" />
            <Text variant="label" tone="brand" className="text-center" maxFontSizeMultiplier={1.15}>
              {t('posts.photos.add', { count: limit })}
            </Text>
          </Touch>
        )}
      </View>
      <FieldNote error={error} hint={count > 1 ? t('posts.photos.hint') : undefined} />
      <PhotoSourceSheet
        visible={adding}
        limit={Math.max(1, limit - count)}
        onClose={() => setAdding(false)}
        onChoose={(chosen) => onChange([...photos, ...chosen])}
      />
      <ActionSheet
        visible={menu.visible}
        onClose={() => setMenu({ ...menu, visible: false })}
        title={t('posts.photos.numbered', { number: menu.index + 1, count })}
        actions={[
          menu.index > 0 && {
            icon: 'star',
            label: t('posts.photos.makeCover'),
            onPress: moveTo(0),
          },
          menu.index > 1 && {
            icon: 'arrow-left',
            label: t('posts.photos.earlier'),
            onPress: moveTo(menu.index - 1),
          },
          menu.index < count - 1 && {
            icon: 'arrow-right',
            label: t('posts.photos.later'),
            onPress: moveTo(menu.index + 1),
          },
          {
            icon: 'trash-2',
            label: t('common.remove'),
            danger: true,
            onPress: () => remove(menu.index),
          },
        ]}
      />
    </View>
  );
}
