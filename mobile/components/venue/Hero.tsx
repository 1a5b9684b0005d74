import type { ArtName } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CuisineArt, Icon, OpenedPhoto, Pager, type IconName } from '@/components/shared';
import { Enlarge } from '@/components/shared/Enlarge';
import { t } from '@/lib/i18n';

const PHOTO_HEIGHT = 208;

interface Props {
  name: string;
  photoPaths: readonly string[];
  /** Stands in where there is no photo: a venue's art, or else an icon. */
  art?: ArtName;
  icon?: IconName;
  /** The badges across the lower edge. */
  children: ReactNode;
}

/** The top of the Venue and Dish screens. */
export function Hero({ name, photoPaths, art, icon = 'image', children }: Props): ReactElement {
  return (
    <View className="-mx-4 -mb-1 -mt-3">
      {photoPaths.length > 0 ? (
        <Pager
          items={photoPaths}
          style={{ height: PHOTO_HEIGHT }}
          page={(path, frame, index) => (
            <Enlarge
              path={path}
              among={photoPaths}
              label={t('match.venue.photo', { number: index + 1, total: photoPaths.length, name })}
            >
              <OpenedPhoto path={path} style={frame} />
            </Enlarge>
          )}
        />
      ) : art ? (
        <CuisineArt name={art} size={72} className="h-32 pb-2" />
      ) : (
        <View className="h-24 items-end justify-center bg-mint pr-8">
          <Icon name={icon} size={48} tone="leaf" />
        </View>
      )}
      <View className="-mt-[22px] flex-row flex-wrap items-center gap-x-2 px-5">{children}</View>
    </View>
  );
}
