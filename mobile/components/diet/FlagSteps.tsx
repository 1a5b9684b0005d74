import { api, MEATLESS_DIETS, type DishDetail, type VenueDetail } from '@food/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Notice, Pill, PillRow, SectionTitle, Sheet, Text } from '@/components/shared';
import { DietaryChips } from '@/components/taste/TasteChips';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

interface StepProps {
  label: string;
  title: string;
  /** Drawn anew each time that the sheet opens, so that it starts from what is saved. */
  children: (close: () => void) => ReactNode;
}

function Step({ label, title, children }: StepProps): ReactElement {
  const [open, setOpen] = useState(false);

  const close = (): void => setOpen(false);
  return (
    <>
      <Button variant="secondary" label={label} onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={close} title={title}>
        {children(close)}
      </Sheet>
    </>
  );
}

function VenueFlags({ venue, onSaved }: { venue: VenueDetail; onSaved: () => void }): ReactElement {
  const [dietary, setDietary] = useState(venue.dietary);
  const [dietaryOnly, setDietaryOnly] = useState(venue.dietaryOnly);
  const save = useWrite(api.confirmVenueDiet, { errors: 'form' });
  const submit = async (): Promise<void> => {
    const { ok } = await save.run({ params: { id: venue.id }, body: { dietary, dietaryOnly } });
    if (!ok) return;
    showToast(t('diet.confirm.saved'));
    onSaved();
  };
  return (
    <>
      <DietaryChips title={t('diet.confirm.options')} value={dietary} onChange={setDietary} />
      <SectionTitle title={t('diet.confirm.whole')} />
      <PillRow wrap single label={t('diet.confirm.whole')}>
        {[...MEATLESS_DIETS, null].map((diet) => (
          <Pill
            key={diet ?? 'mixed'}
            label={diet ? t(`common.dietary.${diet}`) : t('diet.confirm.mixed')}
            selected={dietaryOnly === diet}
            onPress={() => setDietaryOnly(diet)}
          />
        ))}
      </PillRow>
      <Text variant="caption">{t('diet.confirm.hint')}</Text>
      {save.error && <Notice tone="danger">{save.error.message}</Notice>}
      <Button label={t('diet.confirm.save')} busy={save.pending} onPress={() => void submit()} />
    </>
  );
}

/** The owner's own step, which alone makes a venue's flags theirs. */
export function VenueFlagsStep({ venue }: { venue: VenueDetail }): ReactElement {
  const label = t(venue.dietarySource === 'owner' ? 'diet.confirm.change' : 'diet.confirm.open');
  return (
    <Step label={label} title={t('diet.confirm.title')}>
      {(close) => <VenueFlags venue={venue} onSaved={close} />}
    </Step>
  );
}

function DishFlags({ dish, onSaved }: { dish: DishDetail; onSaved: () => void }): ReactElement {
  const [dietary, setDietary] = useState(dish.dietary);
  const save = useWrite(api.editDish, { errors: 'form' });
  const submit = async (): Promise<void> => {
    const { ok } = await save.run({ params: { id: dish.id }, body: { dietary } });
    if (!ok) return;
    showToast(t('diet.flags.saved'));
    onSaved();
  };
  return (
    <>
      <DietaryChips title={t('diet.flags.label')} value={dietary} onChange={setDietary} />
      <Text variant="caption">{t('diet.flags.hint')}</Text>
      {save.error && <Notice tone="danger">{save.error.message}</Notice>}
      <Button label={t('common.save')} busy={save.pending} onPress={() => void submit()} />
    </>
  );
}

/** For the venue's owner or a moderator. */
export function DishFlagsStep({ dish }: { dish: DishDetail }): ReactElement {
  return (
    <Step label={t('diet.flags.open')} title={dish.name}>
      {(close) => <DishFlags dish={dish} onSaved={close} />}
    </Step>
  );
}
