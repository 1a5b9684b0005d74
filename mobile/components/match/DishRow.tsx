import type { DishCard } from '@food/core';
import type { ReactElement } from 'react';
import { Card, Tag } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { MatchBadge } from './MatchBadge';
import { MatchRow, type RowOptions } from './MatchRow';
import { distanceWords, starWords } from './words';

export const DISH_ICON = 'dish';

interface Props extends RowOptions {
  dish: DishCard;
  viral?: boolean;
}

export function DishRow({ dish, viral, detail, leading, onPress }: Props): ReactElement {
  const nav = useNav();
  return (
    <Card padded={false} className="p-3">
      <MatchRow
        item={dish}
        photoPath={dish.photoPath}
        icon={DISH_ICON}
        detail={
          detail ??
          joinFacts(
            dish.venue.name,
            distanceWords(dish),
            starWords(dish),
            dish.sample && t('common.sample'),
          )
        }
        leading={leading}
        onPress={onPress ?? (() => nav.push('Dish', { id: dish.id }))}
        badge={!onPress && <MatchBadge dish={dish} />}
      >
        {viral && <Tag tone="blush" label={t('match.facts.viral')} />}
      </MatchRow>
    </Card>
  );
}
