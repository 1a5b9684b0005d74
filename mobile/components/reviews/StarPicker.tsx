import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StarShape, Touch } from '@/components/shared';
import { t } from '@/lib/i18n';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function starsLabel(stars: number): string {
  return t(`reviews.starsLabel.${STAR_VALUES[stars - 1] ?? 1}`);
}

interface Props {
  value: number | null;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, onChange }: Props): ReactElement {
  const choose = (stars: number): void => {
    void selectionAsync();
    onChange(stars);
  };
  return (
    <View role="radiogroup" aria-label={t('reviews.yourRating')} className="flex-row self-center">
      {STAR_VALUES.map((stars) => (
        <Touch
          key={stars}
          role="radio"
          aria-checked={stars === value}
          label={`${t('reviews.stars', { count: stars })}, ${starsLabel(stars)}`}
          onPress={() => choose(stars)}
          className="h-12 w-12 items-center justify-center"
        >
          <StarShape size={40} fill={stars <= (value ?? 0) ? 1 : 0} />
        </Touch>
      ))}
    </View>
  );
}
