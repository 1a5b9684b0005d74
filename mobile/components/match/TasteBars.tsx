import { DIMENSIONS, type Taste } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/shared';
import { formatAverage } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useColumn, ValueBar } from './ValueBar';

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
  const valueColumn = useColumn(26);
  const costColumn = useColumn(42);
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
          <ValueBar
            key={dimension}
            name={facts.dimension}
            spoken={spoken}
            value={dish[dimension]}
            mark={yours[dimension]}
          >
            <Text {...valueColumn} variant={costs ? 'body' : 'label'} className="text-right">
              {facts.dish}
            </Text>
            {cost !== undefined && (
              <Text
                {...costColumn}
                variant="label"
                tone={cost === 0 ? 'ink-muted' : 'ink'}
                className="text-right"
              >
                {cost === 0 ? '0' : `−${formatAverage(cost)}`}
              </Text>
            )}
          </ValueBar>
        );
      })}
    </View>
  );
}
