import { MIN_TAGS, type DishDetail } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ProgressBar, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { tagProgressWords } from './words';

interface Props {
  dish: DishDetail;
  onReview: () => void;
}

/** For a dish short of data: how short, and the way to help. */
export function TagProgress({ dish, onReview }: Props): ReactElement {
  const mayTag = !dish.taggedByMe && !dish.ownedByMe;
  return (
    <View className="gap-2">
      <View className="flex-row gap-1.5">
        {Array.from({ length: MIN_TAGS }, (_, before) => (
          <ProgressBar key={before} value={dish.tagCount - before} className="flex-1" />
        ))}
      </View>
      <Text variant="label">{tagProgressWords(dish)}</Text>
      <Text tone="ink-muted">{t('match.tags.explain', { need: MIN_TAGS })}</Text>
      {mayTag && (
        <Button
          variant="mint"
          size="small"
          icon="sliders"
          label={t('match.tags.add')}
          onPress={onReview}
          className="mt-1"
        />
      )}
    </View>
  );
}
