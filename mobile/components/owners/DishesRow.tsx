import type { VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { DISH_ICON } from '@/components/match/DishRow';
import { ListRow } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

export function AddMenuRow({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  const hasMenu = venue.dishes.some(({ position }) => position !== null);
  return (
    <ListRow
      icon="file-text"
      title={t(hasMenu ? 'owners.menu.again' : 'owners.menu.title')}
      hint={t('owners.menu.rowHint')}
      onPress={() => nav.navigate('AddMenu', { venueId: venue.id })}
    />
  );
}

export function DishesRow({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  return (
    <ListRow
      icon={DISH_ICON}
      title={t('owners.dishes.title')}
      hint={t('owners.manage.dishCount', { count: venue.dishes.length })}
      onPress={() => nav.navigate('Dishes', { venueId: venue.id })}
    />
  );
}
