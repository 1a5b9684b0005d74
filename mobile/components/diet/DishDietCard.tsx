import { api, hasConflict, MEATLESS_DIETS, type DishDetail, type MeatlessDiet } from '@food/core';
import type { ReactElement } from 'react';
import { Card, Pill, PillRow, SectionTitle, Text } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { DishDietNote } from '@/components/match/DietNotes';
import { DishFlagsStep } from './FlagSteps';
import { confirmedWords } from '@/components/match/diet-words';

function Report({ dish, choices }: { dish: DishDetail; choices: MeatlessDiet[] }): ReactElement {
  const report = useWrite(api.reportDishDiet);
  const withdraw = useWrite(api.withdrawDietReport);
  const params = { id: dish.id };
  const choose = async (diet: MeatlessDiet): Promise<void> => {
    const takesBack = dish.myDietReport === diet;
    const { ok } = await (takesBack
      ? withdraw.run({ params })
      : report.run({ params, body: { diet } }));
    if (ok) showToast(t(takesBack ? 'diet.report.withdrawn' : 'diet.report.saved'));
  };
  return (
    <>
      <Text variant="label">{t('diet.report.question')}</Text>
      <PillRow wrap label={t('diet.report.question')}>
        {choices.map((diet) => (
          <Pill
            key={diet}
            label={t(`common.dietary.${diet}`)}
            selected={dish.myDietReport === diet}
            disabled={report.pending || withdraw.pending}
            onPress={() => void choose(diet)}
          />
        ))}
      </PillRow>
      <Text variant="caption">{t('diet.report.hint')}</Text>
    </>
  );
}

/** What is known of this dish's diet, with the owner's flags and a rater's report. */
export function DishDietCard({ dish }: { dish: DishDetail }): ReactElement | null {
  const mayFlag = useMe().role === 'moderator' || dish.ownedByMe;
  const hasNeeds = Object.keys(dish.diet).length > 0;
  const otherFlags = dish.dietary.filter((flag) => !dish.diet[flag]);
  const mayReport = dish.myRating !== null && !dish.ownedByMe;
  const choices = MEATLESS_DIETS.filter(
    (diet) => mayReport && (dish.reportable.includes(diet) || dish.myDietReport === diet),
  );
  if (!hasNeeds && otherFlags.length === 0 && choices.length === 0 && !mayFlag) return null;
  return (
    <Card className="gap-2">
      <SectionTitle title={t('diet.title')} />
      <DishDietNote dish={dish} />
      {otherFlags.length > 0 && (
        <Text variant="tag" tone="brand">
          {confirmedWords(otherFlags, dish.dietarySource)}
        </Text>
      )}
      {hasConflict(dish) && <Text>{t('diet.dish.fromName')}</Text>}
      {hasNeeds && <Text>{t('diet.dish.ask')}</Text>}
      {choices.length > 0 && <Report dish={dish} choices={choices} />}
      {mayFlag && dish.dietary.length === 0 && <Text tone="ink-muted">{t('diet.flags.none')}</Text>}
      {mayFlag && <DishFlagsStep dish={dish} />}
    </Card>
  );
}
