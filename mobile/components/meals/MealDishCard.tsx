import { MIN_TAGS, type MenuDish, type OwnVote } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DishDietNote } from '@/components/match/DietNotes';
import { StarPicker } from '@/components/reviews/StarPicker';
import { TasteRows } from '@/components/reviews/TasteSteps';
import { wholeTags } from '@/components/reviews/whole-tags';
import {
  afterOverlays,
  Card,
  ConfirmDialog,
  FieldNote,
  IconButton,
  LinkButton,
  Notice,
  Text,
} from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { DishPhoto } from './DishPhoto';
import { hasWords, photoIsHomeless, type DishValues } from './meal-form';
import { MealWords } from './MealWords';
import type { MealDraft } from './useMealDraft';

function tagPrompt(listed: MenuDish | undefined, vote: OwnVote | undefined): string {
  if (vote?.tasteTags) return t('meal.tags.again');
  const unlocks = listed?.tagCount === MIN_TAGS - 1 && !vote?.review?.hidden;
  return t(unlocks ? 'meal.tags.unlocks' : 'meal.tags.prompt');
}

function tagsLabel(dish: DishValues, open: boolean): string {
  const count = Object.keys(dish.tasteTags).length;
  if (open) return t('meal.tags.hide');
  if (count === 0) return t('meal.tags.add');
  return wholeTags(dish.tasteTags) ? t('meal.tags.done') : t('reviews.tags.progress', { count });
}

interface Props {
  draft: MealDraft;
  dish: DishValues;
  index: number;
  problem: string | undefined;
  /** Whether its tags are unfolded. */
  open: boolean;
  onToggle: () => void;
}

export function MealDishCard({ draft, dish, index, problem, open, onToggle }: Props): ReactElement {
  const [removing, setRemoving] = useState(false);
  const { name, tasteTags } = dish;
  const listed = draft.listed(dish);
  const vote = draft.voteOn(dish.id);
  const change = (changed: Partial<DishValues>): void => draft.changeDish(index, changed);
  const tagged = Object.keys(tasteTags).length > 0;
  const homeless = photoIsHomeless(dish, draft.value);
  const refused = dish.photo !== undefined && dish.photo === draft.refusal?.photo;
  const error = refused ? draft.refusal?.message : problem;
  const detail = joinFacts(
    draft.place.data && !listed && t('meal.dish.new'),
    vote && t('meal.earlier.stars', { count: vote.stars }),
  );
  const label = tagsLabel(dish, open);
  const holdsWork = tagged || hasWords(dish) || dish.photo !== undefined;

  return (
    <Card role="group" aria-label={name} className="gap-1 pb-1 pt-3">
      <View className="flex-row items-center gap-3">
        <DishPhoto
          name={name}
          photo={draft.photoOf(dish)}
          refused={refused}
          onChange={(photo) => draft.setPhoto(index, photo)}
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={3}>
            {listed?.name ?? name}
          </Text>
          {detail !== '' && <Text variant="caption">{detail}</Text>}
          {listed && <DishDietNote dish={listed} />}
        </View>
        <IconButton
          plain
          icon="x"
          tone="ink-muted"
          label={t('meal.dish.remove', { name })}
          onPress={() => (holdsWork ? setRemoving(true) : draft.removeDish(index))}
          className="-mr-2"
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between">
        <StarPicker small name={name} value={dish.stars} onChange={(stars) => change({ stars })} />
        <LinkButton
          label={label}
          aria-label={t('meal.about', { label, name })}
          aria-expanded={open}
          onPress={onToggle}
        />
      </View>
      {!(homeless && error === t('meal.problem.photo')) && <FieldNote error={error} />}
      {open && (
        <View className="gap-2">
          <Text variant="caption">{tagPrompt(listed, vote)}</Text>
          <TasteRows
            tags={tasteTags}
            onChange={(tags) => change({ tasteTags: tags })}
            marksMissing={Boolean(problem) && tagged}
          />
        </View>
      )}
      {homeless && (
        <Notice tone="peach" icon="image" className="mt-1">
          <Text tone="ember-deep">{t('meal.problem.photo')}</Text>
          <LinkButton
            tone="ember-deep"
            label={t('meal.photo.post')}
            onPress={() => draft.update({ post: true })}
            className="-my-2 self-start"
          />
        </Notice>
      )}
      <MealWords
        name={name}
        prompt={t('reviews.write.dishPrompt')}
        opinion={dish}
        vote={vote}
        readOnly={draft.publishing}
        onChange={(changed, over) =>
          change({ ...changed, ...(over?.tasteTags && !tagged && { tasteTags: over.tasteTags }) })
        }
      />
      <ConfirmDialog
        danger
        visible={removing}
        onClose={() => setRemoving(false)}
        title={t('meal.dish.removeTitle', { name })}
        message={t('meal.dish.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => {
          setRemoving(false);
          afterOverlays(() => draft.removeDish(index));
        }}
      />
    </Card>
  );
}
