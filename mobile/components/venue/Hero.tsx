import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Icon, Photo, Tag, type IconName } from '@/components/shared';
import { t } from '@/lib/i18n';

interface Props {
  name: string;
  photoPaths: readonly string[];
  /** Stands in where there is no photo. */
  icon: IconName;
  /** The badges across the lower edge. */
  children: ReactNode;
}

function Photos({ name, photoPaths }: Pick<Props, 'name' | 'photoPaths'>): ReactElement {
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const total = photoPaths.length;
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="h-52 bg-field"
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        tabIndex={Platform.OS === 'web' && total > 1 ? 0 : undefined}
      >
        {photoPaths.map((path, place) => (
          <Photo
            key={path}
            path={path}
            label={t('match.venue.photo', { number: place + 1, total, name })}
            className="h-52"
            style={{ width }}
          />
        ))}
      </ScrollView>
      {total > 1 && (
        <Tag
          tone="grey"
          label={t('match.venue.photoCount', { number: shown + 1, total })}
          className="absolute right-3 top-3"
        />
      )}
    </View>
  );
}

/** The top of the Venue and Dish screens. */
export function Hero({ icon, children, ...photos }: Props): ReactElement {
  return (
    <View className="-mx-4 -mb-1 -mt-3">
      {photos.photoPaths.length > 0 ? (
        <Photos {...photos} />
      ) : (
        <View className="h-24 items-end justify-center bg-mint pr-8">
          <Icon name={icon} size={48} tone="leaf" />
        </View>
      )}
      <View className="-mt-[22px] flex-row flex-wrap items-center gap-x-2 px-5">{children}</View>
    </View>
  );
}
