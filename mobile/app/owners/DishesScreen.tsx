import type { ReactElement } from 'react';
import { DISH_ICON } from '@/components/match/DishRow';
import { starWords } from '@/components/match/words';
import { ClearDishes } from '@/components/owners/ClearDishes';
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
      {({ dishes }) => (
        <Screen
          title={title}
          onRefresh={read.refresh}
          refreshing={read.refreshing}
          footer={<Button icon="plus" label={t('owners.dishes.add')} onPress={() => open()} />}
        >
          {dishes.length === 0 ? (
            <EmptyState
              icon={DISH_ICON}
              title={t('owners.dishes.noneTitle')}
              hint={t('owners.dishes.noneHint')}
            />
          ) : (
            <Card padded={false} className="px-3 py-1">
              {[...dishes]
                .sort((one, other) => one.name.localeCompare(other.name))
                .map((dish) => (
                  <ListRow
                    key={dish.id}
                    title={dish.name}
                    hint={joinFacts(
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
                ))}
            </Card>
          )}
          {dishes.length > 0 && <ClearDishes venueId={venueId} />}
        </Screen>
      )}
    </Editing>
  );
}
