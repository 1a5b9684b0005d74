import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DISH_ICON } from '@/components/match/DishRow';
import { dinersGroups } from '@/components/menus/groups';
import { MenuRow } from '@/components/menus/MenuRow';
import { SearchableMenu } from '@/components/menus/SearchableMenu';
import { useVenue } from '@/components/owners/Editing';
import { EmptyState, Loaded, Screen, SkeletonRows } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useParams } from '@/lib/navigation';

export default function MenuScreen(): ReactElement {
  const read = useVenue(useParams('Menu').venueId);
  return (
    <Screen title={read.data?.name ?? t('venue.menu.title')} scroll={!read.data}>
      <Loaded read={read} skeleton={<SkeletonRows count={6} />}>
        {(venue) => (
          <SearchableMenu
            venue={venue}
            read={read}
            arrange={dinersGroups}
            renderDish={(dish) => (
              <View className="py-1.5">
                <MenuRow quiet dish={dish} venue={venue} />
              </View>
            )}
            empty={
              <EmptyState
                icon={DISH_ICON}
                title={t('owners.dishes.noneTitle')}
                hint={t('venue.menu.noneHint')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
