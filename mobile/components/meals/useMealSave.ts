import type { LoggedMeal } from '@food/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { pointsFor, usePointsSpent } from '@/lib/outbox';
import {
  earningsOf,
  hasTooFewWords,
  problemsOf,
  withoutFewWords,
  type MealValues,
} from './meal-form';
import type { MealDraft } from './useMealDraft';

interface MealSave {
  /** By field. They show from the first try to save, and each goes when it is mended. */
  problems: Record<string, string>;
  /** The first of them, with the name of what it is about. */
  summary: string | undefined;
  /** What it will earn; 0 while that is not known. */
  points: number;
  save: () => void;
  /** Words too few for a review, which wait for `saveWithout` or `keepWriting`. */
  fewWords: string[];
  saveWithout: () => void;
  keepWriting: () => void;
}

export function useMealSave(draft: MealDraft, onSaved: (meal: LoggedMeal) => void): MealSave {
  const nav = useNav();
  const [tried, setTried] = useState(false);
  const [asking, setAsking] = useState(false);
  const spent = usePointsSpent(draft.publishing);
  const { value, voteOn, refusal } = draft;
  const fewWords = [value, ...value.dishes].filter(hasTooFewWords).map(({ text }) => text.trim());

  const attempt = async (meal: MealValues): Promise<void> => {
    Keyboard.dismiss();
    setTried(true);
    if (Object.keys(problemsOf(meal, voteOn)).length > 0) return;
    if ([meal, ...meal.dishes].some(hasTooFewWords)) {
      setAsking(true);
      return;
    }
    const outcome = await draft.send(meal);
    if (outcome.status === 'sent') onSaved(outcome.answer);
    if (outcome.status === 'queued' && nav.isFocused()) nav.goBack();
  };

  const found = tried && !draft.publishing ? problemsOf(value, voteOn) : {};
  const problems = { ...refusal?.fields, ...found };
  const [field, message = refusal?.message] = Object.entries(problems)[0] ?? [];
  const dish = value.dishes.find((_, index) => field === `dishes.${index}`);
  return {
    problems,
    summary: dish ? t('meal.problem.about', { name: dish.name, message }) : message,
    points: draft.checked ? pointsFor(earningsOf(value, voteOn), spent) : 0,
    save: () => void attempt(value),
    fewWords: asking ? fewWords : [],
    saveWithout: () => {
      const meal = withoutFewWords(value);
      draft.update(meal);
      void attempt(meal);
    },
    keepWriting: () => setAsking(false),
  };
}
