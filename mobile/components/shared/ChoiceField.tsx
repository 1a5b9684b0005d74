import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { FieldNote } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';
import { t } from '@/lib/i18n';

interface Props {
  label: string;
  icon: IconName;
  chosen: string | undefined;
  placeholder: string;
  onPress: () => void;
  clear?: { label: string; onPress: () => void };
  error?: string;
  disabled?: boolean;
}

/** A field whose value is chosen in a sheet. */
export function ChoiceField({
  label,
  icon,
  chosen,
  placeholder,
  onPress,
  clear,
  error,
  disabled,
}: Props): ReactElement {
  const clearable = chosen !== undefined && clear;
  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center rounded-control border-2 bg-field',
          error ? 'border-danger' : 'border-field',
        )}
      >
        <Touch
          label={t('posts.compose.chosen', { label, name: chosen ?? placeholder })}
          disabled={disabled}
          onPress={onPress}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 px-3.5 py-2"
        >
          <Icon name={icon} size={18} tone={chosen ? 'brand' : 'ink-muted'} />
          <Text
            variant="lead"
            tone={chosen ? 'ink' : 'ink-muted'}
            numberOfLines={2}
            className="flex-1"
          >
            {chosen ?? placeholder}
          </Text>
          {!clearable && <Icon name="chevron-right" size={18} tone="ink-muted" />}
        </Touch>
        {clearable && <IconButton plain icon="x" tone="ink-muted" disabled={disabled} {...clear} />}
      </View>
      <FieldNote error={error} />
    </View>
  );
}
