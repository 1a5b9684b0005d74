import type { VenueCard, VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RecommendSheet } from '@/components/profile/RecommendSheet';
import { RateAndReviewButtons } from '@/components/reviews/RateAndReviewButtons';
import { Button } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useCramped } from '@/lib/useCramped';

export function VenueActions({ venue }: { venue: VenueCard & Partial<VenueDetail> }): ReactElement {
  const nav = useNav();
  const cramped = useCramped();
  const [recommending, setRecommending] = useState(false);
  const { id, name, myRecommendation } = venue;
  const recommend = t(myRecommendation ? 'match.venue.recommended' : 'match.venue.recommend');
  return (
    <View className={cramped ? 'flex-row flex-wrap gap-1' : 'flex-row gap-2'}>
      {venue.ownedByMe ? (
        <Button
          icon="bar-chart-2"
          label={t('owners.manage.open')}
          onPress={() => nav.navigate('ManageVenue', { id })}
          stacked={cramped}
          className="grow-[3]"
        />
      ) : (
        <RateAndReviewButtons crowded target={{ venueId: id, name }} />
      )}

      <Button
        stacked
        variant={myRecommendation ? 'mint' : 'secondary'}
        icon={myRecommendation && cramped ? 'check' : 'thumbs-up'}
        label={cramped ? t('match.venue.recommend') : recommend}
        aria-label={recommend}
        onPress={() => setRecommending(true)}
        className="min-w-11 grow"
      />
      <Button
        stacked
        variant="secondary"
        icon="camera"
        label={t('match.venue.post')}
        onPress={() => nav.navigate('Compose', { venueId: id })}
        className="min-w-11 grow"
      />
      <RecommendSheet venue={venue} visible={recommending} onClose={() => setRecommending(false)} />
    </View>
  );
}
