import { hasConflict, type MenuDish, type VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { TypicalDishes } from '@/components/guide/TypicalDishes';
import { DishPicker } from '@/components/match/DishPicker';
import { MenuRow } from '@/components/menus/MenuRow';
import { afterOverlays, Card, Divider, LinkButton, SectionTitle, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

const SHOWN_AT_FIRST = 6;

export function WhatToOrder({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  const [adding, setAdding] = useState(false);
  const total = venue.dishes.length;
  const shown = venue.dishes.slice(0, SHOWN_AT_FIRST);
  const unfit = shown.filter(hasConflict);
  const rowOf = (dish: MenuDish): ReactElement => (
    <MenuRow key={dish.id} dish={dish} venue={venue} />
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
          onPress={() => nav.push('Menu', { venueId: venue.id })}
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
