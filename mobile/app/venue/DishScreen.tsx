import { api, dishCard, menuDish } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { DishRemoval } from '@/components/owners/DishRemoval';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { RateAndReviewButtons } from '@/components/reviews/RateAndReviewButtons';
import { Loaded, MoreMenu, Screen } from '@/components/shared';
import { FactsSkeleton, HeadSkeleton } from '@/components/venue/DetailSkeleton';
import { DietFacts } from '@/components/venue/DietFacts';
import { DishHead } from '@/components/venue/DishHead';
import { HowItTastes } from '@/components/venue/HowItTastes';
import { usePreview, useRead } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { linkTo, useNav, useParams } from '@/lib/navigation';
import { usePosition } from '@/lib/position';
import { shareLink } from '@/lib/share';

export default function DishScreen(): ReactElement {
  const nav = useNav();
  const { id } = useParams('Dish');
  const read = useRead(api.getDish, { params: { id }, query: { ...usePosition() } });
  const card = usePreview(dishCard, { id });
  const menuRow = usePreview(menuDish, { id });
  const [reporting, setReporting] = useState(false);
  const dish = read.data;
  const head = dish ?? (read.error?.status === 404 ? undefined : (card ?? menuRow));

  const menu = dish && (
    <MoreMenu
      title={dish.name}
      actions={[
        {
          icon: 'camera',
          label: t('match.venue.postAbout'),
          onPress: () => nav.navigate('Compose', { venueId: dish.venueId, dishId: id }),
        },
        {
          icon: 'share',
          label: t('common.share'),
          onPress: () =>
            void shareLink(joinFacts(dish.name, dish.venue.name), linkTo('Dish', { id })),
        },
        { icon: 'flag', label: t('common.report'), onPress: () => setReporting(true) },
      ]}
    />
  );
  const footer = head && !dish?.ownedByMe && (
    <View className="flex-row gap-2">
      <RateAndReviewButtons target={{ venueId: dish?.venueId, dishId: id, name: head.name }} />
    </View>
  );
  return (
    <Screen
      title={t('match.dish.title')}
      action={menu}
      footer={footer}
      onRefresh={read.refresh}
      refreshing={read.refreshing}
    >
      {head ? <DishHead dish={head} /> : read.loading && <HeadSkeleton />}
      <Loaded read={read} skeleton={<FactsSkeleton />}>
        {(loaded) => (
          <>
            <HowItTastes dish={loaded} />
            <DietFacts of={loaded} />
          </>
        )}
      </Loaded>
      {!read.error && <ReviewsSection target={{ dishId: id }} />}
      {dish?.mayRemove && !dish.ownedByMe && <DishRemoval dish={dish} />}
      <ReportSheet
        targetType="dish"
        targetId={id}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </Screen>
  );
}
