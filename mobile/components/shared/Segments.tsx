import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '@/lib/theme';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
  options: readonly { value: Value; label: string }[];
  className?: string;
}

export function Segments<Value extends string>({
  value,
  onChange,
  options,
  className,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" className={clsx('flex-row rounded-control bg-field', className)}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-1"
          >
            <View
              className={clsx('grow justify-center rounded-tag px-1 py-2', selected && 'bg-card')}
              style={selected ? shadows.card : undefined}
            >
              <Text
                variant="label"
                tone={selected ? 'brand' : 'ink-muted'}
                className="text-center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
