import { CUISINES, MAX_CUISINES, type Cuisine } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { Pill, PillRow, Sheet, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { toggled } from './toggled';

interface Props {
  visible: boolean;
  onClose: () => void;
  chosen: Cuisine[];
  onChange: (chosen: Cuisine[]) => void;
  footer: ReactNode;
}

export function CuisineSheet({ chosen, onChange, ...sheet }: Props): ReactElement {
  const title = t('places.form.cuisines');
  return (
    <Sheet title={title} {...sheet}>
      <Text variant="caption">
        {t('places.form.cuisineCount', { chosen: chosen.length, max: MAX_CUISINES })}
      </Text>
      <PillRow wrap label={title}>
        {CUISINES.map((cuisine) => (
          <Pill
            key={cuisine}
            label={t(`common.cuisine.${cuisine}`)}
            selected={chosen.includes(cuisine)}
            disabled={chosen.length >= MAX_CUISINES && !chosen.includes(cuisine)}
            onPress={() => onChange(toggled(chosen, cuisine))}
          />
        ))}
      </PillRow>
    </Sheet>
  );
}
