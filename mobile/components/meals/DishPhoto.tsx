import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoSourceSheet } from '@/components/posts/PhotoSourceSheet';
import { ActionSheet, Icon, Photo, Touch } from '@/components/shared';
import type { LocalFile } from '@/lib/api/upload';
import { t } from '@/lib/i18n';

interface Props {
  name: string;
  photo: LocalFile | undefined;
  refused: boolean;
  onChange: (photo: LocalFile | undefined) => void;
}

export function DishPhoto({ name, photo, refused, onChange }: Props): ReactElement {
  const [open, setOpen] = useState<'source' | 'menu' | null>(null);
  const label = t(photo ? 'meal.photo.of' : 'meal.photo.add', { name });
  return (
    <>
      <Touch label={label} onPress={() => setOpen(photo ? 'menu' : 'source')}>
        {photo ? (
          <Photo
            uri={photo.uri}
            className={clsx('h-12 w-12 rounded-tag', refused && 'border-2 border-danger')}
          />
        ) : (
          <View className="h-12 w-12 items-center justify-center rounded-tag border-2 border-dashed border-outline bg-field">
            <Icon name="camera" size={18} tone="brand" />
          </View>
        )}
      </Touch>
      <PhotoSourceSheet
        visible={open === 'source'}
        onClose={() => setOpen(null)}
        onChoose={([chosen]) => onChange(chosen)}
      />
      <ActionSheet
        visible={open === 'menu'}
        onClose={() => setOpen(null)}
        title={label}
        actions={[
          { icon: 'camera', label: t('meal.photo.replace'), onPress: () => setOpen('source') },
          {
            icon: 'trash-2',
            label: t('common.remove'),
            danger: true,
            onPress: () => onChange(undefined),
          },
        ]}
      />
    </>
  );
}
