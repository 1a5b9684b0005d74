import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill, PillRow, Text } from '@/components/shared';

interface Props<Value> {
  label: string;
  value: Value;
  options: readonly (readonly [Value, string])[];
  onChange: (value: Value) => void;
}

/** One of a few answers, under its question. */
export function Choice<Value>({ label, value, options, onChange }: Props<Value>): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <PillRow wrap single label={label}>
        {options.map(([option, words]) => (
          <Pill
            key={words}
            label={words}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </PillRow>
    </View>
  );
}
