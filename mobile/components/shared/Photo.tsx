import type { PhotoSize } from '@food/core';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { mediaUrl } from '@/lib/api/address';
import { Icon, type IconName } from './Icon';

const COVERING: ViewStyle = { position: 'absolute', inset: 0, backgroundColor: 'transparent' };

interface Props {
  /** A media path. Without one, or a `uri`, a mint tile stands in. */
  path?: string | null;
  /** A file on the phone. */
  uri?: string;
  size?: PhotoSize;
  blurhash?: string | null;
  /** Left out where the text beside the photo says what it shows. */
  label?: string;
  fit?: 'cover' | 'contain';
  icon?: IconName;
  className?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function Photo({
  path,
  uri,
  size = 'card',
  blurhash,
  label,
  fit = 'cover',
  icon = 'image',
  className,
  style,
  children,
}: Props): ReactElement {
  const address = uri ?? (path ? mediaUrl(path, size) : null);
  // Lists recycle this component, so a failure belongs to an address and not to the instance.
  const [failed, setFailed] = useState<string | null>(null);
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden',
        address ? 'bg-field' : 'bg-mint',
        className,
      )}
      style={style}
    >
      {(!address || address === failed) && (
        <Icon name={icon} size={22} tone={address ? 'outline' : 'brand-deep'} />
      )}
      {address && (
        <Image
          source={{ uri: address }}
          recyclingKey={address}
          placeholder={blurhash ? { blurhash } : undefined}
          placeholderContentFit={fit}
          contentFit={fit}
          transition={120}
          cachePolicy="memory-disk"
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          onError={() => setFailed(address)}
          onLoad={() => setFailed(null)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

/** For a screen that a list opens: the list's thumbnail shows until the sharp photo covers it. */
export function OpenedPhoto({ label, ...photo }: Omit<Props, 'size' | 'children'>): ReactElement {
  return (
    <Photo {...photo} size="thumb">
      <Photo path={photo.path} fit={photo.fit} label={label} style={COVERING} />
    </Photo>
  );
}
