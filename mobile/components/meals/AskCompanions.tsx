import { MIN_TAGS, type LoggedDish } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DishDietNote } from '@/components/match/DietNotes';
import { Button, Card, Sheet, Text } from '@/components/shared';
import { LinkWithCode } from '@/components/shared/LinkWithCode';
import { t } from '@/lib/i18n';
import { invitationLink } from './invitation';

interface Props {
  venue: { id: string; name: string };
  dishes: LoggedDish[];
}

/** The dishes that still lack tags for a match, and a link for the others who ate them. */
export function AskCompanions({ venue, dishes }: Props): ReactElement | null {
  const [asking, setAsking] = useState(false);
  const short = dishes
    .filter(({ tagCount }) => tagCount < MIN_TAGS)
    .sort((one, other) => other.tagCount - one.tagCount);
  if (short.length === 0) return null;
  const link = invitationLink(venue.id, short);
  const names = short.map(({ name }) => name).join(', ');
  return (
    <Card className="gap-3">
      <Text variant="section">{t('meal.ask.title')}</Text>
      {short.map((dish) => (
        <View key={dish.id}>
          <Text variant="label">{dish.name}</Text>
          <Text variant="caption">
            {t(dish.taggedByMe ? 'meal.ask.short' : 'meal.ask.shortOfYours', {
              count: MIN_TAGS - dish.tagCount,
            })}
          </Text>
          <DishDietNote dish={dish} />
        </View>
      ))}
      <Button
        variant="mint"
        icon="share-2"
        label={t('meal.ask.share')}
        onPress={() => setAsking(true)}
      />
      <Sheet visible={asking} onClose={() => setAsking(false)} title={t('meal.ask.share')}>
        <Text tone="ink-muted">{t('meal.ask.hint')}</Text>
        <LinkWithCode url={link} title={t('meal.ask.text', { dishes: names, name: venue.name })} />
      </Sheet>
    </Card>
  );
}
