import { hasConflict, type MenuDish, type VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { TypicalDishes } from '@/components/guide/TypicalDishes';
import { DishPicker } from '@/components/match/DishPicker';
import { DISH_ICON } from '@/components/match/DishRow';
import { MatchBadge } from '@/components/match/MatchBadge';
import { MatchRow } from '@/components/match/MatchRow';
import { starWords, tagProgressWords } from '@/components/match/words';
import { afterOverlays, Card, Divider, LinkButton, SectionTitle, Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

const SHOWN_AT_FIRST = 6;

function factsOf(dish: MenuDish, ownedByMe: boolean): string {
  if (dish.match.percent === null && !ownedByMe) return tagProgressWords(dish);
  return joinFacts(
    starWords(dish),
    t('match.facts.tasters', { count: dish.tagCount }),
    dish.viral && t('match.facts.viral'),
  );
}

export function WhatToOrder({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  const [adding, setAdding] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const total = venue.dishes.length;
  const shown = showsAll ? venue.dishes : venue.dishes.slice(0, SHOWN_AT_FIRST);
  const unfit = shown.filter(hasConflict);
  const rowOf = (dish: MenuDish): ReactElement => (
    <MatchRow
      key={dish.id}
      item={dish}
      photoPath={dish.photoPath}
      icon={DISH_ICON}
      detail={factsOf(dish, venue.ownedByMe)}
      onPress={() => nav.push('Dish', { id: dish.id })}
      badge={<MatchBadge dish={dish} />}
    />
  );
  return (
    <Card className="gap-3">
      <SectionTitle title={t('match.venue.menu')} className="-my-2">
        <LinkButton label={t('match.venue.addDish')} onPress={() => setAdding(true)} />
      </SectionTitle>
      {shown.filter((dish) => !hasConflict(dish)).map(rowOf)}
      {unfit.length > 0 && (
        <>
          {unfit.length < shown.length && <Divider />}
          <Text variant="label" role="heading">
            {t('diet.dish.unfit')}
          </Text>
          {unfit.map(rowOf)}
        </>
      )}
      {shown.length < total && (
        <LinkButton
          label={t('match.venue.allDishes', { total })}
          onPress={() => setShowsAll(true)}
          className="-mb-2"
        />
      )}
      <TypicalDishes venue={venue} />
      <DishPicker
        title={t('match.venue.addDish')}
        venueId={venue.id}
        visible={adding}
        onClose={() => setAdding(false)}
        onPick={({ id }) => afterOverlays(() => nav.push('Dish', { id }))}
      />
    </Card>
  );
}
