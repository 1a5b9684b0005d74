import { MIN_ALIKE_VOTES, type ReviewSummary } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card, ProgressBar, Skeleton, Stars, Text, Touch } from '@/components/shared';
import { formatAverage, formatCount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { STAR_VALUES } from './StarPicker';

interface Props {
  summary: ReviewSummary;
  /** The bar that filters the reviews. */
  chosen?: number;
  onChoose: (stars: number | undefined) => void;
}

/** The widest digit of a caption, in points. Columns of one width keep the bars comparable. */
const DIGIT_WIDTH = 9;

function Histogram({ summary: { starCounts }, chosen, onChoose }: Props): ReactElement {
  const digitWidth = DIGIT_WIDTH * useWindowDimensions().fontScale;
  const tallest = Math.max(...starCounts);
  const digits = Math.max(...starCounts.map((count) => formatCount(count).length));
  return (
    <View className="min-w-40 flex-1">
      {[...STAR_VALUES].reverse().map((stars) => {
        const count = starCounts[stars - 1] ?? 0;
        const selected = stars === chosen;
        return (
          <Touch
            key={stars}
            role="checkbox"
            aria-checked={selected}
            label={`${t('reviews.stars', { count: stars })}, ${t('reviews.ratingCount', { count })}`}
            accessibilityHint={t('reviews.barHint')}
            onPress={() => onChoose(selected ? undefined : stars)}
            className={clsx(
              'min-h-6 flex-row items-center gap-2 rounded-md px-1',
              selected && 'bg-peach',
            )}
          >
            <Text
              variant="caption"
              tone={selected ? 'ember-deep' : undefined}
              className="text-center"
              style={{ minWidth: digitWidth }}
            >
              {stars}
            </Text>
            <ProgressBar value={count / tallest} tone="star" className="flex-1" />
            <Text
              variant="caption"
              tone={selected ? 'ember-deep' : undefined}
              className="text-right"
              style={{ minWidth: digits * digitWidth }}
            >
              {formatCount(count)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

interface AverageProps {
  label: string;
  average: number;
  highlighted?: boolean;
}

function AverageRow({ label, average, highlighted }: AverageProps): ReactElement {
  const value = formatAverage(average);
  const tone = highlighted ? 'brand-deep' : undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${t('common.stars', { value })}`}
      className={clsx(
        'flex-row items-center gap-3 rounded-control p-3',
        highlighted ? 'bg-mint' : 'bg-field',
      )}
    >
      <Text tone={tone} className="flex-1">
        {label}
      </Text>
      <Text variant="figure" tone={tone} numberOfLines={1} className="shrink-0">
        {t('reviews.alike.figure', { value })}
      </Text>
    </View>
  );
}

function AlikeAverage({ alike }: Pick<ReviewSummary, 'alike'>): ReactElement {
  if (alike.avgRating === null) {
    return <Text variant="caption">{t('reviews.alike.tooFew', { count: MIN_ALIKE_VOTES })}</Text>;
  }
  const label = t('reviews.alike.source', { count: alike.ratingCount });
  return <AverageRow highlighted label={label} average={alike.avgRating} />;
}

function DishesAverage({ dishes }: Pick<ReviewSummary, 'dishes'>): ReactElement | null {
  if (dishes.avgRating === null) return null;
  const label = t('reviews.dishStars', { count: dishes.ratingCount });
  return <AverageRow label={label} average={dishes.avgRating} />;
}

export function hasRatings({ ratingCount, dishes }: ReviewSummary): boolean {
  return ratingCount + dishes.ratingCount > 0;
}

/** The target's own average and histogram, then those of its dishes and of people who taste alike. */
export function RatingsCard(props: Props): ReactElement {
  const { avgRating, ratingCount, alike, dishes } = props.summary;
  if (avgRating === null) {
    return (
      <Card className="gap-3">
        <DishesAverage dishes={dishes} />
        <Text variant="caption">{t('reviews.onlyDishes')}</Text>
      </Card>
    );
  }
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2">
        <View className="shrink-0 items-center gap-1">
          {dishes.ratingCount > 0 && <Text variant="tag">{t('reviews.ofPlace')}</Text>}
          <Text variant="display" numberOfLines={1}>
            {formatAverage(avgRating)}
          </Text>
          <Stars value={avgRating} />
          <Text variant="caption">{t('reviews.ratingCount', { count: ratingCount })}</Text>
        </View>
        <Histogram {...props} />
      </View>
      <AlikeAverage alike={alike} />
      <DishesAverage dishes={dishes} />
    </Card>
  );
}

export function RatingsSkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-5">
        <Skeleton className="h-20 w-20 rounded-control" />
        <View className="flex-1 gap-3.5 py-2">
          {STAR_VALUES.map((stars) => (
            <Skeleton key={stars} className="h-2.5" />
          ))}
        </View>
      </View>
      <Skeleton className="h-12 rounded-control" />
    </Card>
  );
}
