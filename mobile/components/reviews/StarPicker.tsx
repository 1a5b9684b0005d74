import { clsx } from 'clsx';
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
  /** What is rated, where a screen holds several pickers. */
  name?: string;
  small?: boolean;
}

export function StarPicker({ value, onChange, name, small }: Props): ReactElement {
  const choose = (stars: number): void => {
    void selectionAsync();
    onChange(stars);
  };
  return (
    <View
      role="radiogroup"
      aria-label={name ? t('reviews.starsFor', { name }) : t('reviews.yourRating')}
      className={clsx('flex-row', small ? '-ml-2' : 'self-center')}
    >
      {STAR_VALUES.map((stars) => (
        <Touch
          key={stars}
          role="radio"
          aria-checked={stars === value}
          label={`${t('reviews.stars', { count: stars })}, ${starsLabel(stars)}`}
          onPress={() => choose(stars)}
          className={clsx('items-center justify-center', small ? 'h-11 w-11' : 'h-12 w-12')}
        >
          <StarShape size={small ? 30 : 40} fill={stars <= (value ?? 0) ? 1 : 0} />
        </Touch>
      ))}
    </View>
  );
}
