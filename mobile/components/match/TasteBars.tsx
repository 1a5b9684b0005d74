import { DIMENSIONS, TASTE_MAX, type Taste } from '@food/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ProgressBar, Text } from '@/components/shared';
import { formatAverage } from '@/lib/format';
import { t } from '@/lib/i18n';

export function TasteLegend(): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-1.5">
      <View className="h-2 w-3.5 rounded-full bg-leaf" />
      <Text variant="caption">{t('match.bars.dish')}</Text>
      <View className="ml-1.5 h-3.5 w-1.5 rounded-full bg-ember" />
      <Text variant="caption">{t('match.bars.you')}</Text>
    </View>
  );
}

interface Props {
  dish: Taste;
  yours: Taste;
  /** Adds a column with the points that each dimension takes from the match. */
  costs?: Taste;
}

/** A dish's six averages, each with the diner's own value marked on it. */
export function TasteBars({ dish, yours, costs }: Props): ReactElement {
  const textScale = Math.min(useWindowDimensions().fontScale, 1.5);
  const text = { maxFontSizeMultiplier: 1.5 };
  return (
    <View className="gap-2.5">
      {DIMENSIONS.map((dimension) => {
        const cost = costs?.[dimension];
        const facts = {
          dimension: t(`common.dimension.${dimension}`),
          dish: formatAverage(dish[dimension]),
          yours: yours[dimension],
        };
        const spoken =
          cost === undefined
            ? t('match.bars.spoken', facts)
            : t('match.bars.spokenCost', { ...facts, cost });
        return (
          <View
            key={dimension}
            accessible
            role="img"
            aria-label={spoken}
            className="flex-row items-center gap-3"
          >
            <Text {...text} style={{ width: 92 * textScale }}>
              {facts.dimension}
            </Text>
            <View className="h-5 flex-1 justify-center">
              <ProgressBar value={dish[dimension] / TASTE_MAX} />
              <View
                className="absolute -ml-[5px] h-6 w-2.5 rounded-full border-2 border-card bg-ember"
                style={{ left: `${(100 * yours[dimension]) / TASTE_MAX}%` }}
              />
            </View>
            <Text
              {...text}
              variant={costs ? 'body' : 'label'}
              className="text-right"
              style={{ width: 26 * textScale }}
            >
              {facts.dish}
            </Text>
            {cost !== undefined && (
              <Text
                {...text}
                variant="label"
                tone={cost === 0 ? 'ink-muted' : 'ink'}
                className="text-right"
                style={{ width: 42 * textScale }}
              >
                {cost === 0 ? '0' : `−${formatAverage(cost)}`}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
