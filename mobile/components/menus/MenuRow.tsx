import type { MenuDish, VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { DISH_ICON } from '@/components/match/DishRow';
import { MatchBadge } from '@/components/match/MatchBadge';
import { MatchRow } from '@/components/match/MatchRow';
import { starWords, tagProgressWords } from '@/components/match/words';
import { Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { priceText } from './price';

function factsOf(dish: MenuDish, ownedByMe: boolean): string {
  if (dish.match.percent === null && !ownedByMe && !dish.offMenu) return tagProgressWords(dish);
  return joinFacts(
    starWords(dish),
    t('match.facts.tasters', { count: dish.tagCount }),
    dish.viral && t('match.facts.viral'),
  );
}

interface Props {
  dish: MenuDish;
  venue: VenueDetail;
  /** A long menu does not ask for the first tag on every row. */
  quiet?: boolean;
}

export function MenuRow({ dish, venue, quiet }: Props): ReactElement {
  const nav = useNav();
  const price = !dish.offMenu && priceText(dish.price, venue.currency);
  return (
    <MatchRow
      item={dish}
      photoPath={dish.photoPath}
      icon={DISH_ICON}
      detail={joinFacts(
        price,
        quiet && dish.tagCount === 0 ? starWords(dish) : factsOf(dish, venue.ownedByMe),
      )}
      onPress={() => nav.push('Dish', { id: dish.id })}
      badge={<MatchBadge dish={dish} />}
    >
      {dish.description && (
        <Text variant="caption" tone="ink-body" numberOfLines={2}>
          {dish.description}
        </Text>
      )}
    </MatchRow>
  );
}
