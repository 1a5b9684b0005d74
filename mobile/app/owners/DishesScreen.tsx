import type { ReactElement } from 'react';
import { DISH_ICON } from '@/components/match/DishRow';
import { starWords } from '@/components/match/words';
import { ownersGroups } from '@/components/menus/groups';
import { priceText } from '@/components/menus/price';
import { SearchableMenu } from '@/components/menus/SearchableMenu';
import { ClearDishes } from '@/components/owners/ClearDishes';
import { AddMenuRow } from '@/components/owners/DishesRow';
import { Editing, useVenue } from '@/components/owners/Editing';
import { Button, Card, EmptyState, ListRow, Photo, Screen } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';

export default function DishesScreen(): ReactElement {
  const nav = useNav();
  const { venueId } = useParams('Dishes');
  const read = useVenue(venueId);
  const title = t('owners.dishes.title');
  const open = (dishId?: string): void => nav.navigate('DishForm', { venueId, dishId });
  return (
    <Editing title={title} read={read}>
      {(venue) => (
        <Screen
          title={title}
          scroll={false}
          footer={<Button icon="plus" label={t('owners.dishes.add')} onPress={() => open()} />}
        >
          <SearchableMenu
            venue={venue}
            read={read}
            arrange={ownersGroups}
            header={
              venue.ownedByMe && (
                <Card padded={false} className="px-4 py-1">
                  <AddMenuRow venue={venue} />
                </Card>
              )
            }
            renderDish={(dish) => (
              <ListRow
                title={dish.name}
                hint={joinFacts(
                  priceText(dish.price, venue.currency),
                  starWords(dish),
                  t('owners.manage.reviewCount', { count: dish.reviewCount }),
                )}
                leading={
                  <Photo
                    path={dish.photoPath}
                    size="thumb"
                    icon={DISH_ICON}
                    className="h-14 w-14 rounded-control"
                  />
                }
                onPress={() => open(dish.id)}
              />
            )}
            empty={
              <EmptyState
                icon={DISH_ICON}
                title={t('owners.dishes.noneTitle')}
                hint={t('owners.dishes.noneHint')}
              />
            }
            footer={venue.dishes.length > 0 ? <ClearDishes venueId={venueId} /> : null}
          />
        </Screen>
      )}
    </Editing>
  );
}
