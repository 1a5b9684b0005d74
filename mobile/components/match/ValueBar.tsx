import { TASTE_MAX } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ProgressBar, Text } from '@/components/shared';

const LARGEST_TEXT = 1.5;

interface Props {
  name: string;
  spoken: string;
  value: number;
  /** The diner's own value, marked on the bar. */
  mark?: number;
  /** Figures after the bar. */
  children?: ReactNode;
}

/** The width of a column beside a bar, which grows with the text. */
export function useColumn(width: number): { maxFontSizeMultiplier: number; style: object } {
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  return { maxFontSizeMultiplier: LARGEST_TEXT, style: { width: width * scale } };
}

/** One taste dimension as a bar from 0 to 5. */
export function ValueBar({ name, spoken, value, mark, children }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={spoken} className="flex-row items-center gap-3">
      <Text {...useColumn(92)}>{name}</Text>
      <View className="h-5 flex-1 justify-center">
        <ProgressBar value={value / TASTE_MAX} />
        {mark !== undefined && (
          <View
            className="absolute -ml-[5px] h-6 w-2.5 rounded-full border-2 border-card bg-ember"
            style={{ left: `${(100 * mark) / TASTE_MAX}%` }}
          />
        )}
      </View>
      {children}
    </View>
  );
}
