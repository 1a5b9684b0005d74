import { textLength, type TextLimit } from '@food/core';
import { clsx } from 'clsx';
import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoteProps {
  error?: string | null;
  hint?: string;
  id?: string;
}

/** The line beneath a control: its error, or else its hint. */
export function FieldNote({ error, hint, id }: NoteProps): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text
      id={id}
      variant="caption"
      role={error ? 'alert' : undefined}
      tone={error ? 'danger' : undefined}
      className="shrink"
    >
      {error || hint}
    </Text>
  );
}

function Counter({ text, max }: { text: string; max: number }): ReactElement {
  const length = textLength(text);
  return (
    <Text variant="caption" tone={length > max ? 'danger' : undefined} className="ml-auto">
      {t('common.counter', { length, max })}
    </Text>
  );
}

export interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Text past the limit is marked and never cut, so a paste loses nothing. */
  limit?: Pick<TextLimit, 'max'>;
  /** A password, with a button that shows it. */
  secret?: boolean;
  hideLabel?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const SECRET_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function Field({
  label,
  error,
  hint,
  limit,
  secret,
  hideLabel,
  icon,
  trailing,
  className,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error || hint;
  const described =
    Platform.OS === 'web'
      ? { 'aria-invalid': Boolean(error), 'aria-describedby': note ? noteId : undefined }
      : { accessibilityHint: note };
  return (
    <View className={clsx('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center rounded-control border-2 bg-field',
          icon && 'pl-3.5',
          error ? 'border-danger' : focused ? 'border-brand' : 'border-field',
        )}
      >
        {icon && <Icon name={icon} size={18} tone="ink-muted" />}
        <TextInput
          aria-label={label}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colors['ink-muted']}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 rounded-control py-3 font-body text-[16px] text-ink web:outline-none',
            icon ? 'px-2.5' : 'px-3.5',
            input.multiline ? 'max-h-56 min-h-28' : 'min-h-12',
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...described}
          {...(secret && SECRET_INPUT)}
          {...input}
        />
        {secret && (
          <IconButton
            plain
            icon={revealed ? 'eye-off' : 'eye'}
            tone="ink-muted"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
      {Boolean(note || limit) && (
        <View className="flex-row gap-3">
          <FieldNote id={noteId} error={error} hint={hint} />
          {limit && <Counter text={input.value} max={limit.max} />}
        </View>
      )}
    </View>
  );
}

export function SearchField(props: FieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  return (
    <Field
      hideLabel
      icon="search"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            plain
            icon="x"
            tone="ink-muted"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
