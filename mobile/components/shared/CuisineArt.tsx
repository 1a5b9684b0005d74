import { artPath, artTint, type ArtName, type ArtTint } from '@food/core';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { serverAddress } from '@/lib/api/address';
import { Icon } from './Icon';

const GROUNDS: Record<ArtTint, string> = {
  sky: 'bg-sky',
  butter: 'bg-butter',
  peach: 'bg-peach',
  mint: 'bg-mint',
  blush: 'bg-blush',
};

interface Props {
  /** A cuisine, or `artOf(venue)`. */
  name: ArtName;
  /** The picture's side. `className` gives the tile its own size and shape. */
  size?: number;
  className?: string;
}

/** A cuisine's picture on its tint, where there is no photo. The words beside it say what it is. */
export function CuisineArt({ name, size = 32, className }: Props): ReactElement {
  const uri = serverAddress() + artPath(name);
  const [failed, setFailed] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center', GROUNDS[artTint(name)], className)}
    >
      {failed === uri ? (
        <Icon name="map-pin" size={size * 0.7} tone="ink-muted" />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          onError={() => setFailed(uri)}
          style={{ width: size, height: size }}
        />
      )}
    </View>
  );
}
