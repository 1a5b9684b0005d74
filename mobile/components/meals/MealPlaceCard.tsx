import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { VenuePicker } from '@/components/posts/VenuePicker';
import { StarPicker } from '@/components/reviews/StarPicker';
import { Card, FieldNote, LinkButton, Text } from '@/components/shared';
import { formatDistance, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { MealWords } from './MealWords';
import type { MealDraft } from './useMealDraft';

interface Props {
  draft: MealDraft;
  problem: string | undefined;
  onChangePlace: (venueId: string) => void;
}

export function MealPlaceCard({ draft, problem, onChangePlace }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const { placeName: name, value } = draft;
  const meters = draft.place.data?.distanceMeters;
  const vote = draft.voteOn(null);
  const detail = joinFacts(
    typeof meters === 'number' && t('meal.place.away', { distance: formatDistance(meters) }),
    vote && t('meal.earlier.stars', { count: vote.stars }),
  );
  return (
    <Card role="group" aria-label={name} className="gap-1 pb-1 pt-3">
      <Text variant="section" numberOfLines={3}>
        {name}
      </Text>
      <View className="-mb-1 -mt-3 flex-row flex-wrap items-center gap-x-2">
        {detail !== '' && (
          <Text variant="caption" className="shrink py-3">
            {detail}
          </Text>
        )}
        <LinkButton
          label={t('meal.place.change')}
          aria-label={t('meal.place.changeLabel')}
          disabled={draft.publishing}
          onPress={() => setPicking(true)}
        />
      </View>
      <StarPicker
        small
        name={name}
        value={value.stars}
        onChange={(stars) => draft.update({ stars })}
      />
      <FieldNote error={problem} />
      <MealWords
        name={name}
        prompt={t('reviews.write.venuePrompt')}
        opinion={value}
        vote={vote}
        readOnly={draft.publishing}
        onChange={(change) => draft.update(change)}
      />
      <VenuePicker
        nearestFirst
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ id }) => onChangePlace(id)}
      />
    </Card>
  );
}
