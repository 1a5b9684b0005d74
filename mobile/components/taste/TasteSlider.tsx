import { TASTE_MAX, type Dimension } from '@food/core';
import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import { useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { shadows } from '@/lib/theme';

const STEPS = [0, 1, 2, 3, 4, 5] as const;
const THUMB = 28;
/** A finger that moves this far has shown whether it slides or scrolls. */
const INTENT_DISTANCE = 6;

const KEY_MOVES: Partial<Record<string, number>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -TASTE_MAX,
  End: TASTE_MAX,
};

interface Drag {
  /** The slider's left edge on the page. */
  left: number;
  x: number;
  y: number;
  intent: 'tap' | 'slide' | 'scroll';
}

interface Props {
  dimension: Dimension;
  value: number;
  onChange: (value: number) => void;
}

export function TasteSlider({ dimension, value, onChange }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const drag = useRef<Drag>({ left: 0, x: 0, y: 0, intent: 'tap' });
  const name = t(`common.dimension.${dimension}`);
  const example = t(`match.setup.examples.${dimension}.${STEPS[value] ?? 0}`);

  const moveTo = (wanted: number): void => {
    const step = Math.min(TASTE_MAX, Math.max(0, Math.round(wanted)));
    if (step === value) return;
    if (Platform.OS !== 'web') void selectionAsync();
    onChange(step);
  };
  const follow = (pageX: number): void =>
    moveTo((TASTE_MAX * (pageX - drag.current.left - THUMB / 2)) / (width - THUMB));
  const begin = ({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void => {
    drag.current = { left: pageX - locationX, x: pageX, y: pageY, intent: 'tap' };
  };
  const move = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const across = Math.abs(pageX - drag.current.x);
    const down = Math.abs(pageY - drag.current.y);
    if (drag.current.intent === 'tap' && Math.max(across, down) > INTENT_DISTANCE) {
      drag.current.intent = across > down ? 'slide' : 'scroll';
    }
    if (drag.current.intent === 'slide') follow(pageX);
  };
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
      onStartShouldSetResponder={() => true}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={({ nativeEvent }) => {
        if (drag.current.intent === 'tap') follow(nativeEvent.pageX);
      }}
      onResponderTerminationRequest={() => drag.current.intent !== 'slide'}
      pointerEvents="box-only"
      className="rounded-tag web:cursor-pointer web:touch-pan-y web:select-none"
      {...keyboard}
    >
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
    </View>
  );
}
