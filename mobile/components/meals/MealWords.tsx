import { TEXT_LIMITS, textLength, type OwnVote } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReplaceQuestion } from '@/components/reviews/ReplaceQuestion';
import { Field, LinkButton, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { unseenReview, type Opinion } from './meal-form';

type EarlierReview = NonNullable<OwnVote['review']>;

interface Props {
  name: string;
  prompt: string;
  opinion: Opinion;
  vote: OwnVote | undefined;
  readOnly: boolean;
  onChange: (change: Partial<Opinion>, over?: EarlierReview) => void;
}

function hintOf(text: string): string {
  const length = textLength(text);
  const count = TEXT_LIMITS.review.min - length;
  if (count <= 0) return t('meal.words.review');
  return t(length === 0 ? 'meal.words.minimum' : 'meal.words.toGo', { count });
}

/** The optional words that make stars a review. An earlier review is shown before it is written over. */
export function MealWords({
  name,
  prompt,
  opinion,
  vote,
  readOnly,
  onChange,
}: Props): ReactElement {
  const [opened, setOpened] = useState(false);
  const earlier = vote?.review;
  const unseen = unseenReview(opinion, vote);
  const writeOver = (review: EarlierReview, text: string): void =>
    onChange({ text, replaces: { text: review.text, tasteTags: review.tasteTags } }, review);

  if (!opened && opinion.text === '') {
    const open = (): void => {
      setOpened(true);
      if (earlier) writeOver(earlier, earlier.text);
    };
    const label = t(earlier ? 'reviews.editMine' : 'meal.words.add');
    return (
      <View>
        {earlier && (
          <Text variant="caption" numberOfLines={3}>
            {t('meal.earlier.review', { text: earlier.text })}
          </Text>
        )}
        <LinkButton
          label={label}
          aria-label={t('meal.about', { label, name })}
          onPress={open}
          className="self-start"
        />
      </View>
    );
  }
  return (
    <View className="gap-2 pb-2">
      <Field
        multiline
        hideLabel
        autoFocus={opened}
        label={t('meal.words.field', { name })}
        placeholder={prompt}
        value={opinion.text}
        onChangeText={(text) => {
          setOpened(true);
          onChange({ text });
        }}
        limit={TEXT_LIMITS.review}
        hint={earlier && !unseen ? t('reviews.write.replaces') : hintOf(opinion.text)}
        readOnly={readOnly}
      />
      {unseen && !readOnly && (
        <ReplaceQuestion
          earlier={unseen}
          keepLabel={t('meal.earlier.keep')}
          onReplace={() => writeOver(unseen, opinion.text)}
          onKeep={() => {
            setOpened(false);
            onChange({ text: '', replaces: null });
          }}
        />
      )}
    </View>
  );
}
