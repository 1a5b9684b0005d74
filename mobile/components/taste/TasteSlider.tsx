import { TASTE_MAX, type Dimension } from '@food/core';
import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { shadows } from '@/lib/theme';
import { SlideArea } from './SlideArea';

const STEPS = [0, 1, 2, 3, 4, 5] as const;
const THUMB = 28;
/** Under the 8 points at which Android starts to scroll. */
const SLOP = 6;

const KEY_MOVES: Partial<Record<string, number>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -TASTE_MAX,
  End: TASTE_MAX,
};

interface Props {
  dimension: Dimension;
  value: number;
  onChange: (value: number) => void;
}

export function TasteSlider({ dimension, value, onChange }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const name = t(`common.dimension.${dimension}`);
  const example = t(`match.setup.examples.${dimension}.${STEPS[value] ?? 0}`);

  const moveTo = (wanted: number): void => {
    const step = Math.min(TASTE_MAX, Math.max(0, Math.round(wanted)));
    if (step === value) return;
    if (Platform.OS !== 'web') void selectionAsync();
    onChange(step);
  };
  const follow = (x: number): void => moveTo((TASTE_MAX * (x - THUMB / 2)) / (width - THUMB));
  const keyboard = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown: (event: KeyboardEvent): void => {
      const steps = KEY_MOVES[event.key];
      if (steps === undefined) return;
      event.preventDefault();
      moveTo(value + steps);
    },
  };

  const share = `${(100 * value) / TASTE_MAX}%` as const;
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={TASTE_MAX}
      aria-valuenow={value}
      aria-valuetext={t('match.setup.spoken', { value, max: TASTE_MAX, example })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="rounded-tag"
      {...keyboard}
    >
      <SlideArea onPoint={follow} slop={SLOP}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label">{t('match.setup.step', { dimension: name, value })}</Text>
          <Text variant="caption">{example}</Text>
        </View>
        <View className="h-9 justify-center">
          <View className="h-2.5 rounded-full bg-field" />
          <View
            className="absolute h-2.5 justify-center"
            style={{ left: THUMB / 2, right: THUMB / 2 }}
          >
            <View
              className="absolute h-full rounded-full bg-leaf"
              style={{ left: -THUMB / 2, right: `${100 - (100 * value) / TASTE_MAX}%` }}
            />
            <View className="-mx-0.5 flex-row justify-between">
              {STEPS.map((step) => (
                <View
                  key={step}
                  className={clsx('h-1 w-1 rounded-full', step < value ? 'bg-mint' : 'bg-outline')}
                />
              ))}
            </View>
            <View
              className="absolute rounded-full border-4 border-card bg-brand"
              style={[
                shadows.floating,
                { left: share, marginLeft: -THUMB / 2, width: THUMB, height: THUMB },
              ]}
            />
          </View>
        </View>
      </SlideArea>
    </View>
  );
}
