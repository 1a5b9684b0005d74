import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { FieldNote, Text } from '@/components/shared';
import { colors, fonts, radii } from '@/lib/theme';
import type { DayFieldProps } from './days';

/** The browser's own date input. While it is half typed, its value is empty. */
export function DayField({ label, day, onChange, error }: DayFieldProps): ReactElement {
  const noteId = useId();
  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? noteId : undefined}
        max="2999-12-31"
        value={day}
        onChange={({ target }) => onChange(target.value)}
        style={{
          minHeight: 52,
          padding: '0 14px',
          border: `2px solid ${error ? colors.danger : colors.field}`,
          borderRadius: radii.control,
          background: colors.field,
          color: colors.ink,
          font: `16px ${fonts.body}`,
        }}
      />
      <FieldNote id={noteId} error={error} />
    </View>
  );
}
