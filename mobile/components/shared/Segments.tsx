import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '@/lib/theme';
import { useCramped } from '@/lib/useCramped';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** A highlighted option is drawn in peach with a rosette, whether or not it is chosen. */
  options: readonly { value: Value; label: string; highlighted?: boolean }[];
  className?: string;
}

export function Segments<Value extends string>({
  value,
  onChange,
  options,
  className,
}: Props<Value>): ReactElement {
  const cramped = useCramped();
  return (
    <View role="tablist" className={clsx('flex-row flex-wrap rounded-control bg-field', className)}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = option.highlighted ? 'ember-deep' : selected ? 'brand' : 'ink-muted';
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 p-1',
              cramped || options.length > 3 ? 'max-w-full grow' : 'flex-1',
            )}
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1 rounded-tag px-1 py-2',
                option.highlighted ? 'bg-peach' : selected && 'bg-card',
              )}
              style={selected ? shadows.card : undefined}
            >
              {option.highlighted && <Icon name="award" size={14} tone={tone} />}
              <Text
                variant="label"
                tone={tone}
                className="shrink text-center"
                maxFontSizeMultiplier={cramped ? 1.25 : 1.4}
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
