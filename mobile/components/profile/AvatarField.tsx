import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoSourceSheet } from '@/components/posts/PhotoSourceSheet';
import { FieldNote, Icon, LinkButton, Photo, Text, Touch } from '@/components/shared';
import { t } from '@/lib/i18n';

/** The saved photo, a newly chosen one, or none. */
export type AvatarChoice = { path: string } | { uri: string } | null;

interface Props {
  value: AvatarChoice;
  onChange: (value: AvatarChoice) => void;
  error: string | undefined;
}

export function AvatarField({ value, onChange, error }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <View className="items-center">
      <Touch onPress={() => setChoosing(true)} className="items-center gap-2">
        {value ? (
          <Photo {...value} size="thumb" icon="user" className="h-28 w-28 rounded-full" />
        ) : (
          <View className="h-28 w-28 items-center justify-center rounded-full border-2 border-dashed border-outline bg-field">
            <Icon name="camera" size={28} tone="brand" />
          </View>
        )}
        <Text variant="label" tone="brand">
          {t(value ? 'profile.form.changePhoto' : 'profile.form.addPhoto')}
        </Text>
      </Touch>
      {value && (
        <LinkButton
          tone="ink-muted"
          label={t('profile.form.removePhoto')}
          onPress={() => onChange(null)}
        />
      )}
      <FieldNote error={error} />
      <PhotoSourceSheet
        square
        visible={choosing}
        onClose={() => setChoosing(false)}
        onChoose={([photo]) => photo && onChange(photo)}
      />
    </View>
  );
}
