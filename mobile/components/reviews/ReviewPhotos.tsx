import type { Review } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo, Text } from '@/components/shared';
import { Enlarge } from '@/components/shared/Enlarge';
import { t } from '@/lib/i18n';

export function ReviewPhotos({ review }: { review: Review }): ReactElement | null {
  const { photoPaths, hidden, author } = review;
  const count = photoPaths.length;
  if (count === 0) return null;
  if (hidden) return <Text variant="caption">{t('reviews.photos.hidden', { count })}</Text>;
  return (
    <View className="flex-row gap-1.5">
      {photoPaths.map((path, index) => (
        <Enlarge
          key={path}
          path={path}
          among={photoPaths}
          label={t('reviews.photos.open', { number: index + 1, count, name: author.displayName })}
          className="max-w-24 flex-1"
        >
          <Photo path={path} size="thumb" className="aspect-square rounded-tag" />
        </Enlarge>
      ))}
    </View>
  );
}
