import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/lib/format';
import { colors, type ColorName } from '@/lib/theme';
import { useCramped } from '@/lib/useCramped';
import { Text } from './Text';
import { Touch } from './Touch';

interface StatTileProps {
  value: string | number;
  label: string;
  onPress?: () => void;
  className?: string;
}

/** Tiles share their row equally. Where it is cramped they keep their labels whole, so let it wrap. */
export function StatTile({ value, label, onPress, className }: StatTileProps): ReactElement {
  const cramped = useCramped();
  const Tile = onPress ? Touch : View;
  const figure = typeof value === 'number' ? formatCount(value) : value;
  return (
    <Tile
      {...(onPress ? { onPress, label: `${figure} ${label}` } : { accessible: true })}
      className={clsx(
        'min-h-[52px] items-center justify-center rounded-control bg-field px-1 py-1.5',
        cramped ? 'grow' : 'flex-1',
        className,
      )}
    >
      <Text variant="figure">{figure}</Text>
      <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Tile>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  tone?: ColorName;
  /** Without one, the bar only illustrates a figure beside it. */
  label?: string;
  className?: string;
}

export function ProgressBar({
  value,
  tone = 'leaf',
  label,
  className,
}: ProgressBarProps): ReactElement {
  const percent = Math.min(1, Math.max(0, value || 0)) * 100;
  const spoken = {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent),
  } as const;
  return (
    <View
      {...(label ? spoken : { 'aria-hidden': true })}
      className={clsx('h-2.5 overflow-hidden rounded-full bg-field', className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}
