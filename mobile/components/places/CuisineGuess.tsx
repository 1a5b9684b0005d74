import type { VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { cuisineNames } from '@/components/match/words';
import { Card, Pill, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { CuisineSheet, useFill } from './GapSheets';

/** A guessed cuisine, to confirm with one tap or to correct. */
export function CuisineGuess({ venue }: { venue: VenueDetail }): ReactElement {
  const [correcting, setCorrecting] = useState(false);
  const fill = useFill(venue, 'toast');
  const { cuisines, cuisinesGuessed, closedDown, claimed, mayEdit } = venue;
  return (
    <>
      {cuisinesGuessed && !closedDown && (!claimed || mayEdit) && (
        <Card className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-3">
          <View className="min-w-32 flex-1">
            <Text variant="label">
              {t('venue.guess.question', { cuisines: cuisineNames(cuisines) })}
            </Text>
            <Text variant="caption">{t('venue.guess.hint')}</Text>
          </View>
          <View className="max-w-full flex-row flex-wrap gap-x-2">
            <Pill
              icon="check"
              label={t('venue.guess.yes')}
              disabled={fill.pending}
              onPress={() => void fill.save({ cuisines })}
            />
            <Pill label={t('venue.guess.other')} onPress={() => setCorrecting(true)} />
          </View>
        </Card>
      )}
      <CuisineSheet venue={venue} visible={correcting} onClose={() => setCorrecting(false)} />
    </>
  );
}
